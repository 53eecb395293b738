import { startExpo } from './expo';
import { publishEngine } from './preview';

publishEngine();

const expo = startExpo(['start', 'dev', '--web', '--localhost', ...process.argv.slice(2)]);
expo.on('exit', (code) => (process.exitCode = code ?? 0));
process.on('SIGTERM', () => expo.kill());
