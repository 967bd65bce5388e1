import {
    fieldErrors,
    formatWeight,
    hasErrors,
    lengthToText,
    parcelErrors,
    parseLength,
    parseWeight,
    type Parcel,
    type Parsed
} from '@vintage-parts/contract';

export type ParcelText = Record<keyof Parcel, string>;
type DraftParcel = Record<keyof Parcel, number | null>;

/** An empty field is null. So is an unreadable one, which also has an error. */
export function readNumber(typed: string, parse: (typed: string) => Parsed): { value: number | null; error?: string } {
    const { value = null, error } = typed.trim() ? parse(typed) : {};
    return { value, error };
}

export function parcelToText({ weight_g, length_mm, width_mm, height_mm }: DraftParcel): ParcelText {
    const side = (length: number | null) => (length === null ? '' : lengthToText(length));
    return {
        weight_g: weight_g === null ? '' : formatWeight(weight_g),
        length_mm: side(length_mm),
        width_mm: side(width_mm),
        height_mm: side(height_mm)
    };
}

/** What was typed, in grams and millimetres. `complete` is there once all four are within the limits. */
export function readParcel(text: ParcelText) {
    const weight = readNumber(text.weight_g, parseWeight);
    const length = readNumber(text.length_mm, parseLength);
    const width = readNumber(text.width_mm, parseLength);
    const height = readNumber(text.height_mm, parseLength);
    const parcel = { weight_g: weight.value, length_mm: length.value, width_mm: width.value, height_mm: height.value };
    return {
        parcel,
        complete: hasErrors(parcelErrors(parcel)) ? undefined : (parcel as Parcel),
        unreadable: fieldErrors({
            weight_g: weight.error,
            length_mm: length.error,
            width_mm: width.error,
            height_mm: height.error
        })
    };
}
