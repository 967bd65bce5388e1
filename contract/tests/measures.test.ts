import fc from 'fast-check';
import { formatParcel, formatWeight, lengthToText, LIMITS, parseLength, parseWeight } from '../src';

test.each([
    ['1.2', 1200],
    ['1,2', 1200],
    [' 1,2 KG ', 1200],
    ['0,450', 450],
    ['450g', 450],
    ['1,200 g', 1200],
    ['3 lb', 1361],
    ['8oz', 227]
])('the weight "%s" is %d g', (typed, value) => expect(parseWeight(typed)).toEqual({ value }));

test.each([
    ['20', 200],
    ['20,5', 205],
    ['200 MM', 200],
    ['1.2 m', 1200],
    ['8 in', 203],
    ['8”', 203],
    ['２０ｃｍ', 200]
])('the length "%s" is %d mm', (typed, value) => expect(parseLength(typed)).toEqual({ value }));

test.each([
    ['1,200', 'could mean 1200 or 1.2'],
    ['2 stone', 'such as 1.2 kg'],
    ['3 lb 4 oz', 'such as 1.2 kg'],
    ['20 cm', 'such as 1.2 kg'],
    ['-1', 'Enter a number'],
    ['', 'Enter a number']
])('the weight "%s" is refused with "%s"', (typed, cause) =>
    expect(parseWeight(typed)).toEqual({ error: expect.stringContaining(cause) })
);

test.each(['1 1/2 in', `2'6"`, `2'`, '20 5'])('the length %s is refused, not misread', (typed) =>
    expect(parseLength(typed).value).toBeUndefined()
);

test('every weight and length reads back as it is shown', () => {
    const upTo = (max) => fc.integer({ min: 1, max });
    const readsBack = fc.property(upTo(LIMITS.weightGrams), upTo(LIMITS.sideMillimetres), (weight, length) => {
        expect(parseWeight(formatWeight(weight))).toEqual({ value: weight });
        expect(parseLength(lengthToText(length))).toEqual({ value: length });
    });
    fc.assert(readsBack, { seed: 1, numRuns: 1000 });
});

test('a parcel is shown in kilograms and centimetres', () => {
    expect(formatParcel({ weight_g: 10000, length_mm: 1000, width_mm: 155, height_mm: 5 })).toBe(
        '10 kg, 100 × 15.5 × 0.5 cm'
    );
});
