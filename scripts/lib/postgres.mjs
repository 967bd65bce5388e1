import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { freePort } from './free-port.cjs';
import { findProgram } from './run.mjs';

// Debian keeps the server's programs off the PATH.
const DEBIAN = '/usr/lib/postgresql';
const debianFolders = existsSync(DEBIAN) ? readdirSync(DEBIAN).map((version) => join(DEBIAN, version, 'bin')) : [];
const initdb = findProgram(['initdb'], debianFolders.reverse());

export const hasPostgres = Boolean(initdb);

/** PostgreSQL refuses to run as root. */
function serverUser() {
    const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
    return process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : {};
}

/** Runs the work with the URL of a scratch server from the system's install, and removes the server afterwards. */
export async function withPostgres(settings, work) {
    const port = await freePort();
    const [folder, user] = [mkdtempSync(join(tmpdir(), 'vintage-parts-postgres-')), serverUser()];
    if (user.uid) chownSync(folder, user.uid, user.gid);
    const tool = (name, ...args) =>
        execFileSync(join(dirname(initdb), name), ['-D', 'data', ...args], { ...user, cwd: folder });
    tool('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
    const flags = [
        `port=${port}`,
        'listen_addresses=127.0.0.1',
        'unix_socket_directories=',
        'max_connections=300',
        ...settings
    ];
    tool('pg_ctl', 'start', '-l', 'log', '-o', flags.map((flag) => `-c ${flag}`).join(' '));
    try {
        return await work(`postgres://postgres@127.0.0.1:${port}/postgres`);
    } finally {
        tool('pg_ctl', 'stop', '-m', 'immediate');
        rmSync(folder, { recursive: true, force: true });
    }
}
