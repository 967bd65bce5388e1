import { z } from 'zod';
import { signedIn } from '../middleware/guards';
import {
    applyToSell,
    latestApplication,
    listRatings,
    readPayoutDetails,
    savePayoutDetails,
    sellerSummary,
    toApplication
} from '../services/sellers';
import { code, line, optional, pageQuery, paths, required } from './fields';
import { route } from './route';

const application = z.object({
    business_name: required(line),
    country: required(code),
    specialities: z
        .array(line)
        .overwrite((names) => [...new Set(names.filter(Boolean))])
        .default([]),
    document_paths: paths.default([])
});
const payout = z.object({ account_holder: required(line), account_number: required(line), bank_code: optional(code) });

export const sellerRoutes = [
    route(
        'POST /seller-applications',
        signedIn,
        { summary: 'Apply to sell', body: application, status: 201 },
        ({ ctx, actor, body }) => applyToSell(ctx, actor.id, body)
    ),
    route('GET /me/seller-application', signedIn, { summary: 'Your latest application' }, async ({ ctx, actor }) =>
        toApplication(ctx, await latestApplication(ctx, actor.id))
    ),
    route(
        'GET /me/payout',
        signedIn,
        { summary: 'Your payout account, masked, and what you are owed' },
        ({ ctx, actor }) => readPayoutDetails(ctx, actor)
    ),
    route('PUT /me/payout', signedIn, { summary: 'Set your payout account', body: payout }, ({ ctx, actor, body }) =>
        savePayoutDetails(ctx, actor.id, body)
    ),
    route(
        'GET /me/ratings',
        signedIn,
        { summary: 'The ratings that you have received', query: pageQuery },
        async ({ ctx, actor, query }) => ({
            ...(await listRatings(ctx, actor.id, query)),
            seller: sellerSummary(actor)
        })
    )
];
