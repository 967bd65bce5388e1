import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './lib/run.mjs';
import { build, buildServer, install } from './lib/set-up.mjs';

// npm also runs this at the end of an install, which must not start another.
if (!existsSync(join(ROOT, 'node_modules'))) await install();
await (process.argv[2] === 'server' ? buildServer() : build());
