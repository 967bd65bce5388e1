import fc from 'fast-check';
import { PART, randomPhoto } from '../support/market';
import { invalidField, refusal } from '../support/refusal';
import { startTestServer } from '../support/test-server';

let server, market, reviewer;
beforeAll(async () => {
    ({ market } = server = await startTestServer());
    reviewer = await market.reviewer();
});
afterAll(() => server.stop());

const REASON = 'The photo is of another part.';
const read = (seller, { id }) => market.call(seller, `GET /listings/${id}`);
const edit = (seller, { id }, fields) => market.call(seller, `PATCH /listings/${id}`, fields);
const queued = async ({ id }) =>
    (await market.call(reviewer, 'GET /review/listings?limit=100')).items.find((item) => item.id === id);
const isFound = async ({ id }) =>
    (await market.call(null, 'GET /search?limit=100')).items.some((card) => card.id === id);
const revoke = ({ user }) => market.attempt(reviewer, `POST /review/sellers/${user.id}/revoke`, { reason: REASON });

async function apply(person) {
    const document_paths = [await market.upload(person, 'document')];
    return market.attempt(person, 'POST /seller-applications', {
        business_name: 'Sample Spares',
        country: 'GB',
        specialities: ['BSA'],
        document_paths
    });
}

async function submitted(seller, content = {}, photo?) {
    const photo_paths = [await market.upload(seller, 'listing', photo)];
    const { id } = await market.call(seller, 'POST /listings', { ...PART, photo_paths, ...content });
    return market.call(seller, `POST /listings/${id}/submit`);
}

test('an applicant has one application pending, is told why it was rejected, and may apply again', async () => {
    const person = await market.buyer();
    const attempts = await Promise.all([apply(person), apply(person)]);
    expect(attempts.map(({ status }) => status).sort()).toEqual([201, 409]);
    const { id } = await market.call(person, 'GET /me/seller-application');
    await market.decide('applications', id, 'reject', REASON);
    expect(await market.call(person, 'GET /me/seller-application')).toMatchObject({
        status: 'rejected',
        reason: REASON
    });
    expect((await market.call(person, 'GET /notifications')).items[0].body).toContain(REASON);
    expect(await market.attempt(person, 'POST /listings', {})).toMatchObject(refusal(403, 'seller_not_approved'));
    await market.decide('applications', (await apply(person)).body.id);
    expect(await market.call(person, 'GET /me')).toMatchObject({ is_seller: true });
});

