import { Scheduler } from '../../src/jobs/scheduler';
import { prepareCatalogue, reindexCatalogue } from '../../src/services/listings';
import { rebuildStaleRows } from '../../src/services/search';
import { openSearchMarket } from '../support/search-market';

const BY_PRICE = { q: 'dynamo', sort: 'price_asc' };

let market, inYen, withDearerYen;
beforeEach(async () => {
    market = await openSearchMarket();
    inYen = await market.list({ title: 'Dynamo in yen', price_cents: 9000, currency: 'JPY' });
    await market.list({ title: 'Dynamo in dollars', price_cents: 8000 });
    withDearerYen = { ...market.ctx, exchangeRates: { ...market.ctx.exchangeRates, JPY: 100 } };
});
afterEach(() => market.close());

/** The ids of the listings that a process with this context would index again. */
async function staleFor(ctx) {
    const readActive = jest.fn().mockResolvedValue([]);
    await rebuildStaleRows(ctx, readActive, Infinity);
    return readActive.mock.calls.flatMap(([, ids]) => ids);
}

test('a new exchange rate rebuilds the index, through a crash and from two processes, without losing a listing', async () => {
    for (const currency of Object.keys(market.ctx.exchangeRates))
        await market.list({ title: `Lever in ${currency}`, currency });
    const everything = await market.titles({ limit: 100 });
    const crash = () => Promise.reject(new Error('Crash'));
    await expect(rebuildStaleRows(withDearerYen, crash, Infinity)).rejects.toThrow('Crash');
    expect(await market.titles(BY_PRICE)).toEqual(['Dynamo in yen', 'Dynamo in dollars']);

    await Promise.all([prepareCatalogue(withDearerYen), prepareCatalogue(withDearerYen)]);
    expect(await market.titles(BY_PRICE)).toEqual(['Dynamo in dollars', 'Dynamo in yen']);
    expect(await market.titles({ limit: 100 })).toEqual(everything);
    expect(await staleFor(withDearerYen)).toEqual([]);
});

test('only the listings in a currency whose rate has changed are indexed again', async () => {
    expect(await staleFor(market.ctx)).toEqual([]);
    expect(await staleFor(withDearerYen)).toEqual([inYen.id]);
});

test('what a start has no time for stays findable, and a job finishes it', async () => {
    for (let n = 0; n < 120; n++) await market.list({ currency: 'JPY' });
    await market.list({ title: 'Last dynamo in yen', price_cents: 9001, currency: 'JPY' });

    await reindexCatalogue(withDearerYen, 0);
    expect(await market.titles(BY_PRICE)).toEqual(['Last dynamo in yen', 'Dynamo in dollars', 'Dynamo in yen']);

    await new Scheduler(withDearerYen).runAll();
    expect(await market.titles(BY_PRICE)).toEqual(['Dynamo in dollars', 'Dynamo in yen', 'Last dynamo in yen']);
    expect(await staleFor(withDearerYen)).toEqual([]);
});
