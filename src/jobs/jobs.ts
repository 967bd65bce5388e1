import { mailMagicLinks, removeExpiredCredentials } from '../services/accounts';
import { removeOldQuotes, workCharge } from '../services/checkout';
import { sweepOrders } from '../services/escrow';
import type { Context } from '../services/kernel';
import { workDueInstructions, workTransfer } from '../services/ledger';
import { reindexCatalogue } from '../services/listings';
import { mailNotifications } from '../services/notifications';
import { maintainSearch, notifySavedSearches } from '../services/search';
import { pollForwarder, pollIfUncollected } from '../services/shipping';
import { removeDiscardedUploads } from '../services/uploads';

interface Job {
    /** A cron expression with seconds. */
    schedule: string;
    /** Finishes all that is due. It is safe to run on several processes at once. */
    run(ctx: Context): Promise<void>;
}

const OFTEN = '*/2 * * * * *';
const EACH_MINUTE = '1 * * * * *';

/** In an order where each job's results can feed the ones after it. */
export const JOBS = {
    tracking: { schedule: OFTEN, run: pollForwarder },
    timers: { schedule: OFTEN, run: (ctx) => sweepOrders(ctx, (order) => pollIfUncollected(ctx, order)) },
    gateway: {
        schedule: OFTEN,
        run: (ctx) =>
            workDueInstructions(ctx, (due) => (due.kind === 'charge' ? workCharge(ctx, due) : workTransfer(ctx, due)))
    },
    matches: { schedule: OFTEN, run: notifySavedSearches },
    links: { schedule: OFTEN, run: mailMagicLinks },
    mail: { schedule: OFTEN, run: mailNotifications },
    reindex: { schedule: EACH_MINUTE, run: reindexCatalogue },
    search: { schedule: EACH_MINUTE, run: maintainSearch },
    cleanup: {
        schedule: EACH_MINUTE,
        async run(ctx) {
            await removeExpiredCredentials(ctx);
            await removeOldQuotes(ctx);
            await removeDiscardedUploads(ctx);
        }
    }
} satisfies Record<string, Job>;

export type JobName = keyof typeof JOBS;
