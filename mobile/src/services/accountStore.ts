import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSignal } from '../utils/signal';

const PREFIX = 'account:';

const changes = createSignal();
let values = new Map<string, unknown>();

const storedKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

/** What the device keeps for the one account that last signed in. It is read once, so lookups need no waiting. */
export const accountStore = {
    subscribe: changes.subscribe,

    async load() {
        const pairs = await AsyncStorage.multiGet(await storedKeys());
        values = new Map(pairs.map(([key, json]) => [key.slice(PREFIX.length), JSON.parse(json ?? 'null')]));
    },

    get: <Value>(name: string) => values.get(name) as Value | undefined,

    names: () => [...values.keys()].filter((name) => values.get(name) !== undefined),

    /** Takes effect at once, and resolves when it is on disk. `undefined` removes the value. */
    async set(name: string, value: unknown) {
        values.set(name, value);
        changes.emit();
        const key = PREFIX + name;
        const write =
            value === undefined ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, JSON.stringify(value));
        // A full disk costs only the copy for the next start.
        await write.catch(console.warn);
    },

    async clear() {
        values = new Map();
        await AsyncStorage.multiRemove(await storedKeys());
    }
};
