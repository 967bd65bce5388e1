/**
 * The prices, in millionths of a US cent, at which a new class begins: $8, $16 and so on to $512. Each class has a GIN
 * index of its own, so a search within some prices reads only their share of each term's list.
 */
export const PRICE_CLASS_STARTS = [8, 16, 32, 64, 128, 256, 512].map((dollars) => dollars * 1e8);

// A query reaches these indexes by repeating both expressions. No other index serves either, so it gets no other.
export const CLASSED_TERMS = 'strip(terms)';
export const IN_PRICE_CLASS = [0, ...PRICE_CLASS_STARTS].map(
    (_, n) => `width_bucket(price, '{${PRICE_CLASS_STARTS.join()}}'::bigint[]) = ${n}`
);

// Statistics of the indexed expression would keep words of deleted listings.
export const PRICE_CLASS_INDEXES = IN_PRICE_CLASS.flatMap((condition, n) => [
    `create index search_index_in_price_class_${n} on search_index using gin (${CLASSED_TERMS})
    with (fastupdate = off) where ${condition}`,
    `alter index search_index_in_price_class_${n} alter 1 set statistics 0`
]).join('\n\n');
