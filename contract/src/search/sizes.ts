const anyOf = (...patterns: string[]) => `(?:${patterns.join('|')})`;

const FRACTION = `(?:\\d[ -])?${anyOf('1/2', '[13]/4', '[1357]/8', '1?[13579]/16', '[1-6]?[13579]/(?:32|64)')}`;
// With two digits on both sides of a comma, "72,73" is a list unless a size goes on.
const DECIMAL = anyOf('0?\\.\\d{2,3}', '\\d\\d?\\.\\d\\d?', '\\d,\\d\\d?', '\\d\\d,\\d(?:\\d(?= ?(?:mm|x)))?');
const DIMENSION = anyOf(FRACTION, DECIMAL, '[1-9]\\d{0,2}');
const MILLIMETRES = ' ?mm(?![a-z])';
const BY = `(?: ?mm|"|'')? ?[x×*] ?`;
const [TYRE_TENTHS, RIM] = ['(?:[0156]0|[27]5)', '(?:8|1[02-9]|2[0-3])'];

// "CB 350 x 2" and "45998 73 x2" give quantities, and 5X4-12428 is one of Yamaha's numbers.
const NOT_A_PRODUCT = '(?!(?:\\d{3} x |\\d+ x)\\d(?![.,]?\\d)|\\dx\\d\\W+\\d{5})';
const PRODUCT = `${NOT_A_PRODUCT}m?${DIMENSION}(?:${BY}${DIMENSION}){1,3}`;
const TYRE = anyOf(`[2-5][.,]${TYRE_TENTHS}(?: ?[-x×*/hsv] ?| )${RIM}`, `[2-5]${TYRE_TENTHS}(?:-|${BY})${RIM}`);
const THREAD = anyOf(`${FRACTION}"?-\\d\\d`, 'm\\d\\d?-\\d\\.\\d\\d?');
const CHAIN = '(?:415|42[08]|52[05]|[56]30)-(?:[89]\\d|1[0-3]\\d)';
const OVERSIZE = anyOf('\\+0?[1-46]0', '\\d\\d? ?thou(?![a-z])', '0[1-8]0(?= ?(?:[ou]/?s\\b|over|under))');
const MEASURE = anyOf(`${anyOf(PRODUCT, FRACTION, DECIMAL)}(?:${MILLIMETRES})?`, `[1-9]\\d{0,2}${MILLIMETRES}`);

// A size never starts inside a part number, or a model such as "R 75.5" or "Mk 1/2". It may in "3.25/3.50-19".
const START = `(?=[\\d.+]|m\\d)${anyOf('(?<![a-z\\d]|\\d[-.,/]|\\b(?:r|mk) )', '(?<=\\b\\d\\.\\d\\d/)(?=\\d\\.)')}`;

/** The pattern of a size in folded text. */
export const SIZE = `${START}${anyOf(TYRE, THREAD, CHAIN, OVERSIZE, MEASURE)}(?![-.,/]?\\d)`;

const [IS_TYRE, IS_OVERSIZE] = [new RegExp(`^${TYRE}$`), /^(?:\+\d+|0\d0|.*thou)$/];
const DIMENSIONS = new RegExp(`${FRACTION}|\\d*[.,]?\\d+`, 'g');

/** One spelling for each size: 3.5x10 for "3.50-10" and "350 x 10", 0.02 for "+.020" and "20 thou". */
export function plainSize(written: string): string {
    const isTyre = IS_TYRE.test(written);
    const numbers = (isTyre ? written.replace(/^(\d)[.,]?/, '$1.') : written).match(DIMENSIONS) ?? [];
    if (IS_OVERSIZE.test(written)) return String(Number(numbers[0]) / 1000);
    const plain = numbers.map((text) => (text.includes('/') ? text.replace(' ', '-') : Number(text.replace(',', '.'))));
    return (written.startsWith('m') ? 'm' : '') + plain.join('x') + (written.includes('mm') ? 'mm' : '');
}

/** The term to look for. Only a whole number needs its unit, since 28 alone could be anything. */
export const sizeTerm = (size: string): string => (/^\d+mm$/.test(size) ? size : size.replace(/m/g, ''));

/** The terms to index: each dimension, and the leading ones together, so that M10x1.25 finds 10x1.25x80. */
export function sizeTerms(size: string): string[] {
    const dimensions = size.replace(/m/g, '').split('x');
    const terms = dimensions.flatMap((dimension, i) => [
        dimensions.slice(0, i + 1).join('x'),
        dimension,
        ...(size.includes('m') ? [sizeTerm(`${dimension}mm`)] : [])
    ]);
    if (size.startsWith('m')) terms.push(`m${dimensions[0]}`);
    // An oversize of 0.020 inches is also asked for as 020 and as 20.
    return /^0\.0\d$/.test(size) ? [...terms, `${size.slice(2)}0`, `${size.slice(3)}0`] : terms;
}
