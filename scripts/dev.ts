import { startExpo } from './expo';
import { publishStaticFiles } from './preview';

publishStaticFiles();

const expo = startExpo(['start', 'dev', '--web', '--localhost', ...process.argv.slice(2)]);
expo.on('exit', (code) => (process.exitCode = code ?? 0));
process.on('SIGTERM', () => expo.kill());
