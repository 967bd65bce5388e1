import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApp } from '../../src/app';
import { createLogger } from '../../src/config/logger';
import { SANDBOX_ENVIRONMENT } from '../../src/config/settings';
import { Scheduler } from '../../src/jobs/scheduler';
import { prepareAccounts } from '../../src/sandbox/accounts';
import { sandboxContext } from '../../src/sandbox/context';
import { sandboxAdditions } from '../../src/sandbox/routes';
import { prepareCatalogue } from '../../src/services/listings';
import { emptyDatabase } from './database';
import { Market, PASSWORD } from './market';

/** The sandbox inside the test's own process. Jobs run only through `scheduler.runAll()` or `market.advance()`. */
export async function startTestServer({ rateLimited = false, db = undefined } = {}) {
    const filesDir = await mkdtemp(join(tmpdir(), 'vintage-parts-files-'));
    const ctx = await sandboxContext({
        db: db ?? (await emptyDatabase()),
        log: createLogger(process.env.LOG_LEVEL ?? 'silent'),
        env: SANDBOX_ENVIRONMENT.parse({}),
        stopping: new AbortController().signal,
        publicUrl: 'http://127.0.0.1',
        filesDir,
        rateLimited
    });
    ctx.settings.passwordCost = 4;
    await prepareAccounts(ctx, PASSWORD);
    await prepareCatalogue(ctx);
    const scheduler = new Scheduler(ctx);
    const server = createApp(ctx, scheduler, sandboxAdditions(ctx, scheduler)).listen(0, '127.0.0.1');
    server.keepAliveTimeout = 65_000;
    await once(server, 'listening');
    const url = (ctx.settings.publicUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`);
    async function stop() {
        server.close().closeAllConnections();
        await ctx.db.destroy();
        await rm(filesDir, { recursive: true, force: true });
    }
    return { ctx, scheduler, url, filesDir, market: new Market(url), stop };
}
