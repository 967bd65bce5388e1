import type { ErrorCode, FieldErrors } from '@vintage-parts/contract';

type FailureCode = ErrorCode | 'offline' | 'timeout';

const PASSING: readonly FailureCode[] = ['offline', 'timeout', 'unavailable', 'internal', 'rate_limited'];

/** Any failure, with a sentence fit to show. */
export class ApiError extends Error {
    constructor(
        readonly code: FailureCode,
        message: string,
        readonly fields: FieldErrors = {}
    ) {
        super(message);
    }

    /** Whether the same request may succeed later. */
    get retryable() {
        return PASSING.includes(this.code);
    }
}

export function toApiError(error: unknown): ApiError {
    if (error instanceof ApiError) return error;
    console.error(error);
    return new ApiError('internal', 'Something went wrong on this device. Try again.');
}
