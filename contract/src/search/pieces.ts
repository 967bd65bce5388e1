import { plainSize, SIZE } from './sizes';

/** What stands between a piece and the one before it. Nothing is ever joined across a `stop`. */
export type Gap = 'none' | 'mark' | 'space' | 'stop';

/** A stretch of digits, of letters or of a script that is written without spaces, or a whole size such as 6x20. */
export interface Piece {
    text: string;
    kind: 'number' | 'letters' | 'unspaced' | 'size';
    gap: Gap;
    /** The characters of the gap. */
    separator: string;
}

// Folding can lengthen text many times over, and PostgreSQL limits a term and a set of terms.
const LONGEST_TEXT = 6000;
const LONGEST_PIECE = 40;

const UNSPACED = '\\u0e01-\\u0e4e\\u3005\\u3041-\\u3096\\u30a1-\\u30fa\\u30fc\\u3400-\\u9fff\\uac00-\\ud7a3';
const LETTER = `(?:[a-z]|(?![\\d${UNSPACED}])[\\p{L}\\p{N}]\\p{M}*)`;
const PIECE = new RegExp(`(${SIZE})|(\\d+)|([${UNSPACED}]+)|${LETTER}+`, 'gu');
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };
const FILLERS = new Set(['and', 'fit', 'fits', 'for', 'in', 'of', 'on', 'or', 'the', 'to', 'with']);
/** Read as one word, or "Z1 R/H" would name the Z1R. */
const SIDE = /\b([lr])[/.]h\b/g;
const METRIC_TYRE = /\b(\d{2,3}\/(?:[5-9]0|100)) ?[x×hsvr][ -]?(?=[12]\d\b)/g;

/** Lower case, without accents, with one width and one form of each mark. */
export function fold(text: string): string {
    const plain = /^[ -~\n]*$/.test(text)
        ? text.toLowerCase()
        : text
              .replace(/[™®©]/g, ' ')
              .replace(/[‘’´ʼ]/g, "'")
              .replace(/[¼-¾⅐-⅞]/g, ' $&')
              .normalize('NFKD')
              .toLowerCase()
              .replace(/[\u0300-\u036f]|\p{Cf}/gu, '')
              .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
              .replace(/[\p{Pd}−]/gu, '-')
              .replace(/⁄/g, '/')
              .replace(/[“”]|′′/g, '"')
              .normalize('NFC');
    return plain.slice(0, LONGEST_TEXT).replace(SIDE, '$1h').replace(METRIC_TYRE, '$1-');
}

export const isNumber = (piece?: Piece): piece is Piece & { kind: 'number' } => piece?.kind === 'number';
export const isLetters = (piece?: Piece): piece is Piece & { kind: 'letters' } => piece?.kind === 'letters';
export const isFiller = (piece?: Pick<Piece, 'text'>): boolean => FILLERS.has(piece?.text ?? '');
export const isYear = (piece?: Piece): boolean => /^(?:188[5-9]|189\d|19\d\d|20[0-4]\d)$/.test(piece?.text ?? '');

/** Written against the piece before it, with or without a mark. */
export const isTight = (piece?: Piece): boolean => piece?.gap === 'none' || piece?.gap === 'mark';

export const hasVowel = (letters: string): boolean => /[^b-df-hj-np-tv-z]/.test(letters);

/** Letters that read as a word, where CB, XLCH and KEA may belong to a model or a part number. */
export const isWord = (piece?: Piece): boolean =>
    isLetters(piece) && piece.text.length > 3 && (hasVowel(piece.text) || piece.text.length > 6);

/** Whether joining the piece at `at` to the one before it, over a space, would invent something. */
function standsApart(pieces: readonly Piece[], at: number): boolean {
    const [before, piece] = [pieces[at - 1], pieces[at]];
    if (!before || !piece) return true;
    // "for K2" holds no fork.
    if (isLetters(piece)) return isFiller(before) || (before.text === 'a' && !isTight(before));
    if (!isNumber(before)) return isYear(piece);
    // 97 1972 and 11009 1972 can be part numbers.
    if (isYear(piece)) return before.gap === 'none' || ![2, 5].includes(before.text.length);
    if (isYear(before)) return before.gap === 'stop';
    // "Z1 100 mm" is no Z1100, but 16100 MA6 104 is one number.
    const endsModel = before.gap === 'none' && !isTight(pieces[at - 2]) && !/^\d{5}$/.test(pieces[at - 3]?.text ?? '');
    return endsModel && piece.text.length > 1 && before.text.length + piece.text.length <= 4;
}

function gapOf(separator: string): Gap {
    if (!separator) return 'none';
    if (separator === ' ') return 'space';
    if (!/\s/.test(separator)) return 'mark';
    return /^[ \t/-]+$/.test(separator) ? 'space' : 'stop';
}

const shortened = (text: string) => (text.length > LONGEST_PIECE ? [...text].slice(0, LONGEST_PIECE).join('') : text);

/** Splits text at punctuation, at spaces and wherever letters and digits meet. */
export function piecesOf(text: string): Piece[] {
    const folded = fold(text);
    const pieces: Piece[] = [];
    let [end, isJoinable] = [0, false];
    for (let match = PIECE.exec(folded); match; match = PIECE.exec(folded)) {
        const { 0: found, 1: size, 2: digits, 3: unspaced, index } = match;
        const separator = folded.slice(end, index);
        const piece: Piece = {
            text: size ? plainSize(size) : (unspaced ?? shortened(found)),
            kind: size ? 'size' : digits ? 'number' : unspaced ? 'unspaced' : 'letters',
            gap: isJoinable && !size && !unspaced ? gapOf(separator) : 'stop',
            separator
        };
        isJoinable = !size && !unspaced;
        pieces.push(piece);
        if (piece.gap === 'space' && standsApart(pieces, pieces.length - 1)) piece.gap = 'stop';
        end = index + found.length;
    }
    return pieces;
}

/** A word that has no vowel keeps its s: the FXRS is not several FXRs. */
export function singular(word: string): string {
    if (!word.endsWith('s') || !/^\D{2,}[^\ds]s$/.test(word) || !hasVowel(word)) return word;
    if (word.length > 4 && word.endsWith('ies')) return `${word.slice(0, -3)}y`;
    return word.slice(0, /(?:ss|x|ch|sh)es$/.test(word) ? -2 : -1);
}

export const joined = (pieces: readonly Piece[]): string => pieces.reduce((text, piece) => text + piece.text, '');

/** The term for neighbouring pieces. */
export function keyOf(pieces: readonly Piece[]): string {
    const [first, second, third] = pieces;
    // The 75/5 of a BMW is not 755.
    if (isNumber(first) && isNumber(second) && !isNumber(third) && first.text.length + second.text.length <= 3) {
        return `${first.text}.${joined(pieces.slice(1))}`;
    }
    return singular(joined(pieces));
}

/** "zundapp" for "zuendapp". Short words and word endings are left alone, for the sake of fuel and shoe. */
export const withoutDigraphs = (word: string): string =>
    word.length > 5 && /[aou]e/.test(word) ? word.replace(/([aou])e(?=\D)/g, '$1') : word;

/** Unspaced text is matched by each pair of neighbouring characters. */
export const pairsOf = (text: string): string[] =>
    text.length < 2 ? [text] : [...text.slice(1)].map((character, i) => text[i] + character);
