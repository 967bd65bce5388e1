import {
    doubtfulWords,
    fieldClauses,
    suffixTerm,
    wordsOneTypoFrom,
    wordTerms,
    type Clause,
    type DoubtfulWord,
    type SearchFilters,
    type TextField
} from '@vintage-parts/contract';
import { CompiledQuery } from 'kysely';
import type { Reader } from '../kernel';
import { currentSample, listingsMeeting } from './sample';

type Typo = DoubtfulWord & { field: TextField };

const TEXT_FIELDS = ['q', 'make', 'model'] as const;
const MOST_TYPOS = 3;
const MOST_READINGS = 3;

/** Asks the index itself, so that a word counts from the moment its listing is approved. */
async function countInIndex(ctx: Reader, clauses: Clause[]): Promise<number[]> {
    if (!clauses.length) return [];
    const asked = CompiledQuery.raw('select * from search_terms_in_use($1::text[])', [[...new Set(clauses.flat())]]);
    const { rows } = await ctx.db.executeQuery<{ term: string; listings: number }>(asked);
    const counts = new Map(rows.map((row) => [row.term, row.listings]));
    return clauses.map((clause) => Math.max(...clause.map((term) => counts.get(term) ?? 0)));
}

async function isUnused(ctx: Reader, clause: Clause): Promise<boolean> {
    const sample = currentSample(ctx);
    return !(sample && listingsMeeting(sample, clause)) && !(await countInIndex(ctx, [clause]))[0];
}

/** The words in use that a typo could stand for, commonest first. The sample knows the common ones. */
async function wordsMeant(ctx: Reader, { field, word }: Typo): Promise<string[]> {
    const sample = currentSample(ctx);
    const clauseOf = (other: string) => wordTerms(field, other);
    const ranked = (words: string[], counts: number[]) =>
        words
            .map((other, i) => ({ other, listings: counts[i] ?? 0 }))
            .filter(({ listings }) => listings)
            .filter(
                ({ other }, i, all) => all.findIndex((it) => `${clauseOf(it.other)}` === `${clauseOf(other)}`) === i
            )
            .sort((a, b) => b.listings - a.listings)
            .map(({ other }) => other);

    if (sample) {
        const likely = wordsOneTypoFrom(word, sample.mayKnow);
        const counts = likely.map((other) => listingsMeeting(sample, clauseOf(other)));
        if (counts.some(Boolean)) return ranked(likely, counts);
    }
    const near = wordsOneTypoFrom(word);
    return ranked(near, await countInIndex(ctx, near.map(clauseOf)));
}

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
    for (const typo of typos) {
        const [{ field, start, end }, words] = [typo, await wordsMeant(ctx, typo)];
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
