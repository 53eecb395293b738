import { fitName, nameKey, readName, toFileName } from './names';

test('a name is 1 to 40 characters, trimmed', () => {
  expect(readName('  Glass\n')).toEqual({ value: 'Glass' });
  expect(readName('🎹'.repeat(40))).toEqual({ value: '🎹'.repeat(40) });
  expect(readName(' \u200b ')).toEqual({ problem: 'Type a name.' });
  expect(readName('x'.repeat(41)).problem).toContain('This has 41');
});

test('names are compared without case or Unicode form', () => {
  expect(nameKey(' CAFE\u0301')).toBe(nameKey('café'));
  expect(nameKey('Straße')).toBe(nameKey('STRASSE'));
  expect(nameKey('cafe')).not.toBe(nameKey('café'));
});

test('a long name is cut between characters', () => {
  expect(fitName('🎹'.repeat(50), ' copy')).toBe(`${'🎹'.repeat(35)} copy`);
});

test.each([
  ['Bass [2]', 'Bass (2).json'],
  ['a/b', 'a-b.json'],
  ['../x', '-x.json'],
  ['..', 'Swaytone.json'],
  ['Été 🎹 100%', 'Été 🎹 100%.json'],
])('%s is shared as %s', (name, file) => {
  expect(toFileName(name, 'json')).toBe(file);
});
