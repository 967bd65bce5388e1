import type { Call } from '@vintage-parts/contract';
import { randomUUID } from 'node:crypto';
import request from 'supertest';
import { API_ROUTES } from '../../src/routes/api';
import { sandboxAdditions } from '../../src/sandbox/routes';
import { PART, PASSWORD } from '../support/market';
import { refusal } from '../support/refusal';
import { startTestServer } from '../support/test-server';

// Each row is the status for a visitor, a stranger, the buyer, the seller and a reviewer.
// Bodies are empty and the order is disputed, so 409 and 422 mean that the caller was let in.
const anyone = (status) => [status, status, status, status, status];
const signedIn = (status) => [401, status, status, status, status];
const reviewers = (status) => [401, 403, 403, 403, status];
const sellers = (status) => [401, 403, 403, status, 403];
const buyersOwn = (status) => [401, 404, status, 404, 404];
const sellersOwn = (status) => [401, 404, 404, status, 404];
const orderBuyer = (status) => [401, 404, status, 403, 404];
const orderSeller = (status) => [401, 404, 403, status, 404];
const orderReaders = [401, 404, 200, 200, 200];

const STATUSES: Record<Call, number[]> = {
    'POST /auth/sign-up': anyone(422),
    'POST /auth/sign-in': anyone(401),
    'POST /auth/magic-link': anyone(422),
    'POST /auth/magic-link/redeem': anyone(422),
    'POST /auth/sign-out': signedIn(204),
    'GET /marketplace': signedIn(200),
    'GET /me': signedIn(200),
    'PATCH /me': signedIn(200),
    'DELETE /me': [401, 204, 409, 409, 204],
    'PUT /me/password': signedIn(422),
    'GET /me/payout': signedIn(200),
    'PUT /me/payout': signedIn(422),
    'GET /me/ratings': signedIn(200),
    'GET /addresses': signedIn(200),
    'POST /addresses': signedIn(422),
    'PATCH /addresses/:id': buyersOwn(200),
    'DELETE /addresses/:id': buyersOwn(204),
    'POST /uploads': signedIn(422),
    'GET /notifications': signedIn(200),
    'GET /notifications/summary': signedIn(200),
    'POST /notifications/:id/read': sellersOwn(204),
    'GET /search': anyone(200),
    'GET /search/suggestions': anyone(422),
    'GET /saved-searches': signedIn(200),
    'POST /saved-searches': signedIn(422),
    'DELETE /saved-searches/:id': buyersOwn(204),
    'POST /seller-applications': [401, 422, 422, 409, 422],
    'GET /me/seller-application': sellersOwn(200),
    'GET /me/listings': signedIn(200),
    'POST /listings': sellers(201),
    'GET /listings/:id': [404, 404, 404, 200, 200],
    'PATCH /listings/:id': sellers(200),
    'DELETE /listings/:id': sellersOwn(204),
    'POST /listings/:id/submit': sellers(409),
    'POST /listings/:id/pause': sellers(409),
    'POST /listings/:id/resume': sellers(409),
    'GET /shipping/coverage': sellers(422),
    'POST /quotes': signedIn(422),
    'POST /orders': signedIn(422),
    'GET /orders': signedIn(200),
    'GET /orders/:id': orderReaders,
    'POST /orders/:id/pay': orderBuyer(422),
    'POST /orders/:id/cancel': orderSeller(409),
    'GET /orders/:id/packing-guide': orderReaders,
    'POST /orders/:id/checks': orderSeller(422),
    'POST /orders/:id/pickup': orderSeller(422),
    'POST /orders/:id/tracking': orderSeller(409),
    'GET /orders/:id/tracking': orderReaders,
    'POST /orders/:id/confirm-receipt': orderBuyer(409),
    'POST /orders/:id/dispute': orderBuyer(422),
    'POST /orders/:id/dispute/statements': [401, 404, 422, 422, 404],
    'POST /orders/:id/rating': orderBuyer(422),
    'GET /review': reviewers(200),
    'GET /review/decisions': reviewers(200),
    'GET /review/:queue': reviewers(200),
    'GET /review/:queue/:id': reviewers(200),
    'POST /review/:queue/:id/approve': reviewers(422),
    'POST /review/:queue/:id/reject': reviewers(422),
    'POST /review/listings/:id/take-down': reviewers(422),
    'POST /review/sellers/:user_id/revoke': reviewers(422),
    'POST /sandbox/clock': reviewers(422),
    'GET /sandbox/parcels': reviewers(200),
    'POST /sandbox/tracking': reviewers(422),
    'GET /sandbox/payments': reviewers(200),
    'GET /sandbox/mail': reviewers(200)
};
const CALLS = Object.keys(STATUSES);

