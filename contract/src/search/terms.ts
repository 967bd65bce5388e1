import { modelsListedAt } from './model-lists';
import { modernTriumphNumber, partNumberForms } from './part-numbers';
import {
    isLetters,
    isNumber,
    isTight,
    isWord,
    isYear,
    joined,
    keyOf,
    pairsOf,
    piecesOf,
    singular,
    withoutDigraphs,
    type Piece
} from './pieces';
import { LONGEST_RUN, startsModel, unitsOf } from './units';
import { isModelLetters, LONGEST_PHRASE, sharedTerms } from './vocabulary';
import { yearsAt, yearTerms } from './years';

/** Prose may hold years and part numbers. A name is a make or a model. */
export type TextKind = 'prose' | 'name' | 'part_number';

/** The term of a word's beginning. Indexing these finds a half-typed word without any dictionary. */
export const beginningTerm = (start: string): string => `${start}*`;

/** The term of model letters that have no number of their own, as in "750 SS" or "FLH Electra Glide 1200". */
export const looseTerm = (letters: string): string => `${letters}+`;

const continuesNumber = (piece?: Piece) => isTight(piece) && !isWord(piece) && !/[/,;&+(]/.test(piece?.separator ?? '');

/** Whether a part number could start at `at` and end just before `end`. */
function isWholeNumber(pieces: readonly Piece[], at: number, end: number): boolean {
    const [first, next] = [pieces[at], pieces[end]];
    if (continuesNumber(first) && !isLetters(pieces[at - 1])) return false;
    // A short number after a space is one more group, unless the other groups are parted by marks.
    const isGroup = isNumber(next) && next.gap === 'space' && next.text.length <= 3 && pieces[end - 1]?.gap !== 'mark';
    return !continuesNumber(next) && !isGroup;
}

/** Whether the piece at `at` only looks like a year, being a later group of a part number such as 70-1972. */
function isFalseYear(pieces: readonly Piece[], at: number): boolean {
    const before = pieces[at - 1];
    if (!isYear(pieces[at]) || pieces[at]?.separator !== '-' || !isNumber(before)) return false;
    return before.gap !== 'none' && [2, 5].includes(before.text.length);
}

/** The terms of the runs of neighbouring pieces that start at `at`. `unitEnd` is where its unit ends. */
function addRuns(terms: Set<string>, pieces: readonly Piece[], at: number, unitEnd: number): void {
    const run: Piece[] = [];
    let [isCode, isAllLetters, isSpaced] = [true, true, false];
    for (const piece of pieces.slice(at, at + LONGEST_RUN)) {
        if (run.length && piece.gap === 'stop') return;
        isSpaced ||= run.length > 0 && piece.gap === 'space';
        const end = at + run.push(piece);
        isCode &&= !isWord(piece);
        isAllLetters &&= isLetters(piece);
        const isInUnit = end <= unitEnd;
        // The T of "19T 120 links" belongs to the 19.
        if (!isInUnit && isSpaced && run[0]?.gap === 'none' && !isWord(pieces[at - 1]) && !isWord(run[0])) return;
        // One model does not run on into the next.
        if (
            !isInUnit &&
            isLetters(run[0]) &&
            run.some(isNumber) &&
            piece.gap === 'space' &&
            startsModel(pieces, end - 1)
        )
            return;
        const isJoined = isInUnit || (isAllLetters ? run.length === 2 || !isSpaced : isCode);
        if (!isJoined && !isCode && run.length > LONGEST_PHRASE) return;

        const key = keyOf(run);
        for (const term of sharedTerms(key)) terms.add(term);
        const borrowsLetters = !isInUnit && !isAllLetters && isNumber(run.at(-2)) && startsModel(pieces, end - 1);
        if (!isJoined || borrowsLetters || (run.length === 1 && isFalseYear(pieces, at))) continue;
        terms.add(key);
        if (isCode && isNumber(piece) && isWholeNumber(pieces, at, end)) {
            for (const form of partNumberForms(run)) terms.add(form);
        }
    }
}

function hasOwnNumber(pieces: readonly Piece[], at: number): boolean {
    const [number, next] = [pieces[at + 1], pieces[at + 2]];
    if (!isNumber(number) || number.gap === 'stop') return false;
    return isTight(number) || (number.text.length <= 4 && !(isNumber(next) && next.separator === '-'));
}

function addBeginnings(terms: Set<string>, word: string): void {
    const key = singular(word);
    let start = '';
    for (const letter of word) {
        start += letter;
        if (start !== word && start !== key) terms.add(beginningTerm(start));
    }
}

/** Adds every term by which this text is found when whole words are typed. */
export function addWholeTerms(terms: Set<string>, pieces: readonly Piece[], kind: TextKind): void {
    for (const unit of unitsOf(pieces)) {
        for (const [offset, piece] of pieces.slice(unit.start, unit.end).entries()) {
            const at = unit.start + offset;
            if (piece.kind === 'unspaced') {
                for (const term of [...piece.text, ...pairsOf(piece.text)]) terms.add(term);
                continue;
            }
            addRuns(terms, pieces, at, unit.end);
            if (isLetters(piece)) {
                terms.add(singular(withoutDigraphs(piece.text)));
                if (isModelLetters(piece) && !hasOwnNumber(pieces, at)) terms.add(looseTerm(piece.text));
                const modern = kind !== 'name' && modernTriumphNumber(pieces, at, kind === 'part_number');
                if (modern) terms.add(modern).add(modern + joined(pieces.slice(at + 2, unit.end)));
            } else if (kind !== 'part_number') {
                for (const model of modelsListedAt(pieces, at)) terms.add(model);
                const years = yearsAt(pieces, at);
                if (years) for (const term of yearTerms(years.from, years.to)) terms.add(term);
            }
        }
    }
}

/** Adds every term by which this text is found, the last word of the query being unfinished or not. */
export function addTerms(terms: Set<string>, text: string, kind: TextKind): void {
    const pieces = piecesOf(text);
    addWholeTerms(terms, pieces, kind);
    const spelledOut = /[äöü]/i.test(text) ? piecesOf(text.replace(/[äöü]/gi, '$&e')) : [];
    for (const piece of [...pieces, ...spelledOut]) if (isLetters(piece)) addBeginnings(terms, piece.text);
    for (const piece of spelledOut) if (isLetters(piece)) terms.add(singular(piece.text));
}
