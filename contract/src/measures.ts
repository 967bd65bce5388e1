import { parseScaled, scaledToText, type Parsed } from './numbers';

export interface Parcel {
    weight_g: number;
    length_mm: number;
    width_mm: number;
    height_mm: number;
}

const GRAMS = { kg: 1000, kgs: 1000, g: 1, lb: 453.592, lbs: 453.592, oz: 28.3495 };
const MILLIMETRES = { cm: 10, mm: 1, m: 1000, in: 25.4, inch: 25.4, inches: 25.4, '"': 25.4, '”': 25.4 };

function parseMeasure(typed: string, units: Record<string, number>, usual: string, advice: string): Parsed {
    const [, amount = '', unit] = /^([^a-z"”]*)(.*)$/s.exec(typed.normalize('NFKC').trim().toLowerCase()) ?? [];
    const factor = units[unit || usual];
    if (typeof factor !== 'number') return { error: advice };
    // Nobody types a fraction of a gram or a millimetre to three places, so "1,200 g" has one meaning.
    const whole = factor === 1 ? parseScaled(amount, 0) : undefined;
    if (whole?.value !== undefined) return whole;
    const { value, error } = parseScaled(amount, 3);
    return error === undefined ? { value: Math.round((value * factor) / 1000) } : { error };
}

/** Reads a weight as grams. A bare number is in kilograms; g, lb and oz may be typed. */
export const parseWeight = (typed: string): Parsed =>
    parseMeasure(typed, GRAMS, 'kg', 'Enter a weight such as 1.2 kg, 450 g or 3 lb.');

/** Reads a length as millimetres. A bare number is in centimetres; mm, m and in may be typed. */
export const parseLength = (typed: string): Parsed =>
    parseMeasure(typed, MILLIMETRES, 'cm', 'Enter a length such as 20 cm, 200 mm or 8 in.');

const trimmed = (value: number, decimals: number) => scaledToText(value, decimals).replace(/\.?0+$/, '');

/** "1.2 kg" or "450 g", in a form that `parseWeight` reads back exactly. */
export const formatWeight = (grams: number): string =>
    grams >= 1000 && grams % 10 === 0 ? `${trimmed(grams, 3)} kg` : `${grams} g`;

/** Millimetres as they stand in a centimetre field. */
export const lengthToText = (millimetres: number): string => trimmed(millimetres, 1);

/** "1 kg, 20 × 15 × 10 cm". */
export const formatParcel = ({ weight_g, length_mm, width_mm, height_mm }: Parcel): string =>
    `${formatWeight(weight_g)}, ${[length_mm, width_mm, height_mm].map(lengthToText).join(' × ')} cm`;
