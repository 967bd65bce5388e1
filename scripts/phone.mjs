import { run } from './lib/run.mjs';
import { build, install } from './lib/set-up.mjs';

await install();
await build();
console.error('The sandbox will be open to this network. Scan the QR code with Expo Go.');
await Promise.all([
    run('node', ['dist/cli.js', 'sandbox', '--host', '0.0.0.0', ...process.argv.slice(2)]),
    run('expo', ['start', '--go'], { cwd: 'mobile' })
]);
