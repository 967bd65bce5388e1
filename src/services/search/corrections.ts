import {
    doubtfulWords,
    fieldClauses,
    suffixTerm,
    wordsOneTypoFrom,
    wordTerms,
    type DoubtfulWord,
    type SearchFilters,
    type TextField
} from '@vintage-parts/contract';
import { sql } from 'kysely';
import type { Reader } from '../kernel';
import { currentSample, listingsMeeting } from './sample';

type Typo = DoubtfulWord & { field: TextField };

const TEXT_FIELDS = ['q', 'make', 'model'] as const;
const MOST_TYPOS = 3;
const MOST_READINGS = 3;

/**
 * Those of the choices whose terms some listing has, commonest first. The sample knows the common ones. Failing that
 * the index itself is asked, so a word counts from the moment its listing is approved.
 */
async function inUse<Choice>(
    ctx: Reader,
    choices: Choice[],
    termsOf: (choice: Choice) => readonly string[]
): Promise<Choice[]> {
    const terms = choices.map(termsOf);
    const sample = currentSample(ctx);
    let listings = sample ? terms.map((clause) => listingsMeeting(sample, clause)) : [];
    if (choices.length && !listings.some(Boolean)) {
        const { rows } = await sql<{ term: string; listings: number }>`
            select * from search_terms_in_use(${[...new Set(terms.flat())]}::text[])`.execute(ctx.db);
        const counts = new Map(rows.map((row) => [row.term, row.listings]));
        listings = terms.map((clause) => Math.max(...clause.map((term) => counts.get(term) ?? 0)));
    }
    return choices
        .map((choice, i) => ({ choice, listings: listings[i] ?? 0, meaning: terms[i] }))
        .filter((used) => used.listings)
        .filter(({ meaning }, i, all) => all.findIndex((other) => `${other.meaning}` === `${meaning}`) === i)
        .sort((a, b) => b.listings - a.listings)
        .map(({ choice }) => choice);
}

const isUnused = async (ctx: Reader, terms: readonly string[]) => !(await inUse(ctx, [terms], () => terms)).length;

/** The words that no listing has, last first, or null if there are too many to be slips. */
async function typosIn(ctx: Reader, filters: SearchFilters): Promise<Typo[] | null> {
    const typos: Typo[] = [];
    for (const field of TEXT_FIELDS) {
        const words = doubtfulWords(filters[field] ?? '');
        const clauses = words.length ? fieldClauses(field, filters[field]) : [];
        for (const doubtful of words) {
            // Its clause also knows it as half of a compound, or as the start of a longer word.
            const [own = ''] = wordTerms(field, doubtful.word);
            const clause = clauses.find((terms) => terms.includes(own)) ?? [own];
            if ((await isUnused(ctx, clause)) && typos.unshift({ ...doubtful, field }) > MOST_TYPOS) return null;
        }
    }
    return typos;
}

/** The filters with their typos mended, likeliest first. Empty when there is nothing to mend, or no way to. */
export async function corrections(ctx: Reader, filters: SearchFilters): Promise<SearchFilters[]> {
    const typos = await typosIn(ctx, filters);
    if (!typos?.length) return [];
    let mended = [filters];
    for (const { field, word, start, end } of typos) {
        const words = await inUse(ctx, wordsOneTypoFrom(word), (other) => wordTerms(field, other));
        const replace = (text = '', other: string) => text.slice(0, start) + other + text.slice(end);
        mended = words
            .flatMap((other) => mended.map((soFar) => ({ ...soFar, [field]: replace(soFar[field], other) })))
            .slice(0, MOST_READINGS);
        if (!mended.length) break;
    }
    return mended;
}

/** Whether the query ends in letters that could name a variant of its model, but that no listing has as one. */
export async function endsInUnusedVariant(ctx: Reader, { q = '' }: SearchFilters): Promise<boolean> {
    const variant = suffixTerm(q);
    return variant !== null && isUnused(ctx, [variant]);
}
