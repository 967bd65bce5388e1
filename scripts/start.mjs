import { build, install } from './lib/set-up.mjs';

await install();
await build();
console.error('Starting the sandbox…');
// In this process, so that Ctrl+C and other signals reach the server itself.
process.argv.splice(2, 0, 'sandbox');
await import('../dist/cli.js');
