import { z } from 'zod';
import { approvedSeller, orderSeller, signedIn } from '../middleware/guards';
import { readVisibleOrder } from '../services/escrow';
import { packingGuide } from '../services/orders';
import { bookPickup, enterTracking, listTracking, shippingCoverage, submitCheck } from '../services/shipping';
import { id, line, pageQuery, paths, queryNumber, required } from './fields';
import { route } from './route';

const parcel = (size: z.ZodType<number>) =>
    z.object({ weight_g: size, length_mm: size, width_mm: size, height_mm: size });
const check = parcel(z.number()).extend({
    photo_paths: paths.default([]),
    checklist: z.record(z.string(), z.boolean()).default({})
});
const pickup = z.object({ date: required(line), address_id: id });
const tracking = z.object({ carrier: required(line), tracking_number: required(line) });

export const shippingRoutes = [
    route(
        'GET /shipping/coverage',
        approvedSeller,
        { summary: 'Whether a forwarder can carry a parcel', query: parcel(queryNumber) },
        async ({ ctx, actor, query }) => shippingCoverage(ctx, actor, query)
    ),
    route(
        'GET /orders/:id/packing-guide',
        signedIn,
        { summary: 'The photos and checklist for this part' },
        async ({ ctx, actor, params }) => {
            const { order } = await readVisibleOrder(ctx, actor, params.id);
            return packingGuide(order.listing.category);
        }
    ),
    route(
        'POST /orders/:id/checks',
        orderSeller,
        { summary: 'Submit the pre-shipment check', body: check },
        ({ ctx, actor, params, body }) => submitCheck(ctx, actor, params.id, body)
    ),
    route(
        'POST /orders/:id/pickup',
        orderSeller,
        { summary: 'Book a pickup. Safe to repeat', body: pickup },
        ({ ctx, actor, params, body }) => bookPickup(ctx, actor, params.id, body)
    ),
    route(
        'POST /orders/:id/tracking',
        orderSeller,
        { summary: 'Enter the number of a parcel handed in', body: tracking },
        ({ ctx, actor, params, body }) => enterTracking(ctx, actor, params.id, body)
    ),
    route(
        'GET /orders/:id/tracking',
        signedIn,
        { summary: 'Tracking events, oldest first', query: pageQuery },
        async ({ ctx, actor, params, query }) => {
            const { order } = await readVisibleOrder(ctx, actor, params.id);
            return listTracking(ctx, order.id, query);
        }
    )
];
