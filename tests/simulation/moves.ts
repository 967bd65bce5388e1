import { dayOf } from '@vintage-parts/contract';
import { payOrder } from '../../src/services/checkout';
import { actOnOrder, addStatement, cancelOrder, openDispute } from '../../src/services/escrow';
import { packingGuide } from '../../src/services/orders';
import { decide } from '../../src/services/review';
import { bookPickup, enterTracking, recordEvents, submitCheck } from '../../src/services/shipping';
import { PARCEL, PART } from '../support/market';

const GUIDE = packingGuide(PART.category);
const CHECKLIST = Object.fromEntries(GUIDE.checklist.map(({ key }) => [key, true]));

const review =
    (queue, table, approval) =>
    async ({ ctx, random, reviewer }, { order }) => {
        const item = await ctx.db
            .selectFrom(table)
            .selectAll()
            .where('order_id', '=', order.id)
            .orderBy('seq', 'desc')
            .executeTakeFirst();
        const verdict = random.chance(approval) ? 'approve' : 'reject';
        if (item)
            await decide(
                ctx,
                reviewer,
                { queue, id: item.id, verdict },
                { version: item.version ?? 1, reason: 'As the photos show.' }
            );
    };

/** Everything that someone can do to an order, through the real services. */
export const MOVES = {
    async pay({ ctx, random }, { buyer, order, part }) {
        const reserved = part.deals.reduce((units, deal) => units + (deal.order.reserving ? deal.order.qty : 0), 0);
        const { quantity } = await ctx.db
            .selectFrom('listings')
            .select('quantity')
            .where('id', '=', part.listing.id)
            .executeTakeFirst();
        // Waiting for a rival takes real seconds, so the race tests cover it.
        if (!order.reserving && quantity >= order.qty && quantity - reserved < order.qty) return;
        await payOrder(
            ctx,
            buyer.account,
            order.id,
            random.weighted({ sandbox_ok: 8, sandbox_declined: 1, sandbox_action: 1 })
        );
    },
    abandon: ({ ctx }, { buyer, order }) => cancelOrder(ctx, buyer.account, order.id),
    cancel: ({ ctx }, { seller, order }) => cancelOrder(ctx, seller.account, order.id),
    check: ({ ctx }, { seller, order }) =>
        submitCheck(ctx, seller.account, order.id, {
            ...PARCEL,
            checklist: CHECKLIST,
            photo_paths: GUIDE.photos.map(() => seller.checkPhoto)
        }),
    reviewCheck: review('checks', 'shipment_checks', 0.85),
    pickup: ({ ctx }, { seller, order }) =>
        bookPickup(ctx, seller.account, order.id, { date: dayOf(ctx.clock.now()), address_id: seller.address.id }),
    handIn: ({ ctx, random }, { seller, order, number }) =>
        enterTracking(ctx, seller.account, order.id, {
            carrier: order.carrier,
            tracking_number: `${random.chance(0.4) ? 'UNSENT' : 'PARCEL'}${number}`
        }),
    async track({ ctx, random }, { order }) {
        const code = random.weighted({ delivered: 4, in_transit: 1, exception: 1 });
        if (!['shipped', 'delivered', 'disputed', 'completed', 'refunded'].includes(order.status)) return;
        await recordEvents(ctx, order.id, [
            { trackingNumber: '', code, description: code, occurredAt: ctx.clock.now() }
        ]);
    },
    confirm: ({ ctx }, { buyer, order }) => actOnOrder(ctx, buyer.account, order.id, 'confirm_receipt'),
    dispute: ({ ctx }, { buyer, order }) =>
        openDispute(ctx, buyer.account, order.id, {
            reason: 'not_received',
            details: 'Nothing has come.',
            photo_paths: []
        }),
    answer: ({ ctx }, { seller, order }) =>
        addStatement(ctx, seller.account, order.id, { details: 'It left here whole.', photo_paths: [] }),
    reviewDispute: review('disputes', 'disputes', 0.5)
};

/** How likely each move is in each open status. */
export const LIKELY_MOVES = {
    pending_payment: { pay: 15, abandon: 1 },
    paid_in_escrow: { check: 12, cancel: 1 },
    check_submitted: { reviewCheck: 20, cancel: 1 },
    check_rejected: { check: 4, cancel: 1 },
    check_approved: { pickup: 10, handIn: 10, cancel: 1 },
    shipped: { track: 3, confirm: 1, dispute: 1 },
    delivered: { confirm: 3, dispute: 2, track: 1 },
    disputed: { reviewDispute: 3, answer: 1, track: 1 }
};
