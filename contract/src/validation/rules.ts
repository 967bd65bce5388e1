import type { FieldErrors } from '../api/common';
import { isCountry } from '../countries';

/** A sentence when the value is at fault. */
export type Fault = string | false | null | undefined;

/** Keeps the fields that are at fault. */
export const fieldErrors = (faults: Record<string, Fault>): FieldErrors =>
    Object.fromEntries(Object.entries(faults).filter((entry): entry is [string, string] => Boolean(entry[1])));

export const hasErrors = (errors: FieldErrors): boolean => Object.keys(errors).length > 0;

/** Several lines of text as we store them: composed accents, Unix line ends, no control characters. */
export const cleanText = (typed: string): string =>
    typed
        .normalize('NFC')
        .replace(/\r\n?/g, '\n')
        .replace(/[^\P{Cc}\n\t]|\p{Cs}/gu, '')
        .trim();

/** One line of text as we store it. */
export const cleanLine = (typed: string): string => cleanText(typed).replace(/\s+/g, ' ');

export const lengthOf = (text: string): number => [...text].length;

export const tooLong = (text: string | null | undefined, max: number): Fault =>
    lengthOf(text ?? '') > max && `Use at most ${max.toLocaleString('en')} characters.`;

export const requiredText = (text: string | null | undefined, max: number, ifEmpty: string): Fault =>
    text?.trim() ? tooLong(text, max) : ifEmpty;

export const isWholeWithin = (value: number | null | undefined, min: number, max: number): boolean =>
    typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max;

export const countryFault = (code: string | null | undefined): Fault => !isCountry(code ?? '') && 'Choose a country.';
