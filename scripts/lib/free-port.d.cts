/** A port on loopback that nothing is listening on. */
export function freePort(): Promise<number>;
