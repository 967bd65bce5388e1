import { prepareOfflineSearch } from '../src/services/offlineSearch';
import { describeFilters, describeSearch, filtersToForm, readFilterForm, searchKey } from '../src/utils/filters';

const CURRENCIES = ['USD', 'EUR', 'JPY'];
const read = (typed) => readFilterForm({ ...filtersToForm({}, 'EUR'), ...typed }, CURRENCIES);

describe('the filter form', () => {
    test('reads what people type', () => {
        expect(
            read({ make: ' honda ', year_from: '１９６９', price_min_cents: '0', price_max_cents: '1.234,50' })
        ).toEqual({
            filters: { make: 'honda', year_from: 1969, price_min_cents: 0, price_max_cents: 123450, currency: 'EUR' },
            errors: {}
        });
    });

    test.each([
        [{ year_from: '72' }, 'year_from', /four-digit/],
        [{ year_from: 'abcd' }, 'year_from', /four-digit/],
        [{ year_from: '1975', year_to: '1960' }, 'year_to', /cannot be before/],
        [{ price_max_cents: '1,234' }, 'price_max_cents', /could mean/],
        [{ price_min_cents: '20', price_max_cents: '10' }, 'price_max_cents', /below the lowest/]
    ])('refuses %j', (typed, field, message) => {
        expect(read(typed).errors).toEqual({ [field]: expect.stringMatching(message) });
    });

    test('gives back the filters that it was opened with', () => {
        const filters = { year_to: 1975, price_min_cents: 9000, currency: 'JPY', category: 'fuel', sort: 'price_asc' };
        expect(readFilterForm(filtersToForm(filters, 'USD'), CURRENCIES).filters).toEqual(filters);
    });
});

test('searches that mean the same have one key', () => {
    expect(searchKey({ sort: 'newest', q: ' fuel  tap', currency: 'EUR', make: 'BSA' })).toBe(
        searchKey({ make: 'BSA', q: 'fuel tap', model: '' })
    );
});

test('filters are put in words, and each can be removed alone', () => {
    const filters = { q: 'tank', year_from: 1969, year_to: 1975, price_max_cents: 10000, seller_country: 'DE' };
    expect(describeSearch(filters)).toBe('“tank” · 1969–1975 · Up to $100 · Seller in Germany');
    expect(describeFilters(filters)[0].without).toEqual({ q: 'tank', price_max_cents: 10000, seller_country: 'DE' });
});

describe('offline search', () => {
    const card = (title, make, model, price_cents, currency) => ({
        ...{ id: title, title, make, model, price_cents, currency, year_from: 1969, year_to: 1975, also_fits: [] },
        ...{ part_number: null, category: 'other', condition: 'used_good', seller_country: 'GB', photo_url: '' }
    });
    const search = prepareOfflineSearch(
        [
            card('Head gasket 71-3698', 'Triumph', 'T120 Bonneville', 8000, 'USD'),
            card('Front fender', 'Honda', 'CB750K2', 9000, 'JPY')
        ],
        { USD: 1, JPY: 150 }
    );
    const titles = (filters) => search(filters).items.map(({ title }) => title);

    test('corrects one typo in a word of letters, and says so', () => {
        expect(search({ q: 'bonnevile gaskte' })).toMatchObject({
            items: [{ title: 'Head gasket 71-3698' }],
            correctedQuery: 'bonneville gasket'
        });
    });

    test.each(['71-3699', 'CB550', 'T140', 'basket case'])('offers nothing near %s', (q) => {
        expect(titles({ q })).toEqual([]);
    });

    test('matches and sorts as the server does', () => {
        expect(titles({ q: 'cb 750 mudguard 1972' })).toEqual(['Front fender']);
        expect(titles({ sort: 'price_asc' })).toEqual(['Front fender', 'Head gasket 71-3698']);
    });
});
