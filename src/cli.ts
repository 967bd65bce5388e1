import { formatMoney } from '@vintage-parts/contract';
import { Command, InvalidArgumentError } from 'commander';
import { printBooks } from './books-report';
import { connectDatabase } from './config/database';
import { createLogger } from './config/logger';
import {
    LIVE_ENVIRONMENT,
    readEnvironment,
    SANDBOX_DEFAULTS,
    SANDBOX_ENVIRONMENT,
    type SandboxOptions
} from './config/settings';
import { SetupError } from './config/setup-error';
import { openLive } from './live';
import { checkForwarder, checkGateway, type Finding } from './providers/conformance';
import { assertWritable } from './providers/files';
import { loadForwarder, loadGateway } from './providers/operator-module';
import { id } from './routes/fields';
import { runServer } from './server';
import { setReviewer } from './services/accounts';
import type { Context } from './services/kernel';
import { retryTransfers } from './services/ledger';

const stop = new AbortController();

// It is built as a file of its own, which the live service never loads.
const loadSandbox = () => import('./sandbox/index.js');

function stopOnSignal(): void {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop.abort());
}

function portNumber(text: string): number {
    if (/^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= 65535) return Number(text);
    throw new InvalidArgumentError('Use a number from 1 to 65535.');
}

async function using<Ctx extends Context>(opening: Promise<Ctx>, work: (ctx: Ctx) => Promise<unknown>): Promise<void> {
    const ctx = await opening;
    await work(ctx).finally(() => ctx.db.destroy());
}

/** Opens the installation that DATABASE_URL names, in its own mode, or else the sandbox in the data folder. */
async function openExisting({ data }: { data: string }): Promise<Context> {
    const env = readEnvironment(SANDBOX_ENVIRONMENT);
    if (env.DATABASE_URL) {
        const db = connectDatabase(env.DATABASE_URL, createLogger('silent'));
        const { mode } = await db
            .selectFrom('installation')
            .select('mode')
            .executeTakeFirstOrThrow()
            .catch((error: Error) =>
                Promise.reject(new SetupError(`DATABASE_URL names no marketplace: ${error.message}`))
            )
            .finally(() => db.destroy());
        if (mode === 'live') return openLive(readEnvironment(LIVE_ENVIRONMENT), stop.signal);
    }
    const { holdsSandbox, openSandbox } = await loadSandbox();
    if (!env.DATABASE_URL && !holdsSandbox(data)) {
        throw new SetupError(`There is no sandbox in ${data}. Give its folder with --data, or set DATABASE_URL.`);
    }
    return openSandbox(env, { ...SANDBOX_DEFAULTS, data }, stop.signal);
}

const withData = (command: Command) => command.option('--data <dir>', 'the sandbox’s folder', SANDBOX_DEFAULTS.data);

const program = new Command('vintage-parts').description('A marketplace for vintage motorcycle parts, with escrow');

withData(program.command('sandbox'))
    .description('run everything with a stand-in gateway, forwarder and mailbox')
    .option('--port <n>', 'the port to listen on', portNumber, SANDBOX_DEFAULTS.port)
    .option('--host <host>', 'the address to listen on', SANDBOX_DEFAULTS.host)
    .option('--empty', 'add no sample data')
    .option('--no-rate-limit', 'turn the rate limits off')
    .action(async (options: SandboxOptions) => {
        stopOnSignal();
        const { openSandbox, runSandbox } = await loadSandbox();
        const env = readEnvironment(SANDBOX_ENVIRONMENT);
        return using(openSandbox(env, options, stop.signal), (ctx) => runSandbox(ctx, env, options));
    });

program
    .command('serve')
    .description('run the live service, with settings from the environment')
    .action(async () => {
        stopOnSignal();
        const env = readEnvironment(LIVE_ENVIRONMENT);
        await assertWritable(env.FILES_DIR);
        const address = { host: env.HOST, port: env.PORT };
        return using(openLive(env, stop.signal), (ctx) =>
            runServer(ctx, address, () => ctx.log.info(address, 'Ready'))
        );
    });

const reviewers = program.command('reviewer').description('set the reviewer flag');
for (const verb of ['grant', 'revoke']) {
    withData(reviewers.command(`${verb} <email>`)).action((email: string, options) =>
        using(openExisting(options), async (ctx) => {
            await setReviewer(ctx, email, verb === 'grant');
            console.log(`${email} is ${verb === 'grant' ? 'now' : 'no longer'} a reviewer.`);
        })
    );
}

withData(program.command('books'))
    .description('check the ledger against the orders and the gateway')
    .action((options) =>
        using(openExisting(options), async (ctx) => {
            if (!(await printBooks(ctx))) process.exitCode = 1;
        })
    );

withData(program.command('money').description('act on stuck money').command('retry <order-id>'))
    .description('send a refund or payout that failed or is waiting for the operator')
    .action((orderId: string, options) => {
        if (!id.safeParse(orderId).success) throw new SetupError(`${orderId} is not an order id.`);
        return using(openExisting(options), async (ctx) => {
            for (const { kind, amount_cents, currency, status, failure } of await retryTransfers(ctx, orderId)) {
                console.log(
                    `The ${kind} of ${formatMoney(amount_cents, currency)}: ${failure ?? status.replaceAll('_', ' ')}`
                );
                if (status === 'needs_operator') process.exitCode = 1;
            }
        });
    });

function printFindings(findings: Finding[]): void {
    for (const { rule, fault } of findings) console.log(fault ? `FAIL  ${rule}\n      ${fault}` : `ok    ${rule}`);
    if (findings.some(({ fault }) => fault)) process.exitCode = 1;
}

const check = program.command('check').description('try a provider module of your own, on a test account');
check
    .command('gateway <module>')
    .requiredOption('--good-token <token>', 'a payment token that succeeds with no step by the buyer')
    .requiredOption('--declined-token <token>', 'a payment token that is declined')
    .action(async (path: string, tokens) => printFindings(await checkGateway(await loadGateway(path), tokens)));
check
    .command('forwarder <module>')
    .requiredOption('--carrier <name>', 'a carrier on your rate cards that ships within the US')
    .action(async (path: string, options) => printFindings(await checkForwarder(await loadForwarder(path), options)));

program
    .parseAsync()
    .catch((error) => {
        console.error(error instanceof SetupError ? error.message : error);
        process.exitCode = 1;
    })
    // An operator's module may hold sockets open.
    .finally(() => process.stdout.write('', () => process.exit()));
