import { cleanEmail, cleanLine, cleanText, LIMITS } from '@vintage-parts/contract';
import { z } from 'zod';

// These give input its shape and tidy it. Its rules are in the contract, which the app's forms use too.

export const line = z.string().overwrite(cleanLine);
export const text = z.string().overwrite(cleanText);
export const email = z.string().overwrite(cleanEmail);
/** A country or currency. */
export const code = line.toUpperCase();
export const id = z.guid('This is not a valid id.').toLowerCase();
export const paths = z.array(line).max(100, 'There are too many files.');

/** Text that may be left out. Blank text is stored as null. */
export const optional = (field: z.ZodString) =>
    field
        .nullable()
        .transform((value) => value || null)
        .optional();

/** A missing field reads as empty, so that the contract's rule can say what to enter. */
export const required = (field: z.ZodString) => field.default('');

export const choice = <Code extends string>(codes: readonly Code[]) =>
    line.toLowerCase().pipe(z.enum(codes as [Code, ...Code[]], `Choose one of ${codes.join(', ')}.`));

export const queryNumber = z.coerce.number<string>('Enter a number.');

const LIMIT_RANGE = `Use 1 to ${LIMITS.pageSize}.`;

export const pageQuery = z.object({
    cursor: z.string().optional(),
    limit: queryNumber.int(LIMIT_RANGE).min(1, LIMIT_RANGE).max(LIMITS.pageSize, LIMIT_RANGE).optional()
});