test('a decision needs the version that was seen and a reason to reject, is made once, and is logged', async () => {
    const seller = await market.seller();
    const listing = await submitted(seller);
    const decide = (verdict, body) => market.attempt(reviewer, `POST /review/listings/${listing.id}/${verdict}`, body);
    const { version } = await edit(seller, listing, { price_cents: 5000 });
    expect(await decide('approve', { version: listing.version })).toMatchObject(refusal(409, 'stale_version'));
    expect(await decide('reject', { version, reason: ' ' })).toMatchObject(invalidField('reason'));
    const replies = await Promise.all(
        ['approve', 'reject'].map((verdict) => decide(verdict, { version, reason: REASON }))
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    const { items } = await market.call(reviewer, 'GET /review/decisions');
    expect(items.filter(({ subject_id }) => subject_id === listing.id)).toMatchObject([
        { reviewer_id: reviewer.user.id, reason: REASON }
    ]);
});

test('a reviewer neither sees nor decides their own case', async () => {
    const { id, version } = (await apply(reviewer)).body;
    expect((await market.call(reviewer, 'GET /review/applications')).items).toEqual([]);
    expect(await market.attempt(reviewer, `POST /review/applications/${id}/approve`, { version })).toMatchObject(
        refusal(403, 'conflict_of_interest')
    );
});

test.each([
    ['check_submitted', 'checks'],
    ['disputed', 'disputes']
])('a reviewer’s own %s order is in neither their queue nor its count', async (status, queue) => {
    const [own, { order }] = [await market.order(status), await market.order(status)];
    for (const party of [own.buyer, own.seller]) {
        await server.ctx.db.updateTable('users').set({ is_reviewer: true }).where('id', '=', party.user.id).execute();
        expect((await market.call(party, `GET /review/${queue}`)).items).toMatchObject([{ order_id: order.id }]);
        expect((await market.call(party, 'GET /review')).queues[queue].count).toBe(1);
    }
});

test('a case shows how the seller’s listings and disputes were decided', async () => {
    const { seller, listing, order } = await market.order('disputed');
    await market.decide('disputes', order.dispute.id, 'approve', REASON);
    await market.decide('listings', (await submitted(seller)).id, 'reject', REASON);
    await market.call(reviewer, `POST /review/listings/${listing.id}/take-down`, { reason: REASON });
    expect((await market.call(reviewer, `GET /review/listings/${listing.id}`)).seller).toMatchObject({
        approved_listings: 1,
        rejected_listings: 2,
        disputes_lost: 1
    });
});

test('a new price leaves sale until it is approved, and the reviewer sees what changed', async () => {
    const seller = await market.seller();
    const listing = await market.listing(seller);
    expect(await edit(seller, listing, PART)).toMatchObject({ status: 'active', version: listing.version });
    expect(await edit(seller, listing, { price_cents: 5000 })).toMatchObject({ status: 'in_review' });
    expect(await isFound(listing)).toBe(false);
    const { approved } = await market.call(reviewer, `GET /review/listings/${listing.id}`);
    expect(approved).toMatchObject({ changed: ['price_cents'], content: { price_cents: PART.price_cents } });
    await market.decide('listings', listing.id);
    expect(await isFound(listing)).toBe(true);
});

test('new text stays on sale for a second look, where rejecting takes it down', async () => {
    const seller = await market.seller();
    const listing = await market.listing(seller);
    await edit(seller, listing, { description: 'Cheaper by PayPal' });
    expect(await isFound(listing)).toBe(true);
    expect(await queued(listing)).toMatchObject({ second_look: true, flags: [{ kind: 'contact_details' }] });
    await market.decide('listings', listing.id, 'reject', REASON);
    expect(await isFound(listing)).toBe(false);
    expect(await read(seller, listing)).toMatchObject({ status: 'rejected', reject_reason: REASON });
});

test('a rejected check still shows its own photos and reason once the seller has sent another', async () => {
    const { seller, order } = await market.order('check_rejected');
    const photo = await market.upload(seller, 'check');
    const photo_paths = order.check.photo_paths.map(() => photo);
    await market.call(seller, `POST /orders/${order.id}/checks`, { ...order.check, photo_paths });
    const { id, status, reason, photo_paths: rejected } = order.check;
    expect(await market.call(reviewer, `GET /review/checks/${id}`)).toMatchObject({
        open: false,
        order: { check: { id, status, reason, photo_paths: rejected } }
    });
});

test('a picture is flagged only when another seller has used it', async () => {
    const [first, second, photo] = [await market.seller(), await market.seller(), await randomPhoto()];
    await submitted(first, {}, photo);
    expect((await queued(await submitted(first, {}, photo))).flags).toEqual([]);
    expect((await queued(await submitted(second, {}, photo))).flags).toMatchObject([{ kind: 'reused_photo' }]);
});

test('revoking a seller ends their listings, refunds what has not shipped, and lets the rest run on', async () => {
    const { seller, buyer, order: shipped } = await market.order('shipped');
    const { order: paid } = await market.order('paid_in_escrow', { seller, buyer });
    const [active, waiting] = [await market.listing(seller), await submitted(seller)];
    expect((await revoke(seller)).status).toBe(200);
    await market.advance(0);
    expect(await isFound(active)).toBe(false);
    expect(await queued(waiting)).toBeUndefined();
    expect((await market.call(buyer, `GET /orders/${shipped.id}`)).status).toBe('shipped');
    const { items } = await market.call(reviewer, `GET /sandbox/payments?order_id=${paid.id}`);
    expect(items).toMatchObject([{ kind: 'refund', amount_cents: paid.total_cents }, { kind: 'charge' }]);
});

test('after any commands, an active listing has an approved seller and the price, photos and fitment that were approved', async () => {
    const seller = await market.seller();
    const photos = [await market.upload(seller, 'listing'), await market.upload(seller, 'listing')];
    const vetted = [
        'price_cents',
        'currency',
        'photo_paths',
        'make',
        'model',
        'year_from',
        'year_to',
        'part_number',
        'also_fits'
    ];
    const vettedPart = (listing) => Object.fromEntries(vetted.map((field) => [field, listing[field]]));
    const edits = fc.constantFrom(
        { price_cents: 5000 },
        { price_cents: PART.price_cents },
        { currency: 'EUR' },
        { photo_paths: photos },
        { photo_paths: photos.toReversed() },
        { make: 'BSA' },
        { model: 'TR6' },
        { year_from: 1960 },
        { year_to: 1972 },
        { part_number: '70-6348' },
        { also_fits: [{ make: 'BSA', model: 'A65', year_from: 1962, year_to: 1972 }] },
        { title: 'Alloy cylinder head' },
        { quantity: 2 },
        { quantity: 3, price_cents: 7000 }
    );
    const commands = fc.oneof(
        { weight: 3, arbitrary: edits.map((fields) => ['edit', fields]) },
        {
            weight: 5,
            arbitrary: fc.tuple(fc.constantFrom('submit', 'pause', 'resume', 'look', 'approve', 'lookAndApprove'))
        },
        { weight: 2, arbitrary: fc.tuple(fc.constantFrom('sell', 'reject', 'take-down', 'revoke', 'reinstate')) }
    );
    const buyer = await market.buyer();
    const reached = new Set();

    async function reinstate() {
        const { status, body } = await apply(seller);
        if (status === 201) await market.decide('applications', body.id);
    }

    const holds = fc.asyncProperty(fc.array(commands, { minLength: 12, maxLength: 20 }), async (sequence) => {
        await reinstate();
        let listing = await market.listing(seller, { photo_paths: photos }, 0);
        // What the reviewer has on screen, which can be out of date, and what they last passed.
        let [seen, approved] = [listing, listing];
        const own = (step) => () => market.attempt(seller, `POST /listings/${listing.id}/${step}`);
        const review = (verdict) =>
            market.attempt(reviewer, `POST /review/listings/${listing.id}/${verdict}`, {
                version: seen.version,
                reason: REASON
            });
        const look = async () =>
            void (seen = (await market.call(reviewer, `GET /review/listings/${listing.id}`)).listing);
        const approve = async () => {
            const reply = await review('approve');
            if (reply.status === 200) approved = seen;
            return reply;
        };
        const run = {
            edit: (fields) => market.attempt(seller, `PATCH /listings/${listing.id}`, fields),
            submit: own('submit'),
            pause: own('pause'),
            resume: own('resume'),
            look,
            approve,
            lookAndApprove: () => look().then(approve),
            reject: () => look().then(() => review('reject')),
            'take-down': () => review('take-down'),
            sell: () => listing.status === 'active' && market.order('paid_in_escrow', { seller, buyer, listing }),
            revoke: () => revoke(seller),
            reinstate
        };
        for (const [name, fields] of sequence) {
            expect((await run[name](fields))?.status ?? 200).toBeLessThan(500);
            listing = await read(seller, listing);
            reached.add(listing.status);
            expect(await isFound(listing)).toBe(listing.status === 'active');
            if (listing.status !== 'active') continue;
            expect(listing.seller.vetted).toBe(true);
            expect(vettedPart(listing)).toEqual(vettedPart(approved));
        }
    });
    await fc.assert(holds, { seed: 1963, numRuns: 20 });
    expect([...reached].sort()).toEqual(['active', 'in_review', 'paused', 'rejected', 'sold_out']);
});
