import { hasPostgres, withPostgres } from './lib/postgres.mjs';
import { findChromium, run } from './lib/run.mjs';
import { build, install } from './lib/set-up.mjs';

const skipped = [];

function skip(suite, remedy) {
    if (process.env.CI === 'true') throw new Error(`${suite} cannot run. ${remedy}`);
    skipped.push(`Skipped ${suite}. ${remedy}`);
}

// The embedded database loads its WebAssembly with import().
const jest = (env) => run('jest', ['--maxWorkers=2'], { env: { NODE_OPTIONS: '--experimental-vm-modules', ...env } });

const SUITES = {
    static: () => Promise.all([run('npm', ['run', 'lint']), run('npm', ['run', 'typecheck'])]),
    async server() {
        await jest({ TEST_DATABASE_URL: '' });
        if (hasPostgres) await withPostgres(['fsync=off'], (url) => jest({ TEST_DATABASE_URL: url }));
        else skip('the suites on a PostgreSQL server', 'Install it, on Debian with: apt-get install postgresql');
    },
    app: () => run('jest', ['--maxWorkers=2'], { cwd: 'mobile' }),
    bundles() {
        // The bytecode compiler has no build for Linux on Arm.
        const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
        return run('expo', ['export', '-p', 'ios', '-p', 'android', '--output-dir', 'dist/phones', ...flags], {
            cwd: 'mobile',
            whenIdle: true
        });
    },
    browser() {
        if (findChromium()) return run('playwright', ['test']);
        skip('the browser suites', 'Set CHROMIUM_PATH, or on Debian: apt-get install chromium');
    }
};

async function runInTurn(names) {
    for (const name of names) {
        console.log(`\n== ${name} ==`);
        await SUITES[name]();
    }
}

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
if (!chosen.every((name) => name in SUITES)) throw new Error(`Choose from: ${Object.keys(SUITES).join(', ')}`);
await install();
await build();
// The bundles are made in the time that the other suites spend waiting for servers.
const isBundles = (name) => name === 'bundles';
await Promise.all([runInTurn(chosen.filter(isBundles)), runInTurn(chosen.filter((name) => !isBundles(name)))]);
console.log(['', ...skipped, 'Every suite that ran has passed.'].join('\n'));
