/**
 * Lets a range of whole numbers be matched by a few terms. Each number lies in one block of each size, and each size
 * is four times the one before.
 */
export interface Scale {
    name: string;
    sizes: number;
}

const blockTerm = ({ name }: Scale, level: number, block: number) => `${name}${level}:${block}`;

/** The terms to index for a range: every block that it touches. */
export function blocksTouching(scale: Scale, from: number, to: number): string[] {
    const terms: string[] = [];
    for (let level = 0; level < scale.sizes; level++) {
        for (let block = from >> (2 * level); block <= to >> (2 * level); block++) {
            terms.push(blockTerm(scale, level, block));
        }
    }
    return terms;
}

/** The terms to look for: the fewest blocks that make up exactly this range. */
export function blocksFilling(scale: Scale, from: number, to: number): string[] {
    const terms: string[] = [];
    for (let at = from; at <= to;) {
        let level = scale.sizes - 1;
        while (at % 4 ** level || at + 4 ** level - 1 > to) level--;
        terms.push(blockTerm(scale, level, at / 4 ** level));
        at += 4 ** level;
    }
    return terms;
}
