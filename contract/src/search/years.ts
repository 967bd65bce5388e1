import { isLetters, isNumber, isTight, isWord, isYear, type Piece } from './pieces';
import { blocksFilling, blocksTouching, type Scale } from './ranges';
import { isModelLetters, namesMotorcycle } from './vocabulary';

const YEARS: Scale = { name: 'year', sizes: 3 };
// Both ends lie outside the years that a listing may have, and on the edges of the largest blocks.
const [EARLIEST, LATEST] = [1872, 2111];
/** A part may have been made for a very long time, but two short numbers that far apart are something else. */
const LONGEST_RANGE = { certain: 70, doubtful: 40 };
const UNITS =
    /^(?:mm|cm|cc|ci|inch|inches|t|tooth|teeth|links?|miles?|km|mph|kph|psi|w|watts?|amps?|deg|degrees?|pcs?)$/;

const clamp = (year: number) => Math.min(Math.max(year, EARLIEST), LATEST);

export const yearTerms = (from: number, to: number): string[] => blocksTouching(YEARS, clamp(from), clamp(to));

/** A listing has one of these terms if its years overlap the range. */
export const overlappingYears = (from = EARLIEST, to = LATEST): string[] =>
    blocksFilling(YEARS, clamp(from), clamp(to));

/** Whether the number at `at` is followed by a unit, as in 28 mm. The T of "650 T120" is none. */
export const isMeasure = (pieces: readonly Piece[], at: number): boolean =>
    UNITS.test(pieces[at + 1]?.text ?? '') && !isTight(pieces[at + 2]);

const isShortYear = (piece?: Piece): piece is Piece & { kind: 'number' } => isNumber(piece) && piece.text.length === 2;

export interface Years {
    from: number;
    to: number;
    /** How many pieces spell them. */
    length: number;
}

/** The later end of "1969-76", "'69-'76" or "1969 to 1976". */
function rangeAt(pieces: readonly Piece[], at: number, from: number, longest: number): Years | null {
    const length = pieces[at + 1]?.text === 'to' ? 3 : 2;
    const last = pieces[at + length - 1];
    if (!last || !(isYear(last) || isShortYear(last))) return null;
    if (length === 2 && !/^ ?[-/~] ?'?$/.test(last.separator)) return null;
    const to = isYear(last) ? Number(last.text) : from + ((Number(last.text) - (from % 100) + 100) % 100);
    return to > from && to - from <= longest ? { from, to, length } : null;
}

/** Whether the number at `at` goes on with a list of years, as the 92 of "85-88/92-95" and the 1974 of "1972,1974". */
function continuesYears(pieces: readonly Piece[], at: number): boolean {
    const [before, first, next] = [pieces[at - 1], pieces[at], pieces[at + 1]];
    if (!/^[/,&]$/.test(first?.separator ?? '')) return false;
    if (isYear(first)) return isYear(before) || isShortYear(before);
    return [before, next].every((end) => isShortYear(end) && end.separator === '-');
}

/** The years written from the piece at `at` on, unless those digits belong to a model, a part number or a size. */
export function yearsAt(pieces: readonly Piece[], at: number): Years | null {
    const [before, first] = [pieces[at - 1], pieces[at]];
    if (!isNumber(first) || !(isYear(first) || first.text.length === 2)) return null;
    const elided = first.separator.endsWith("'") && !(isTight(first) && isNumber(before));
    if (!elided && isTight(first) && !isWord(before) && !continuesYears(pieces, at)) return null;

    const digits = Number(first.text);
    // '05 is more likely a late classic than a veteran.
    const from = isYear(first) ? digits : digits + (digits < 10 ? 2000 : 1900);
    const isCertain = isYear(first) || elided;
    const longest = isCertain ? LONGEST_RANGE.certain : LONGEST_RANGE.doubtful;
    const years = rangeAt(pieces, at, from, longest) ?? (isCertain ? { from, to: from, length: 1 } : null);
    if (!years || (!isCertain && ((digits >= 10 && digits < 30) || isYear(pieces[at + 1])))) return null;
    // "FLH 72-76" gives years, where "CT 70-90" gives engine sizes.
    const followsSeries = first.gap === 'space' && isModelLetters(before) && before.gap !== 'none';
    if (!isCertain && followsSeries && years.from % 5 === 0 && years.to % 5 === 0) return null;

    const next = pieces[at + years.length];
    const runsOn = isTight(next) && (isNumber(next) ? !isYear(next) : isLetters(next) && next.text.length === 1);
    const isOther = (runsOn && !continuesYears(pieces, at + years.length)) || isMeasure(pieces, at + years.length - 1);
    return isOther ? null : years;
}

/** Two bare digits in a query are a year only beside a model, as in "72 CB750", since sizes look the same. */
export function shortYearAt(pieces: readonly Piece[], at: number): number | null {
    const [before, year, next] = [pieces[at - 1], pieces[at], pieces[at + 1]];
    if (!isShortYear(year) || isMeasure(pieces, at) || pieces.some(({ text }) => /^jets?$/.test(text))) return null;
    if (year.gap === 'space' && isModelLetters(before) && before.gap !== 'none') return null;
    const isModel = (letters?: Piece, number?: Piece) =>
        isModelLetters(letters) && letters.text !== 'x' && isNumber(number) && number.gap !== 'stop';
    const isNamed = !at && next && (namesMotorcycle(next.text) || (isModelLetters(next) && next.text.length > 2));
    const leads = next?.gap === 'space' && (isModel(next, pieces[at + 2]) || isNamed);
    const size = isLetters(before) && before.gap === 'none' ? at - 2 : at - 1;
    // Sprockets have up to about 55 teeth, and their size is given last.
    const earliest = leads ? 40 : isModel(pieces[size - 1], pieces[size]) ? 56 : Infinity;
    return Number(year.text) >= earliest ? 1900 + Number(year.text) : null;
}
