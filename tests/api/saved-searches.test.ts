import { reindexCatalogue } from '../../src/services/listings';
import { notifySavedSearches } from '../../src/services/search';
import { openSearchMarket } from '../support/search-market';

let market;
beforeAll(async () => void (market = await openSearchMarket()), 60_000);
afterAll(() => market.close());

const save = ({ token }, filters) => market.call('post', '/saved-searches', token).send({ filters });
const savedBy = async ({ token }) => (await market.call('get', '/saved-searches?limit=100', token)).body.items;

async function matchesOf({ token }) {
    await Promise.all([notifySavedSearches(market.ctx), notifySavedSearches(market.ctx)]);
    const { body } = await market.call('get', '/notifications', token);
    return body.items.map(({ listing_id }) => listing_id);
}

test('a search is saved once, and only its owner can delete it', async () => {
    const [owner, other] = [await market.signIn(), await market.signIn()];
    const { body: saved } = await save(owner, { q: ' Petrol  tank', make: '', year_from: null }).expect(201);
    await save(owner, { q: 'petrol tank', sort: 'newest', currency: 'EUR' }).expect(201);
    expect(await savedBy(owner)).toEqual([{ ...saved, filters: { q: 'Petrol tank' } }]);

    await market.call('delete', `/saved-searches/${saved.id}`, other.token).expect(404);
    await market.call('delete', `/saved-searches/${saved.id}`, owner.token).expect(204);
    expect(await savedBy(owner)).toEqual([]);
});

test('no more than 50 are kept, even when they arrive at once', async () => {
    const user = await market.signIn();
    const replies = await Promise.all(Array.from({ length: 53 }, (_, n) => save(user, { q: `xyz${n}` })));
    expect(replies.filter(({ status }) => status === 422)).toHaveLength(3);
    expect(await savedBy(user)).toHaveLength(50);
});

test('a listing is announced once to each user that it matches, and never to its seller', async () => {
    const buyer = await market.signIn();
    const seller = await market.signIn((await market.list({ title: 'Fender, listed before' })).seller_id);
    for (const user of [buyer, seller]) await save(user, { q: 'mudguard', make: 'honda' });
    await save(buyer, { q: 'rear fenders' });
    const match = await market.list({ title: 'Rear fender', seller_id: seller.id });
    await market.list({ title: 'Front fender', make: 'Yamaha' });
    expect(await matchesOf(buyer)).toEqual([match.id]);

    await market.announce(match);
    expect(await matchesOf(buyer)).toEqual([match.id]);
    expect(await matchesOf(seller)).toEqual([]);
});

test('descriptions, fitment rows, prices and typos count as they do in a search', async () => {
    const buyer = await market.signIn();
    const row = (model, year) => ({ make: 'Yamaha', model, year_from: year, year_to: year });
    const part = {
        description: 'With a grommet.',
        price_cents: 9000,
        currency: 'JPY',
        also_fits: [row('TY350', 1985)]
    };
    await market.list(part);
    await save(buyer, { q: 'grommte', model: 'ty 350', year_from: 1985, price_max_cents: 7000 });
    const match = await market.list(part);
    await market.list({ ...part, currency: 'USD' });
    await market.list({ ...part, also_fits: [row('TY350', 1984), row('XS360', 1985)] });
    expect(await matchesOf(buyer)).toEqual([match.id]);
});

test('saved searches follow a change to the term rules', async () => {
    const buyer = await market.signIn();
    await save(buyer, { q: 'silencer' });
    await market.ctx.db.updateTable('saved_searches').set({ version: 'old', terms: 'obsolete' }).execute();
    await reindexCatalogue(market.ctx);
    const match = await market.list({ title: 'Muffler' });
    expect(await matchesOf(buyer)).toEqual([match.id]);
});

test('every user is told when there are more matching searches than one batch holds', async () => {
    const { db, clock } = market.ctx;
    const created_at = clock.now();
    const people = Array.from({ length: 2100 }, (_, n) => ({
        email: `${n}@example.com`,
        display_name: 'Buyer',
        created_at
    }));
    const users = await db.insertInto('users').values(people).returning('id').execute();
    const search = { filters: '{"q":"magneto"}', corrected: 'null', version: 'old', created_at };
    await db
        .insertInto('saved_searches')
        .values(users.map(({ id }) => ({ ...search, user_id: id })))
        .execute();
    const { id } = await market.list({ title: 'Magneto' });
    await notifySavedSearches(market.ctx);
    expect(await db.selectFrom('notifications').select('id').where('listing_id', '=', id).execute()).toHaveLength(2100);
}, 60_000);
