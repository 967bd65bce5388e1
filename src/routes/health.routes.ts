import { Router } from 'express';
import type { Scheduler } from '../jobs/scheduler';
import type { Context } from '../services/kernel';
import { stuckTransfers } from '../services/ledger';
import { oldestWaiting } from '../services/review';

const STALLED_AFTER_SECONDS = 60;

/** 200 while the database answers. `status` says whether anything needs the operator. */
export const healthRouter = (ctx: Context, scheduler: Scheduler): Router =>
    Router().get('/health', async (_request, response) => {
        const [stuck, oldestReview] = await Promise.all([stuckTransfers(ctx), oldestWaiting(ctx)]);
        const seconds = scheduler.secondsSinceSweep();
        const stalled = seconds > STALLED_AFTER_SECONDS;
        response.set('Cache-Control', 'no-store').json({
            status: stalled || stuck.length ? 'attention' : 'ok',
            mode: ctx.settings.mode,
            sweep: { stalled, seconds_ago: seconds },
            stuck_transfers: stuck.length,
            oldest_review_at: oldestReview
        });
    });
