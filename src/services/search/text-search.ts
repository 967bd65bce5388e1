import type { Clause } from '@vintage-parts/contract';

// Terms go to PostgreSQL as ready-made lexemes, so its own parser and dictionaries play no part. No term can hold a
// quote or a backslash, and these values are always sent as parameters.

export const tsvectorOf = (terms: Iterable<string>): string => `'${[...terms].join("' '")}'`;

/** Nested to the right, since PostgreSQL then stops at the first term that settles a clause without going deeper. */
export const tsqueryOf = (clauses: readonly Clause[]): string =>
    clauses.map((clause) => `('${clause.join("'|('")}'${')'.repeat(clause.length)}`).join('&');
