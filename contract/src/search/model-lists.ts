import { isLetters, isNumber, isTight, isWord, isYear, type Piece } from './pieces';
import { SMALLEST_ENGINE } from './units';
import { isModelLetters } from './vocabulary';
import { isMeasure, yearsAt } from './years';

const MOST_SERIES = 6;

const isListed = (piece: Piece) => /^ ?[/&+] ?$/.test(piece.separator);
const follows = (piece: Piece) => /^ ?[/&+,-]? ?$/.test(piece.separator);
const continuesNumber = (piece?: Piece) => isNumber(piece) && /^[-.]$/.test(piece.separator);

/** CB and CL, for the 350 of "CB/CL350". */
function seriesBefore(pieces: readonly Piece[], at: number): string[] {
    const series: string[] = [];
    for (let i = at - 1; series.length < MOST_SERIES; i--) {
        const [piece, next] = [pieces[i], pieces[i + 1]];
        if (!isModelLetters(piece) || !next || !follows(next) || (piece.gap === 'none' && series.length)) break;
        if (series.length && piece.text.length === 1 && !isListed(next)) break;
        // In "KZ ZX KZ750", the first two are whole families.
        if (series.includes(piece.text)) return series.slice(0, 1);
        series.push(piece.text);
    }
    return series;
}

/** Whether the number at `at` is another engine size in the list, and not a year, a jet or a part number. */
function isNextSize(pieces: readonly Piece[], at: number, last: number, series: readonly string[]): boolean {
    const piece = pieces[at];
    if (!isNumber(piece) || !/^[1-9]\d{1,3}$/.test(piece.text) || isYear(piece) || yearsAt(pieces, at)) return false;
    const size = Number(piece.text);
    if (size > last * 3 || size < last / 3) return false;
    if (isListed(piece)) return true;
    const next = pieces[at + 1];
    if (isMeasure(pieces, at) || (continuesNumber(next) && !isNextSize(pieces, at + 1, size, series))) return false;
    // After one letter, a second number is the first model's capacity: T100 500.
    return size > last && size % 5 === 0 && (isTight(piece) || series.some((letters) => letters.length > 1));
}

/** The variant at `at`, such as the K2 or F of a CB750 or the /6 of an R75, and how many pieces spell it. */
function variantAt(pieces: readonly Piece[], at: number): { letters: string; digit: string; length: number } | null {
    const [piece, next] = [pieces[at], pieces[at + 1]];
    if (!piece || isWord(piece)) return null;
    if (isNumber(piece)) {
        return piece.gap === 'mark' && piece.text.length === 1 ? { letters: '', digit: piece.text, length: 1 } : null;
    }
    if (piece.text.length > 1 && !isTight(piece)) return null;
    if (isLetters(next) && next.separator === '-') return null;
    if (!isNumber(next) || next.gap !== 'none') return { letters: piece.text, digit: '', length: 1 };
    return next.text.length === 1 ? { letters: piece.text, digit: next.text, length: 2 } : null;
}

/** Every variant in a list or range that starts at `start`, and where the list ends. */
function variantsFrom(pieces: readonly Piece[], start: number, series: string[]): { variants: string[]; end: number } {
    const variants: string[] = [];
    let last = { letters: '', digit: '' };
    let at = pieces[start]?.text === 'four' ? start + 1 : start;
    for (let piece = pieces[at]; piece && follows(piece); piece = pieces[at]) {
        const variant = variantAt(pieces, at);
        if (!variant) break;
        const isSmall = Number(pieces[start - 1]?.text) < SMALLEST_ENGINE;
        const isAnotherModel = variant.length === 2 && piece.gap !== 'none' && (isSmall || series.includes(piece.text));
        if (isAnotherModel) break;
        const letters = variant.letters || last.letters;
        const isRange = piece.separator.includes('-') && letters === last.letters && last.digit !== '';
        const between = isRange ? '0123456789'.slice(Number(last.digit), Number(variant.digit)) : '';
        variants.push(letters, ...[...between, variant.digit].map((digit) => letters + digit));
        last = { letters, digit: variant.digit };
        at += variant.length;
    }
    return { variants, end: at };
}

/** The models that dealers' shorthand names around the number at `at`: CB/CL350, CB350/360/450, CB750 K0-K6. */
export function modelsListedAt(pieces: readonly Piece[], at: number): string[] {
    const first = pieces[at];
    if (!isNumber(first) || first.gap === 'stop' || first.text.length > 4 || pieces[at - 1]?.gap === 'none') return [];
    const series = seriesBefore(pieces, at);
    const models: string[] = [];
    for (let size: Piece | undefined = first, i = at; size && series.length;) {
        const { variants, end } = variantsFrom(pieces, i + 1, series);
        for (const letters of series)
            for (const variant of ['', ...variants]) models.push(letters + size.text + variant);
        models.push(...variants.filter((variant) => /^\D+\d$/.test(variant)));
        const next: Piece | undefined = pieces[end];
        size = next && follows(next) && isNextSize(pieces, end, Number(size.text), series) ? next : undefined;
        i = end;
    }
    return models;
}
