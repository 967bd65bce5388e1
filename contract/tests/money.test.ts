import fc from 'fast-check';
import {
    approximateMoney,
    convertCents,
    feeCents,
    formatMoney,
    LIMITS,
    moneyToText,
    orderAmounts,
    parseMoney
} from '../src';

const RATES = { USD: 1, EUR: 0.92, JPY: 150, KWD: 0.3 };
const price = fc.integer(LIMITS.priceCents);

describe('a typed price', () => {
    test.each([
        ['12,50', 'EUR', 1250],
        ['12.50', 'EUR', 1250],
        ['12,5', 'EUR', 1250],
        ['12.', 'USD', 1200],
        ['12, 50', 'EUR', 1250],
        ['1\u202f000 000', 'JPY', 1000000],
        ['.99', 'USD', 99],
        ['19.99', 'USD', 1999],
        ['1.234,56', 'EUR', 123456],
        ['1,234.56', 'USD', 123456],
        ['1 234,56 €', 'EUR', 123456],
        ['chf 1’234.50', 'CHF', 123450],
        ['1,000,000', 'USD', 100000000],
        ['1,23,456.00', 'INR', 12345600],
        ['¥12,345', 'JPY', 12345],
        ['１２３４５円', 'JPY', 12345],
        ['1.5', 'KWD', 1500]
    ])('%s in %s is %d', (typed, currency, value) => expect(parseMoney(typed, currency)).toEqual({ value }));

    test.each([
        ['1,234', 'USD', 'could mean 1234 or 1.234'],
        ['1.500', 'EUR', 'could mean 1500 or 1.5'],
        ['12.3456', 'USD', 'at most 2 decimal places'],
        ['12.50', 'JPY', 'whole number'],
        ['', 'USD', 'Enter a number'],
        ['-5', 'USD', 'Enter a number'],
        ['1e3', 'USD', 'Enter a number'],
        ['1,2,3', 'USD', 'Enter a number'],
        ['12 50', 'USD', 'Enter a number'],
        ['12€50', 'EUR', 'Enter a number'],
        ['1 2345', 'JPY', 'Enter a number'],
        ['9'.repeat(21), 'USD', 'too large']
    ])('"%s" in %s is refused with "%s"', (typed, currency, cause) =>
        expect(parseMoney(typed, currency)).toEqual({ error: expect.stringContaining(cause) })
    );

    test.each(['USD', 'EUR', 'GBP', 'JPY', 'CHF', 'AUD', 'CAD', 'NZD', 'INR'])(
        'reads back what the app shows in %s',
        (currency) => {
            const readsBack = fc.property(price, (value) => {
                expect(parseMoney(moneyToText(value, currency), currency)).toEqual({ value });
                expect(parseMoney(formatMoney(value, currency), currency)).toEqual({ value });
            });
            fc.assert(readsBack, { seed: 1 });
        }
    );
});

describe('the fee', () => {
    test.each([
        [10000, 500],
        [12345, 618],
        [101, 6]
    ])('on %d is %d', (total, fee) => expect(feeCents(total)).toBe(fee));

    test('is rounded once for the whole quantity, and leaves out shipping', () => {
        expect(orderAmounts(101, 3, 2000)).toEqual({
            item_cents: 101,
            shipping_cents: 2000,
            fee_cents: 16,
            total_cents: 2319
        });
    });
});

describe('conversion', () => {
    test.each([
        [10000, 'USD', 'EUR', 9200],
        [10000, 'USD', 'JPY', 15000],
        [15000, 'JPY', 'USD', 10000],
        [1, 'JPY', 'USD', 1],
        [100, 'USD', 'KWD', 300],
        [99999999, 'EUR', 'EUR', 99999999]
    ])('%d %s in %s is %d', (cents, from, to, converted) =>
        expect(convertCents(cents, from, to, RATES)).toBe(converted)
    );

    test('names a missing rate', () => expect(() => convertCents(100, 'USD', 'GBP', RATES)).toThrow('GBP'));

    test('gives a rounded hint only for another currency with a rate', () => {
        const hints = ['EUR', 'JPY', 'USD', 'GBP'].map((to) => approximateMoney(10010, 'USD', to, RATES));
        expect(hints).toEqual(['about €92', 'about ¥15,015', null, null]);
    });
});
