import { hasErrors, type ErrorCode, type FieldErrors } from '@vintage-parts/contract';

/** A request that the rules do not allow. Its message is shown to the user. */
export class Refusal extends Error {
    constructor(
        readonly code: ErrorCode,
        message: string,
        readonly fields?: FieldErrors
    ) {
        super(message);
    }
}

export const notFound = (what: string): Refusal => new Refusal('not_found', `There is no such ${what}.`);

export function invalid(fields: FieldErrors): Refusal {
    const [first = '', ...others] = Object.values(fields);
    return new Refusal('invalid', others.length ? 'Some fields need attention.' : first, fields);
}

export function assertValid(fields: FieldErrors): void {
    if (hasErrors(fields)) throw invalid(fields);
}

/** Whether the database refused a statement because of this constraint. */
export const violates = (error: unknown, constraint: string): boolean =>
    (error as { constraint?: string }).constraint === constraint;
