import { blocksFilling, blocksTouching, type Clause, type Scale } from '@vintage-parts/contract';

/** Where a listing stands in every sort. */
export interface Position {
    seq: number;
    price: number;
}

/** A column that results are sorted by. Coarse blocks of it are indexed as terms, so GIN can read a window of it. */
export type Axis = keyof Position;

const AXES: Record<Axis, Scale & { blockOf(value: number): number }> = {
    seq: { name: 'seq', sizes: 4, blockOf: (seq) => Math.floor(seq / 1024) },
    // Sixteen blocks to each doubling, from one cent up.
    price: { name: 'price', sizes: 4, blockOf: (price) => Math.max(0, Math.floor(Math.log2(price / 1e6) * 16)) }
};

export const positionTerms = (position: Position): string[] =>
    (['seq', 'price'] as const).flatMap((axis) => {
        const block = AXES[axis].blockOf(position[axis]);
        return blocksTouching(AXES[axis], block, block);
    });

/** A clause that every listing between two values meets, and few others. */
export function windowClause(axis: Axis, from: number, to: number): Clause {
    const scale = AXES[axis];
    const [first, last] = [scale.blockOf(Math.min(from, to)), scale.blockOf(Math.max(from, to))];
    // A long window of the sequence is rounded outwards, to take fewer terms. Prices are too uneven for that.
    const step = axis === 'seq' ? 4 ** Math.floor(Math.log2(Math.max(1, (last - first) / 2)) / 2) : 1;
    return blocksFilling(scale, first - (first % step), last - (last % step) + step - 1);
}
