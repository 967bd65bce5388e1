import { sql } from 'kysely';
import { systemClock } from './config/clock';
import { connectDatabase } from './config/database';
import { readExchangeRates } from './config/exchange-rates';
import { createLogger } from './config/logger';
import { prepareDatabase } from './config/migrate';
import { readRateCards } from './config/rate-cards';
import { commonSettings, type LiveEnvironment } from './config/settings';
import { SetupError } from './config/setup-error';
import { folderStore } from './providers/files';
import { smtpMailer } from './providers/mailer';
import { loadForwarder, loadGateway } from './providers/operator-module';
import type { Context } from './services/kernel';

async function readRates(env: LiveEnvironment) {
    const exchangeRates = readExchangeRates(env.EXCHANGE_RATES_FILE);
    return { exchangeRates, rateCards: readRateCards(env.RATE_CARDS_FILE, exchangeRates) };
}

/** Puts the live service together from the operator's settings, and names every part that cannot be loaded. */
export async function openLive(env: LiveEnvironment, stopping: AbortSignal): Promise<Context> {
    const loading = [readRates(env), loadGateway(env.GATEWAY_MODULE), loadForwarder(env.FORWARDER_MODULE)] as const;
    const faults = (await Promise.allSettled(loading)).flatMap((part) =>
        part.status === 'rejected' ? [part.reason.message] : []
    );
    if (faults.length) throw new SetupError(faults.join('\n'));
    const [rates, gateway, forwarder] = await Promise.all(loading);

    const log = createLogger(env.LOG_LEVEL ?? 'info');
    const db = connectDatabase(env.DATABASE_URL, log, env.DATABASE_POOL_SIZE);
    await sql`select`.execute(db).catch(({ message, code }) => {
        throw new SetupError(`The database in DATABASE_URL cannot be opened: ${message || code}`);
    });
    return {
        ...rates,
        db,
        log,
        gateway,
        forwarder,
        stopping,
        signingKey: await prepareDatabase(db, 'live'),
        clock: systemClock,
        mailer: smtpMailer(
            env.SMTP_URL,
            env.MAIL_FROM ?? `Vintage Parts <no-reply@${new URL(env.PUBLIC_URL).hostname}>`
        ),
        files: folderStore(env.FILES_DIR),
        settings: {
            ...commonSettings(env),
            mode: 'live',
            publicUrl: env.PUBLIC_URL,
            rateLimited: true,
            passwordCost: 12
        }
    };
}
