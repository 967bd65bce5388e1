export const PROVIDER_TIMEOUT_MS = 5000;

/** Stops waiting for a gateway or forwarder. The call itself may still take effect. */
export function withinDeadline<Result>(call: Result | Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(new Error('The provider did not answer in time.')), PROVIDER_TIMEOUT_MS);
        // An operator's method that has nothing to wait for may return a plain value.
        Promise.resolve(call)
            .then(resolve, reject)
            .finally(() => clearTimeout(timer));
    });
}
