import { sql } from 'kysely';
import { MIGRATIONS, runMigrations } from '../../src/config/migrate';
import { readExchangeRates } from '../../src/config/exchange-rates';
import { packagePath } from '../../src/config/paths';
import { searchCriteria, searchInMemory } from '@vintage-parts/contract';
import { findHits } from '../../src/services/search/statements';
import { generatedListing } from '../bench/search/catalogue';
import { addListings, addSellers } from '../bench/search/load';
import { startTestServer } from '../support/test-server';
import { emptyDatabase } from '../support/database';

test('listings stored by 0.1.0 are found after the upgrade, through the new indexes', async () => {
    const db = await emptyDatabase();
    await runMigrations(db, 'migrations', Object.fromEntries(Object.entries(MIGRATIONS).slice(0, 2)));
    const exchangeRates = readExchangeRates(packagePath('data', 'exchange-rates.json'));
    const listings = Array.from({ length: 300 }, (_, i) => generatedListing(i + 1));
    await addSellers({ db });
    await addListings({ db, exchangeRates }, listings);
    // That release made its terms by other rules.
    await sql`update search_index set version = '0.1.0', terms = 'outdated'`.execute(db);

    const { ctx, stop } = await startTestServer({ db });
    const filters = { q: 'honda', sort: 'price_asc' };
    const search = { criteria: searchCriteria(filters, exchangeRates), sort: filters.sort, limit: 300 };
    const plan = { indexed: search.criteria.clauses, checked: [], steps: [{ method: 'gather', byClass: true }] };
    const hits = await findHits(ctx, search, plan).finally(stop);
    const expected = searchInMemory(listings.toReversed(), exchangeRates)(filters);
    expect(expected.length).toBeGreaterThan(30);
    expect(hits.map(({ card }) => JSON.parse(card).id)).toEqual(expected.map(({ id }) => id));
});
