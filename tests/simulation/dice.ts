import { createHash } from 'node:crypto';

/** Random choices that are the same for the same seed. */
export function dice(seed) {
    let rolls = 0;
    const roll = () => createHash('md5').update(`${seed} ${rolls++}`).digest().readUInt32BE() / 2 ** 32;
    return {
        chance: (probability) => roll() < probability,
        between: (least, most) => least + Math.floor(roll() * (most - least + 1)),
        pick: (items) => items[Math.floor(roll() * items.length)],
        /** A key of `weights`, as likely as its value. */
        weighted(weights: Record<string, number>) {
            let left = roll() * Object.values(weights).reduce((sum, weight) => sum + weight);
            return Object.keys(weights).find((key) => (left -= weights[key]) < 0) as string;
        }
    };
}
