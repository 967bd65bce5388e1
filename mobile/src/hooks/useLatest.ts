import { useInsertionEffect, useRef } from 'react';

/** A ref that holds the value from the latest render, for callbacks that must not restart an effect. */
export function useLatest<Value>(value: Value) {
    const ref = useRef(value);
    useInsertionEffect(() => {
        ref.current = value;
    });
    return ref;
}
