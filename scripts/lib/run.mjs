import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { constants, setPriority } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export { findChromium, findProgram } from './programs.cjs';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

const PATH = join(ROOT, 'node_modules', '.bin') + delimiter + process.env.PATH;

/** Runs a program in the project, and rejects if it fails. `whenIdle` gives it only the time that others leave. */
export async function run(program, args, { env, cwd = '.', whenIdle = false } = {}) {
    const child = spawn(program, args, {
        cwd: join(ROOT, cwd),
        stdio: 'inherit',
        // On Windows, npm and the tools that it installs are batch files.
        shell: process.platform === 'win32',
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', PATH, ...env }
    });
    if (whenIdle) child.once('spawn', () => setPriority(child.pid, constants.priority.PRIORITY_LOW));
    // Another program's failure may end the script first.
    const stop = () => child.kill();
    process.once('exit', stop);
    const [code] = await once(child, 'exit').finally(() => process.off('exit', stop));
    if (code !== 0) throw new Error(`${program} ${args.join(' ')} failed`);
}

function digest(inputs) {
    const hash = createHash('sha256');
    const add = (path) => {
        if (statSync(path).isFile()) hash.update(path).update(readFileSync(path));
        else for (const name of readdirSync(path).sort()) add(join(path, name));
    };
    for (const input of inputs) add(join(ROOT, input));
    return hash.digest('hex');
}

/** Does the work unless the stamp file shows that it was done for these same inputs. */
export async function unlessCurrent(stamp, inputs, message, work) {
    const [path, current] = [join(ROOT, stamp), digest(inputs)];
    if (existsSync(path) && readFileSync(path, 'utf8') === current) return;
    console.error(message);
    await work();
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, current);
}