let server, market, sale, photo_paths;
beforeAll(async () => {
    ({ market } = server = await startTestServer());
    sale = await market.order('disputed');
    photo_paths = sale.listing.photo_paths;
});
afterAll(() => server.stop());

/** New accounts and sessions for each call, since some calls end them. */
async function cast() {
    const signIn = ({ user }) => market.call(null, 'POST /auth/sign-in', { email: user.email, password: PASSWORD });
    const reviewer = await market.buyer();
    await server.ctx.db.updateTable('users').set({ is_reviewer: true }).where('id', '=', reviewer.user.id).execute();
    return [null, await market.buyer(), await signIn(sale.buyer), await signIn(sale.seller), reviewer];
}

async function listingInReview() {
    const { id } = await market.call(sale.seller, 'POST /listings', { ...PART, photo_paths });
    return market.call(sale.seller, `POST /listings/${id}/submit`);
}

/** The record that a path names, by its first segment. */
const RECORDS = {
    addresses: () => market.call(sale.buyer, 'POST /addresses', sale.buyer.address),
    notifications: async () => (await market.call(sale.seller, 'GET /notifications')).items[0],
    'saved-searches': () => market.call(sale.buyer, 'POST /saved-searches', { filters: { make: 'BSA' } }),
    listings: listingInReview,
    review: listingInReview,
    orders: () => sale.order
};

const filled = (call, id) =>
    call.replace(':queue', 'listings').replace(':user_id', sale.seller.user.id).replace(':id', id);

test('every route has a row in the table', () => {
    const routes = [...API_ROUTES, ...sandboxAdditions(server.ctx, server.scheduler).routes];
    expect(routes.map(({ call }) => call).sort()).toEqual([...CALLS].sort());
});

test.each(CALLS)('%s lets in only those it is for', async (call) => {
    const record = call.includes(':id') && (await RECORDS[call.split('/')[1]]());
    const people = await cast();
    const statuses = [];
    // Whoever may delete the record goes last, so that the others are refused a record that exists.
    const turns = [...people.keys()].sort((a, b) => STATUSES[call][b] - STATUSES[call][a]);
    for (const turn of turns) statuses[turn] = (await market.attempt(people[turn], filled(call, record.id))).status;
    expect(statuses).toEqual(STATUSES[call]);
});

test('one seller cannot touch another’s listing', async () => {
    const [rival, { id }] = [await market.seller(), await listingInReview()];
    for (const call of CALLS.filter((call) => call.includes(' /listings/:id'))) {
        expect(await market.attempt(rival, filled(call, id))).toMatchObject(refusal(404, 'not_found'));
    }
});

test.each(CALLS.filter((call) => call.includes(':id')))(
    '%s answers 404 to an unknown or malformed id',
    async (call) => {
        const person = call.includes('/review') ? await market.reviewer() : sale.seller;
        const body = call.startsWith('GET') ? undefined : { version: 1, reason: 'Not allowed' };
        for (const id of [randomUUID(), '42', '%E0']) {
            expect(await market.attempt(person, filled(call, id), body)).toMatchObject(refusal(404, 'not_found'));
        }
    }
);

describe('a bad request gets an error in the usual shape', () => {
    const post = (path) =>
        request(server.url).post(`/api/v1${path}`).auth(sale.seller.token, { type: 'bearer' }).type('json');

    test.each([
        ['malformed JSON', '{"title":', 400, 'malformed'],
        ['a body over 100 KB', JSON.stringify({ description: 'x'.repeat(102_400) }), 413, 'too_large'],
        ['a list for a body', '[]', 422, 'invalid'],
        ['a field of the wrong type', '{"price_cents":"12"}', 422, 'invalid']
    ])('%s', async (_name, body, status, code) => {
        const reply = await post('/listings').send(body);
        expect(reply).toMatchObject(refusal(status, code, { request_id: reply.headers['x-request-id'] }));
    });

    test.each(['', 'Bearer', 'Bearer unknown'])('"%s" for a token', async (header) => {
        const reply = await request(server.url).get('/api/v1/me').set('Authorization', header);
        expect(reply).toMatchObject(refusal(401, 'unauthenticated'));
    });

    test('an unknown path', async () => expect(await post('/nothing')).toMatchObject(refusal(404, 'not_found')));
});

test('no request sets a status, an owner or the reviewer flag', async () => {
    const claims = { is_reviewer: true, is_seller: true, status: 'active', seller_id: sale.buyer.user.id };
    const newcomer = await market.buyer(claims);
    expect(await market.call(newcomer, 'PATCH /me', claims)).toMatchObject({ is_reviewer: false, is_seller: false });
    const listing = await market.call(sale.seller, 'POST /listings', { ...PART, photo_paths, ...claims });
    expect(listing).toMatchObject({ status: 'draft', seller_id: sale.seller.user.id });
});
