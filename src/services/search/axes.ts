import { blocksFilling, blocksTouching, type Clause, type Scale, type SearchSort } from '@vintage-parts/contract';
import { PRICE_CLASS_STARTS } from '../../config/migrations/003-price-classes';

/** Where a listing stands in every sort. */
export interface Position {
    seq: number;
    price: number;
}

/** A column that results are sorted by. Coarse blocks of it are indexed as terms, so GIN can read a window of it. */
export type Axis = keyof Position;

export interface Range {
    min: number;
    max: number;
}

export const axisOf = (sort: SearchSort): Axis => (sort === 'newest' ? 'seq' : 'price');

const AXES: Record<Axis, Scale & { blockOf(value: number): number }> = {
    seq: { name: 'seq', sizes: 4, blockOf: (seq) => Math.floor(seq / 1024) },
    // Sixteen blocks to each doubling, from 16 cents to about $10,000.
    price: {
        name: 'price',
        sizes: 4,
        blockOf: (price) => Math.min(Math.max(64, Math.floor(Math.log2(price / 1e6) * 16)), 319)
    }
};

export const positionTerms = (position: Position): string[] =>
    (['seq', 'price'] as const).flatMap((axis) => {
        const block = AXES[axis].blockOf(position[axis]);
        return blocksTouching(AXES[axis], block, block);
    });

/** A clause that every listing in the range meets, and few others. */
export function windowClause(axis: Axis, { min, max }: Range): Clause {
    const scale = AXES[axis];
    const [first, last] = [scale.blockOf(Math.min(min, max)), scale.blockOf(max)];
    // A long window of the sequence is rounded outwards, to take fewer terms. Prices are too uneven for that.
    const step = axis === 'seq' ? 4 ** Math.floor(Math.log2(Math.max(1, (last - first) / 6)) / 2) : 1;
    return blocksFilling(scale, first - (first % step), last - (last % step) + step - 1);
}

export const priceClassOf = (price: number): number => PRICE_CLASS_STARTS.findLastIndex((start) => start <= price) + 1;

/** The range, widened to whole price classes. */
export const wholeClasses = ({ min, max }: Range): Range => ({
    min: PRICE_CLASS_STARTS[priceClassOf(min) - 1] ?? 0,
    max: (PRICE_CLASS_STARTS[priceClassOf(max)] ?? Infinity) - 1
});
