import { modernTriumphNumber } from './part-numbers';
import {
    isFiller,
    isLetters,
    isNumber,
    isTight,
    isWord,
    joined,
    keyOf,
    pairsOf,
    piecesOf,
    singular,
    withoutDigraphs,
    type Piece
} from './pieces';
import { sizeTerm } from './sizes';
import { beginningTerm, looseTerm } from './terms';
import { LONGEST_RUN, unitsOf, type Unit } from './units';
import { isModelLetters, isName, termsCompleting, termsMeaning } from './vocabulary';
import { overlappingYears, shortYearAt, yearsAt } from './years';

/** Terms of which a listing must have at least one. A listing matches when it meets every clause. */
export type Clause = readonly string[];

/**
 * How to read the last word. `word` completes it, unless it could be a variant, like the F of "CB750 F". `suffix`
 * completes that too, and is for when no listing has such a variant.
 */
export type Completion = 'none' | 'word' | 'suffix';

// Folding can lengthen a query, and one this long already names a single listing.
const MOST_PIECES = 200;

/** Sellers mostly leave these units out: 650cc finds a Triumph 650, and "19 inch" a 19" rim. */
const isOptionalUnit = (piece: Piece, at: number, pieces: readonly Piece[]) =>
    (/^(?:cc|inch|inches)$/.test(piece.text) || (piece.text === 'in' && !piece.separator)) &&
    // No engine is as small as the 4CC that starts some of Yamaha's numbers.
    (piece.text === 'cc' ? /\d\d$/ : /\d$/).test(pieces[at - 1]?.text ?? '') &&
    !isTight(pieces[at + 1]);

/** Whether the query ends in one or two letters that follow a model after a space. */
function endsInSuffix(pieces: readonly Piece[]): boolean {
    const [series, size, last] = [pieces.at(-3), pieces.at(-2), pieces.at(-1)];
    if (!isModelLetters(last) || last.gap !== 'space' || last.text.length > 2) return false;
    return isModelLetters(series) && isNumber(size) && size.gap !== 'stop';
}

/** The term of the variant that the query may end in: cb750f for "honda cb 750 f". */
export function suffixTerm(query: string): string | null {
    const pieces = piecesOf(query);
    return endsInSuffix(pieces) ? keyOf(pieces.slice(-3)) : null;
}

/** The terms that match one unit by itself. */
function unitTerms(pieces: readonly Piece[], { start, end }: Unit): string[] {
    const run = pieces.slice(start, end);
    const [first, next] = [pieces[start], pieces[end]];
    if (first?.kind === 'size') return [sizeTerm(first.text)];
    const key = keyOf(run);
    // The CB of "cb 750" is not met by a CB550.
    if (run.length === 1 && isModelLetters(first) && isNumber(next) && next.gap === 'space') return [looseTerm(key)];

    const terms = [...termsMeaning(key)];
    if (run.length === 1 && isLetters(first)) terms.push(...termsMeaning(singular(withoutDigraphs(first.text))));
    const modern = run.length > 1 && modernTriumphNumber(pieces, start);
    if (modern) terms.push(modern + joined(run.slice(2)));
    const years = yearsAt(pieces, start);
    if (years && years.length >= run.length) terms.push(...overlappingYears(years.from, years.to));
    const year = run.length === 1 && shortYearAt(pieces, start);
    if (year) terms.push(...overlappingYears(year, year));
    return terms;
}

/** The terms that match several units at once: "gold star" as Goldstar, "turn signal" as indicator. */
function runTerms(run: readonly Piece[], isUnfinished: boolean): string[] {
    const key = keyOf(run);
    const isCompound = run.length <= 3 && run.every(isLetters);
    const terms = isCompound || isName(key) || !run.some(isWord) ? [...termsMeaning(key)] : [];
    return isUnfinished && isCompound ? [...terms, beginningTerm(joined(run)), ...termsCompleting(joined(run))] : terms;
}

/** Turns what was typed into clauses: one for each word, model or part number. */
export function parseQuery(query: string, completion: Completion = 'word'): Clause[] {
    const pieces = piecesOf(query)
        .filter((...place) => !isOptionalUnit(...place))
        .slice(0, MOST_PIECES);
    const last = pieces.at(-1);
    const hasSuffix = endsInSuffix(pieces);
    if (last && hasSuffix && completion === 'suffix') last.gap = 'stop';

    const units = unitsOf(pieces).map((unit) => ({ ...unit, terms: unitTerms(pieces, unit) }));
    const tail = pieces.slice(units.at(-1)?.start);
    const isUnfinished =
        completion !== 'none' &&
        (completion === 'suffix' || !hasSuffix) &&
        tail.every(isLetters) &&
        !(isTight(tail[0]) && isNumber(pieces.at(-tail.length - 1)));
    if (isUnfinished) units.at(-1)?.terms.push(beginningTerm(joined(tail)), ...termsCompleting(joined(tail)));

    for (const [i, { start }] of units.entries()) {
        for (const [offset, { end, start: joint }] of units.slice(i + 1).entries()) {
            if (end - start > LONGEST_RUN || pieces[joint]?.gap === 'stop') break;
            const terms = runTerms(pieces.slice(start, end), isUnfinished && end === pieces.length);
            for (const unit of units.slice(i, i + offset + 2)) unit.terms.push(...terms);
        }
    }

    return units.flatMap(({ start, end, terms }): Clause[] => {
        const first = pieces[start];
        if (first?.kind === 'unspaced') return pairsOf(first.text).map((pair) => [pair]);
        const isSkipped = end - start === 1 && isFiller(first) && end < pieces.length && !isTight(pieces[end]);
        return isSkipped ? [] : [[...new Set(terms)]];
    });
}
