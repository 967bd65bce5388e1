import { parseScaled } from '@vintage-parts/contract';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { SetupError } from './setup-error';

/** A remark for people, which the server ignores. */
export const note = z.string().nullish();

export const code = z.string().trim().toUpperCase();

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));
export const currencyCode = code.refine((text) => CURRENCIES.has(text), 'Expected an ISO 4217 currency code');

/** A number, or text with either decimal mark. */
export const decimal = z.union([z.number(), z.string()], 'Expected a number');

/** Reads a `decimal` as a whole count of 10^-decimals, or reports why it cannot. */
export function scaled(value: number | string, decimals: number, check: z.RefinementCtx, path: PropertyKey[] = []) {
    // The padding keeps a JSON number such as 1.234 from being read as ambiguous.
    const parsed = parseScaled(typeof value === 'number' ? value.toFixed(8) : value, decimals);
    if (parsed.error !== undefined) check.addIssue({ code: 'custom', message: `${value}: ${parsed.error}`, path });
    return parsed.value ?? 0;
}

/** Reads a JSON file that the operator keeps, and names every fault in it. */
export function readOperatorFile<Schema extends z.ZodType>(path: string, schema: Schema): z.output<Schema> {
    let content: unknown;
    try {
        content = JSON.parse(new TextDecoder().decode(readFileSync(path)));
    } catch (error) {
        throw new SetupError(`${path} cannot be read as UTF-8 JSON: ${(error as Error).message}`);
    }
    const result = schema.safeParse(content);
    if (!result.success) throw new SetupError(`${path} is not valid:\n${z.prettifyError(result.error)}`);
    return result.data;
}
