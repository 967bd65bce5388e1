import fc from 'fast-check';
import { maintainSearch } from '../../src/services/search';
import { currentSample } from '../../src/services/search/sample';
import { generatedListing } from '../bench/search/catalogue';
import { addListings } from '../bench/search/load';
import { openSearchMarket } from '../support/search-market';

let market;
beforeAll(async () => void (market = await openSearchMarket()), 60_000);
afterAll(() => market.close());

const withdraw = ({ id }) =>
    market.ctx.db.updateTable('listings').set({ status: 'paused' }).where('id', '=', id).execute();

describe('typos', () => {
    test('are corrected towards a word from the moment it is listed until it is gone', async () => {
        expect(await market.search({ q: 'wipca' })).toMatchObject({ items: [], corrected_query: null });
        const listing = await market.list({ title: 'Wipac switch' });
        expect(await market.search({ q: 'Honda wipca swtich' })).toMatchObject({
            items: [{ id: listing.id }],
            corrected_query: 'Honda wipac switch'
        });
        await withdraw(listing);
        expect(await market.search({ q: 'wipca' })).toMatchObject({ items: [], corrected_query: null });
    });

    test('lead to synonyms, hold from page to page, and are forgiven in filters', async () => {
        for (const title of ['Fender one', 'Fender two']) await market.list({ title, make: 'Kawasaki' });
        const query = { q: 'mudgaurd', make: 'kawasaky', limit: 1 };
        const first = await market.search(query);
        expect(await market.search({ ...query, cursor: first.next_cursor })).toMatchObject({
            items: [{ title: 'Fender one' }],
            corrected_query: 'mudguard',
            next_cursor: null
        });
    });

    test('are corrected by a catalogue’s sample, and by the index for a word that the sample lacks', async () => {
        const large = await openSearchMarket();
        const sampled = { title: 'Fender with pinstripes', make: 'Zündapp', description: '' };
        const listings = Array.from({ length: 1200 }, (_, i) => ({ ...generatedListing(i + 10), ...sampled }));
        await addListings(large.ctx, listings);
        await maintainSearch(large.ctx);
        await large.list({ title: 'Wipac switch' });
        const queries = [{ q: 'pinstirpes' }, { q: 'mudgaurds' }, { q: 'fendre', make: 'zundpap' }, { q: 'wipca' }];
        const replies = await Promise.all(queries.map(large.search)).finally(large.close);
        expect(currentSample(large.ctx)).toBeDefined();
        expect(replies.map(({ corrected_query, items }) => [corrected_query, items.length])).toEqual([
            ['pinstripes', 20],
            ['mudguards', 20],
            ['fender', 20],
            ['wipac', 1]
        ]);
    });

    test('are not sought in digits, in known words, or in a word that some listing has', async () => {
        await market.list({ title: 'Early type flange ZX750', make: 'Norton' });
        await market.list({ title: 'Flanger', make: 'BSA' });
        for (const query of [{ q: 'zx751' }, { q: 'tyre' }, { q: 'flanger', make: 'Norton' }, { q: 'flagne750' }]) {
            expect(await market.search(query)).toMatchObject({ items: [], corrected_query: null });
        }
    });

    test('take the correction that suits the rest of the query', async () => {
        for (const make of ['Ariel', 'Ariel']) await market.list({ title: 'Plinth', make });
        await market.list({ title: 'Plints', make: 'Rudge' });
        expect(await market.titles({ q: 'plinto rudge' })).toEqual(['Plints']);
    });
});

test('a letter after a model is completed only while no listing has that variant', async () => {
    await market.list({ title: 'Fairing', model: 'GS750' });
    expect(await market.titles({ q: 'gs750 f' })).toEqual(['Fairing']);
    await market.list({ title: 'Dual seat', model: 'GS750F' });
    expect(await market.titles({ q: 'gs750 f' })).toEqual(['Dual seat']);
});

test('a listing added between pages makes nothing repeat or go missing', async () => {
    for (const n of [1, 2, 3]) await market.list({ title: `Sprocket ${n}` });
    const query = { q: 'sprocket', sort: 'price_desc', limit: 2 };
    const { items, next_cursor: cursor } = await market.search(query);
    await market.list({ title: 'Sprocket 4' });
    const titles = [...items.map(({ title }) => title), ...(await market.titles({ ...query, cursor }))];
    expect(titles).toEqual(['Sprocket 3', 'Sprocket 2', 'Sprocket 1']);
});

describe('any text', () => {
    const awkward = [
        "' & | ! ( <-> :*",
        '\\',
        '"',
        '\0',
        '🏍️',
        '%_',
        'ﷺ'.repeat(200),
        '1 '.repeat(100),
        'a1'.repeat(100)
    ];

    test('is a valid query', () =>
        fc.assert(
            fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 60 }), async (q) => {
                expect((await market.search({ q, model: [...q].slice(0, 100).join('') })).items).toEqual(
                    expect.any(Array)
                );
            }),
            { seed: 4, numRuns: 60, examples: awkward.map((q) => [q]) }
        ));

    test('can be listed, and is found by its own words', async () => {
        const title = 'Rider\'s \\ "bracket" 🏍️ 𠮷野家 & more';
        const description = Array.from({ length: 1000 }, (_, i) => `a${i}`).join(' ');
        await market.list({ title, description });
        expect(await market.titles({ q: `${title} a999` })).toEqual([title]);
    });
});

test.each([
    ['q', 'x'.repeat(201)],
    ['cursor', 'garbage'],
    ['cursor', Buffer.from('[1e40,-1]').toString('base64url')],
    ['year_from', '1972.5'],
    ['currency', 'XXX'],
    ['sort', 'best']
])('a bad %s gets a field error', async (field, value) => {
    const { body } = await market
        .call('get', '/search')
        .query({ [field]: value })
        .expect(422);
    expect(Object.keys(body.error.fields)).toEqual([field]);
});

test('suggestions come from live listings, commonest first, in their commonest spelling', async () => {
    const suggested = async (query) =>
        (await market.call('get', '/search/suggestions').query(query).expect(200)).body.items;
    const also_fits = [{ make: 'Triumph', model: 'T140 Bonneville', year_from: 1973, year_to: 1979 }];
    for (const model of ['XS650', 'XS650', 'xs 650']) await market.list({ make: 'Yamaha', model });
    const rare = await market.list({ make: 'Yamaha', model: 'XS400', also_fits });

    expect(await suggested({ field: 'model', make: 'yamaha' })).toEqual(['XS650', 'XS400']);
    expect(await suggested({ field: 'model', q: 'xs 6' })).toEqual(['XS650']);
    expect(await suggested({ field: 'model', q: 'bonn' })).toEqual(['T140 Bonneville']);
    expect(await suggested({ field: 'make', q: 'trumpet' })).toEqual(['Triumph']);
    await withdraw(rare);
    expect(await suggested({ field: 'make', q: 'tri' })).toEqual([]);
});
