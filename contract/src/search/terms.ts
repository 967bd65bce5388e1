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
import { remembered } from './remembered';
import { sizeTerms } from './sizes';
import { isPlainWord, LONGEST_RUN, startsModel, unitsOf, type Unit } from './units';
import { isModelLetters, isName, LONGEST_PHRASE, sharedTerms, sharedTermsAt, termsMeaning } from './vocabulary';
import { yearsAt, yearTerms } from './years';

/** Prose may hold years and part numbers. A name is a make or a model. */
export type TextKind = 'prose' | 'name' | 'part_number';

/** The term of a word's beginning. Indexing these finds a half-typed word without any dictionary. */
export const beginningTerm = (start: string): string => `${start}*`;

/** The term of model letters that have no number of their own, as in "750 SS" or "FLH Electra Glide 1200". */
export const looseTerm = (letters: string): string => `${letters}+`;

export function addAll(terms: Set<string>, more: readonly string[]): void {
    for (const term of more) terms.add(term);
}

/** No model has a number of this many digits, so it is a group of a part number. */
const LONG_GROUP = 5;

const continuesNumber = (piece?: Piece) => isTight(piece) && !isWord(piece) && !/[/,;&+(]/.test(piece?.separator ?? '');

/** Whether a part number could start at `at` and end just before `end`. */
function isWholeNumber(pieces: readonly Piece[], at: number, end: number): boolean {
    const [first, next] = [pieces[at], pieces[end]];
    if (continuesNumber(first) && !isLetters(pieces[at - 1])) return false;
    // A short number is one more group after a slash, and after a space unless the other groups are parted by marks.
    const isParted = next?.separator === '/' || (next?.gap === 'space' && pieces[end - 1]?.gap !== 'mark');
    const isGroup = isParted && isNumber(next) && next.text.length <= 3;
    return !continuesNumber(next) && !isGroup;
}

/** Whether the piece at `at` only looks like a year, being a later group of a part number: 70-1972, E1972. */
function isFalseYear(pieces: readonly Piece[], at: number): boolean {
    const before = pieces[at - 1];
    if (!isYear(pieces[at])) return false;
    if (pieces[at]?.gap === 'none') return before?.text.length === 1;
    return (
        pieces[at]?.separator === '-' &&
        isNumber(before) &&
        before.gap !== 'none' &&
        [2, 5].includes(before.text.length)
    );
}

/** Whether the piece at `at` is an inner scrap of a long part number, like the 360 of 90505-360 or the H2 of 2H2-14100. */
function isScrap(pieces: readonly Piece[], at: number, { start, end }: Unit): boolean {
    if (at === start || !/^[-.]?$/.test(pieces[at]?.separator ?? '')) return false;
    return pieces.slice(start, end).some((piece) => isNumber(piece) && piece.text.length >= LONG_GROUP);
}

/** The terms of the runs of neighbouring pieces that start at `at`, in `unit`. */
function addRuns(terms: Set<string>, pieces: readonly Piece[], at: number, unit: Unit): void {
    const run: Piece[] = [];
    const shortest = isScrap(pieces, at, unit) ? LONG_GROUP : 1;
    let [isCode, isAllLetters, isSpaced] = [true, true, false];
    for (let piece = pieces[at]; piece && run.length < LONGEST_RUN; piece = pieces[at + run.length]) {
        if (run.length && piece.gap === 'stop') return;
        isSpaced ||= run.length > 0 && piece.gap === 'space';
        const end = at + run.push(piece);
        isCode &&= !isWord(piece);
        isAllLetters &&= isLetters(piece);
        const isInUnit = end <= unit.end;
        // The T of "19T 120 links" belongs to the 19.
        if (!isInUnit && isSpaced && run[0]?.gap === 'none' && !isWord(pieces[at - 1]) && !isWord(run[0])) return;
        const meetsModel = !isInUnit && !isAllLetters && startsModel(pieces, end - 1);
        // One model does not run on into the next.
        if (meetsModel && isLetters(run[0]) && piece.gap === 'space') return;
        const isJoined = isInUnit || (isAllLetters ? run.length === 2 || !isSpaced : isCode);
        if (!isJoined && !isCode && run.length > LONGEST_PHRASE) return;

        const key = keyOf(run);
        if (key.length < shortest) continue;
        addAll(terms, run.length === 1 ? sharedTermsAt(pieces, at, key) : sharedTerms(key));
        const before = pieces[end - 2];
        // In "750 GT 860 GT", the letters may as well end the first model as start the second.
        const isEither = run.length === 2 && run[0]?.gap !== 'none' && pieces[end]?.gap === 'space';
        const borrowsLetters = meetsModel && !isEither && isNumber(before) && before.text.length < LONG_GROUP;
        if (!isJoined || borrowsLetters || (run.length === 1 && isFalseYear(pieces, at))) continue;
        terms.add(key);
        if (isCode && isNumber(piece) && isWholeNumber(pieces, at, end)) addAll(terms, partNumberForms(run));
    }
}

/** Parts books put the noun first. These are the terms of the name that "PIN, PISTON" or "STAND-MAIN" stands for. */
function invertedNameTerms(pieces: readonly Piece[], at: number): readonly string[] {
    const noun = pieces[at - 1];
    if (!isLetters(noun) || pieces[at]?.separator === ' ' || !/^(?:, ?| - |-)$/.test(pieces[at]?.separator ?? ''))
        return [];
    let end = at + 1;
    while (end - at < LONGEST_PHRASE && pieces[end]?.gap === 'space' && isPlainWord(pieces[end])) end++;
    const key = keyOf([...pieces.slice(at, end), noun]);
    return isName(key) ? termsMeaning(key) : [];
}

/** A parts book's "COVER, R. CRANKCASE" is the right one. */
function sideTerms(pieces: readonly Piece[], at: number): readonly string[] {
    const [letter, next] = [pieces[at], pieces[at + 1]];
    if (!letter || !/^[lr]$/.test(letter.text) || isNumber(pieces[at - 1]) || letter.separator === '.') return [];
    return next?.separator.startsWith('.') && isPlainWord(next) ? termsMeaning(`${letter.text}h`) : [];
}

function hasOwnNumber(pieces: readonly Piece[], at: number): boolean {
    const [number, next] = [pieces[at + 1], pieces[at + 2]];
    if (!isNumber(number) || number.gap === 'stop') return false;
    return isTight(number) || (number.text.length <= 4 && !(isNumber(next) && next.separator === '-'));
}

const beginningsOf = remembered((word): readonly string[] => {
    const key = singular(word);
    const terms: string[] = [];
    let start = '';
    for (const letter of word) {
        start += letter;
        if (start !== word && start !== key) terms.push(beginningTerm(start));
    }
    return terms;
});

/** The terms that the letters at `at` have beside their runs. */
function addReadings(terms: Set<string>, pieces: readonly Piece[], at: number, unit: Unit, kind: TextKind): void {
    const piece = pieces[at];
    if (!piece) return;
    if (isWord(piece)) terms.add(singular(withoutDigraphs(piece.text)));
    addAll(terms, invertedNameTerms(pieces, at));
    if (isModelLetters(piece) && !hasOwnNumber(pieces, at)) {
        terms.add(looseTerm(piece.text));
        // A carburettor is named after its bore: "VM 34mm" is a VM34.
        const bore = /^(\d\d)mm$/.exec(pieces[at + 1]?.text ?? '');
        if (bore && piece.text.length > 1) terms.add(piece.text + bore[1]);
    }
    if (piece.text.length > 1) return;
    addAll(terms, sideTerms(pieces, at));
    const modern = kind !== 'name' && modernTriumphNumber(pieces, at, kind === 'part_number');
    if (modern) terms.add(modern).add(modern + joined(pieces.slice(at + 2, unit.end)));
}

/** Adds every term by which this text is found when whole words are typed. */
export function addWholeTerms(terms: Set<string>, pieces: readonly Piece[], kind: TextKind): void {
    for (const unit of unitsOf(pieces)) {
        for (let at = unit.start, piece = pieces[at]; piece && at < unit.end; piece = pieces[++at]) {
            if (piece.kind === 'unspaced') addAll(terms, [...piece.text, ...pairsOf(piece.text)]);
            else if (piece.kind === 'size') addAll(terms, sizeTerms(piece.text));
            else addRuns(terms, pieces, at, unit);

            if (piece.kind === 'letters') addReadings(terms, pieces, at, unit, kind);
            if (piece.kind === 'number' && kind !== 'part_number') {
                addAll(terms, modelsListedAt(pieces, at));
                const years = yearsAt(pieces, at);
                if (years) addAll(terms, yearTerms(years.from, years.to));
            }
        }
    }
}

/** Adds every term by which this text is found, the last word of the query being unfinished or not. */
export function addTerms(terms: Set<string>, text: string, kind: TextKind): void {
    const pieces = piecesOf(text);
    addWholeTerms(terms, pieces, kind);
    const spelledOut = /[äöü]/i.test(text) ? piecesOf(text.replace(/[äöü]/gi, '$&e')) : [];
    for (const piece of [...pieces, ...spelledOut]) if (isLetters(piece)) addAll(terms, beginningsOf(piece.text));
    for (const piece of spelledOut) if (isLetters(piece)) terms.add(singular(piece.text));
}
