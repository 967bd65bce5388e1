import fc from 'fast-check';
import { addRows, countRows, keepRows, noRows } from '../../src/services/search/row-sets';

const SIZE = 200;
const rows = fc.uniqueArray(fc.nat(SIZE - 1), { size: 'large' });
const setOf = (numbers) => addRows(noRows(SIZE), Uint16Array.from(numbers));

test('sets of rows are joined, intersected and counted as lists are', () => {
    fc.assert(
        fc.property(rows, rows, rows, fc.nat(SIZE), fc.nat(SIZE), (a, b, c, start, end) => {
            const expected = c.filter((row) => (a.includes(row) || b.includes(row)) && row >= start && row < end);
            expect(countRows(keepRows(addRows(setOf(a), setOf(b)), setOf(c)), start, end)).toBe(expected.length);
        })
    );
});
