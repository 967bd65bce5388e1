import { isNumber, isTight, isWord, joined, type Piece } from './pieces';

const TRIUMPH_GROUPS: Record<string, string> = { d: '60', e: '70', f: '82', h: '97', s: '21', t: '57', w: '37' };
const TRIUMPH_OVERFLOW: Record<string, string> = { e: '71', f: '83' };
const TRIUMPH_MODELS = /^t1[0-6]0$/;
/** Engine sizes are round, as in W650, T305 and S90. The rest are Bantams, Kawasakis and Triumphs. */
const OTHER_MODELS = /^(?:[dfhstw](?:\d[05]|\d(?:[05]0|[27]5)|1[0-3]00)|t305|t595|d14|f1[12]|f81)$/;

/**
 * Today's number for one of Triumph's old ones that starts at `at`: 706864 for E6864. `isDeclared` says that the
 * seller gave this text as the part number, so that it cannot be another make's model.
 */
export function modernTriumphNumber(pieces: readonly Piece[], at: number, isDeclared = false): string | null {
    const [letter, number] = [pieces[at], pieces[at + 1]];
    if (letter?.text.length !== 1 || !isNumber(number) || number.gap === 'stop') return null;
    const endsSomethingElse = isTight(letter) && !/[/,(#:]/.test(letter.separator) && !isWord(pieces[at - 1]);
    const old = letter.text + number.text;
    if (endsSomethingElse || TRIUMPH_MODELS.test(old) || (!isDeclared && OTHER_MODELS.test(old))) return null;

    const shortest = isDeclared ? 1 : number.gap === 'none' ? 2 : 3;
    const overflows = /^1\d{4}$/.test(number.text);
    const group = (overflows ? TRIUMPH_OVERFLOW : TRIUMPH_GROUPS)[letter.text];
    const digits = number.text.slice(overflows ? 1 : 0);
    return group && digits.length >= shortest && digits.length <= 4 ? group + digits.padStart(4, '0') : null;
}

/** Other ways to write the whole part number that these pieces spell, if they spell one. */
export function partNumberForms(pieces: readonly Piece[]): string[] {
    const number = joined(pieces);
    if (number.length < 7 || number.length > 16 || !/\d{3}$|\d{5}.*\d$/.test(number)) return [];
    // Longer forms are indexed, where shorter ones might be looked for, so that -00 can never find -01.
    const isPadded = number.length >= 12 && number.endsWith('0000');
    const forms = (isPadded ? [] : ['00', '000', '0000']).map((zeros) => number + zeros);
    if (/^\d{11}$/.test(number)) forms.push(number.slice(-7));
    // Written without breaks, it is taken to have them where the Japanese makes put them.
    if (number.length >= 10 && pieces.slice(1).every(({ gap }) => gap === 'none')) {
        forms.push(...(number.length === 12 ? [5, 8, 10] : [5, 8]).map((length) => number.slice(0, length)));
    }
    return forms;
}
