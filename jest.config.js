const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const roots = ['<rootDir>/src', '<rootDir>/test'];

const underNode = (displayName, testMatch) => ({ displayName, testMatch, roots, moduleNameMapper });

const onPhone = (system) => ({
  preset: `jest-expo/${system}`,
  testMatch: ['<rootDir>/test/phone/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  roots,
  moduleNameMapper,
});

module.exports = {
  testTimeout: 120_000,
  // Jest would leave one core idle, which on a two-core machine is half.
  maxWorkers: '100%',
  projects: [
    underNode('unit', ['<rootDir>/src/**/*.test.ts', '<rootDir>/test/*.test.ts']),
    underNode('native', ['<rootDir>/test/native/*.test.ts']),
    underNode('release', ['<rootDir>/test/release/*.test.ts']),
    onPhone('ios'),
    onPhone('android'),
  ],
};
