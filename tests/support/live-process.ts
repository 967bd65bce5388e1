import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from '../../scripts/lib/free-port.cjs';
import { Market } from './market';
import { CLI } from './sandbox-process';

export const PROVIDER_MODULES = {
    GATEWAY_MODULE: join(__dirname, 'modules/gateway.mjs'),
    FORWARDER_MODULE: join(__dirname, 'modules/forwarder.mjs')
};

/** Asks until the answer is truthy, and returns it. */
export async function until(ask) {
    for (let tries = 0; tries < 1200; tries++) {
        const answer = await ask();
        if (answer) return answer;
        await sleep(50);
    }
    throw new Error(`Gave up waiting for ${ask}`);
}

/** Runs the built command line with these settings and no others. */
export function command(args, env = {}, cli = CLI) {
    const child = spawn(process.execPath, [cli, ...args], { env });
    let output = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
    return { child, output: () => output, ended: once(child, 'close').then(([code]) => ({ code, output })) };
}

export async function startLive(env, cli = CLI) {
    const port = await freePort();
    const { child, output, ended } = command(['serve'], { ...env, PORT: String(port) }, cli);
    await until(() => output().includes('"Ready"') || child.exitCode !== null);
    if (child.exitCode !== null) throw new Error(`The service did not start: ${output()}`);
    const url = `http://127.0.0.1:${port}`;
    function stop() {
        child.kill('SIGTERM');
        return ended;
    }
    return { url, market: new Market(url), output, stop };
}
