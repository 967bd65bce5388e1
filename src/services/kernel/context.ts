import type { ExchangeRates, Timestamp } from '@vintage-parts/contract';
import type { Transaction } from 'kysely';
import type { Logger } from 'pino';
import type { Clock } from '../../config/clock';
import type { Database } from '../../config/database';
import type { RateCards } from '../../config/rate-cards';
import type { Settings } from '../../config/settings';
import type { Tables } from '../../config/tables';
import type { FileStore } from '../../providers/files';
import type { Forwarder } from '../../providers/forwarder';
import type { PaymentGateway } from '../../providers/gateway';
import type { Mailer } from '../../providers/mailer';

/** Everything that a service depends on. */
export interface Context {
    db: Database;
    clock: Clock;
    log: Logger;
    settings: Settings;
    signingKey: string;
    exchangeRates: ExchangeRates;
    rateCards: RateCards;
    gateway: PaymentGateway;
    forwarder: Forwarder;
    mailer: Mailer;
    files: FileStore;
    /** Aborted when the process is asked to stop, so that long jobs end early. */
    stopping: AbortSignal;
}

/** What a function needs when it only reads, inside a transaction or not. */
export type Reader = Omit<Context, 'gateway' | 'forwarder' | 'mailer' | 'files'>;

/** A context inside a transaction. It has no providers, so none can be called while the transaction is open. */
export interface Tx extends Reader {
    db: Transaction<Tables>;
    /** One instant for everything that the transaction writes. */
    now: Timestamp;
}

const DEADLOCK = '40P01';

/** Rows are locked in the order users, orders, listings. A deadlock that still occurs is tried again. */
export async function transact<Result>(ctx: Context, work: (tx: Tx) => Promise<Result>, tries = 3): Promise<Result> {
    try {
        return await ctx.db.transaction().execute((db) => work({ ...ctx, db, now: ctx.clock.now() }));
    } catch (error) {
        if (tries > 1 && (error as { code?: string }).code === DEADLOCK) return transact(ctx, work, tries - 1);
        throw error;
    }
}
