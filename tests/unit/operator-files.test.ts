import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readExchangeRates } from '../../src/config/exchange-rates';
import { readRateCards } from '../../src/config/rate-cards';

const [RATES, CARDS] = ['exchange-rates', 'rate-cards'].map((name) => join(__dirname, `../../data/${name}.json`));
const rates = readExchangeRates(RATES);
const folder = mkdtempSync(join(tmpdir(), 'vintage-parts-rates-'));
afterAll(() => rmSync(folder, { recursive: true }));

function edited(sample, from, to) {
    const [path, text] = [join(folder, 'edited.json'), readFileSync(sample, 'utf8')];
    expect(text).toContain(from);
    writeFileSync(path, text.replace(from, to));
    return path;
}

describe('exchange rates', () => {
    test.each([
        ['a byte order mark', '{', '\uFEFF{\r\n'],
        ['a decimal comma', '0.92', '"0,92"'],
        ['a loosely typed code', '"EUR"', '" eur "']
    ])('read the same with %s', (_form, from, to) => {
        expect(readExchangeRates(edited(RATES, from, to))).toEqual({ ...rates, EUR: 0.92 });
    });

    test.each([
        ['"GBP"', '"DKK"', 'Missing GBP'],
        ['"USD": 1', '"USD": 2', 'USD must be 1'],
        ['0.92', '0', 'above 0'],
        ['"SEK"', '"ZZZ"', 'ZZZ'],
        ['0.92', '0,92', 'cannot be read as UTF-8 JSON']
    ])('refuse %s changed to %s', (from, to, message) => {
        expect(() => readExchangeRates(edited(RATES, from, to))).toThrow(message);
    });
});

describe('rate cards', () => {
    const read = (from, to) => readRateCards(edited(CARDS, from, to), rates);

    test.each(['19.99', '"19.99"', '"19,99"'])('read the price %s in whole cents', (price) => {
        expect(read('[12,', `[${price},`).services[0].lanes[0].prices_cents[0]).toBe(1999);
    });

    test.each([
        ['[500,', '["500",'],
        ['"to": "europe"', '"to": " Ｅurope"'],
        ['Sample Express', 'Sample\u00a0 Express']
    ])('read the same with %s typed as %s', (from, to) => expect(read(from, to)).toEqual(readRateCards(CARDS, rates)));

    test.each([
        ['[500,', '[500.5,', 'whole number'],
        ['[12,', '[', 'one price for each weight step'],
        ['[12,', '[12.345,', '12.345'],
        ['[500,', '[5000,', 'rising weights'],
        ['"AT"', '"XX"', 'ISO 3166'],
        ['"to": "europe"', '"to": "europa"', 'no zone "europa"'],
        ['"USD"', '"DKK"', 'no exchange rate for DKK'],
        ['Sample Express', 'Sample Standard', 'listed twice']
    ])('refuse %s changed to %s', (from, to, message) => {
        expect(() => read(from, to)).toThrow(message);
    });
});
