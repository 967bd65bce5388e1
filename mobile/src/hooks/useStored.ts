import { useCallback, useSyncExternalStore } from 'react';
import { accountStore } from '../services/accountStore';

/** State that survives a restart and is wiped on sign-out. Every user of one name shares the value. */
export function useStored<Value>(name: string) {
    const value = useSyncExternalStore(accountStore.subscribe, () => accountStore.get<Value>(name));
    const set = useCallback((next: Value | undefined) => void accountStore.set(name, next), [name]);
    return [value, set] as const;
}
