const SLOT_BITS = 18;

/** FNV-1a. */
function slotOf(word: string): number {
    let hash = 0x811c9dc5;
    for (let at = 0; at < word.length; at++) hash = Math.imul(hash ^ word.charCodeAt(at), 0x01000193);
    return hash >>> (32 - SLOT_BITS);
}

/** A test that all of these words pass, and few others. It reads one byte, where a large Map reads all over memory. */
export function sieveOf(words: Iterable<string>): (word: string) => boolean {
    const marks = new Uint8Array(2 ** SLOT_BITS);
    for (const word of words) marks[slotOf(word)] = 1;
    return (word) => marks[slotOf(word)] === 1;
}
