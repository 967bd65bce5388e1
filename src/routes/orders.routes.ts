import { codesOf, DISPUTE_REASON_LABELS } from '@vintage-parts/contract';
import { z } from 'zod';
import { orderBuyer, orderParty, signedIn } from '../middleware/guards';
import { createOrder, makeQuotes, payOrder } from '../services/checkout';
import { actOnOrder, addStatement, cancelOrder, openDispute, rateOrder, viewOrder } from '../services/escrow';
import { onlyPage } from '../services/kernel';
import { listOrders } from '../services/orders';
import { choice, id, line, optional, pageQuery, paths, required, text } from './fields';
import { route } from './route';

const quoteRequest = z.object({ listing_id: id, qty: z.number().default(1), address_id: id });
const listQuery = pageQuery.extend({ role: choice(['buyer', 'seller']).optional() });
const statement = z.object({ details: required(text), photo_paths: paths.default([]) });
const dispute = statement.extend({ reason: choice(codesOf(DISPUTE_REASON_LABELS)) });
const rating = z.object({ stars: z.number(), comment: optional(text) });

export const orderRoutes = [
    route(
        'POST /quotes',
        signedIn,
        { summary: 'Binding quotes, cheapest first', body: quoteRequest },
        async ({ ctx, actor, body }) => onlyPage(await makeQuotes(ctx, actor, body))
    ),
    route(
        'POST /orders',
        signedIn,
        { summary: 'Make the order for a quote', body: z.object({ quote_id: id }) },
        ({ ctx, actor, body }) => createOrder(ctx, actor, body.quote_id)
    ),
    route(
        'GET /orders',
        signedIn,
        { summary: 'Your orders, those waiting for you first', query: listQuery },
        ({ ctx, actor, query }) => listOrders(ctx, actor.id, query.role ?? 'buyer', query)
    ),
    route('GET /orders/:id', signedIn, { summary: 'An order' }, ({ ctx, actor, params }) =>
        viewOrder(ctx, actor, params.id)
    ),
    route(
        'POST /orders/:id/pay',
        orderBuyer,
        {
            summary: 'Pay into escrow. Safe to repeat. Answers 202 while the outcome is unknown',
            body: z.object({ payment_token: required(line) }),
            status: (order) => (order.status === 'pending_payment' ? 202 : 200)
        },
        ({ ctx, actor, params, body }) => payOrder(ctx, actor, params.id, body.payment_token)
    ),
    route(
        'POST /orders/:id/cancel',
        orderParty,
        { summary: 'Cancel: the buyer before paying, the seller before shipping' },
        ({ ctx, actor, params }) => cancelOrder(ctx, actor, params.id)
    ),
    route(
        'POST /orders/:id/confirm-receipt',
        orderBuyer,
        { summary: 'Release the money to the seller' },
        ({ ctx, actor, params }) => actOnOrder(ctx, actor, params.id, 'confirm_receipt')
    ),
    route(
        'POST /orders/:id/dispute',
        orderBuyer,
        { summary: 'Open a dispute', body: dispute },
        ({ ctx, actor, params, body }) => openDispute(ctx, actor, params.id, body)
    ),
    route(
        'POST /orders/:id/dispute/statements',
        orderParty,
        { summary: 'Add a statement', body: statement },
        ({ ctx, actor, params, body }) => addStatement(ctx, actor, params.id, body)
    ),
    route(
        'POST /orders/:id/rating',
        orderBuyer,
        { summary: 'Rate the seller', body: rating, status: 201 },
        ({ ctx, actor, params, body }) => rateOrder(ctx, actor, params.id, body)
    )
];
