/** Some rows of a sample, one bit for each. */
export type RowSet = Int32Array;

/** A few rows are kept as their numbers, which takes less memory. */
export type Rows = RowSet | Uint16Array;

export const noRows = (size: number): RowSet => new Int32Array(Math.ceil(size / 32));

export function addRows(set: RowSet, rows: Rows): RowSet {
    if (rows instanceof Int32Array) for (let at = 0; at < set.length; at++) set[at] = (set[at] ?? 0) | (rows[at] ?? 0);
    else for (const row of rows) set[row >> 5] = (set[row >> 5] ?? 0) | (1 << row);
    return set;
}

export function keepRows(set: RowSet, kept: RowSet): RowSet {
    for (let at = 0; at < set.length; at++) set[at] = (set[at] ?? 0) & (kept[at] ?? 0);
    return set;
}

function bitsIn(word: number): number {
    const pairs = word - ((word >>> 1) & 0x55555555);
    const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
    return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** How many of the rows from `start` up to `end` are in the set. */
export function countRows(set: RowSet, start = 0, end = set.length * 32): number {
    if (end <= start) return 0;
    const below = (row: number) => bitsIn((set[row >> 5] ?? 0) & ~(-1 << row));
    let count = below(end) - below(start);
    for (let at = start >> 5; at < end >> 5; at++) count += bitsIn(set[at] ?? 0);
    return count;
}
