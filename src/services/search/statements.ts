import type { Clause, SearchCard } from '@vintage-parts/contract';
import { CompiledQuery } from 'kysely';
import type { Reader } from '../kernel';
import { windowClause, type Position } from './axes';
import { axisOf, planSearch, type Plan, type Search, type Step } from './plans';
import { currentSample, lastSeq } from './sample';
import { tsqueryOf } from './text-search';

export interface Hit extends Position {
    card: SearchCard;
}

const ORDERS = { newest: 'seq desc', price_asc: 'price, seq', price_desc: 'price desc, seq desc' };

const where = (conditions: string[]) => (conditions.length ? `where ${conditions.join(' and ')}` : '');

/**
 * The inner query names the index to read, and its LIMIT or OFFSET keeps PostgreSQL from moving conditions across it.
 * Left to itself, PostgreSQL walks the whole sort index for a rare term.
 */
function statement({ criteria, sort, after, limit }: Search, step: Step, indexed: Clause[]): CompiledQuery {
    const values: unknown[] = [];
    const value = (given: unknown) => `$${values.push(given)}`;
    const meets = (clauses: Clause[]) => `terms @@ ${value(tsqueryOf(clauses))}::tsquery`;
    const onward = sort === 'price_asc' ? '>' : '<';

    const bounds: string[] = [];
    if (criteria.price.min > 0) bounds.push(`price >= ${value(criteria.price.min)}`);
    if (criteria.price.max < Number.MAX_SAFE_INTEGER) bounds.push(`price <= ${value(criteria.price.max)}`);
    const stretch = sort === 'newest' ? [] : bounds.splice(0);
    if (after && sort === 'newest') stretch.push(`seq < ${value(after.seq)}`);
    else if (after) stretch.push(`(price, seq) ${onward} (${value(after.price)}, ${value(after.seq)})`);
    if (step.method === 'gather' && step.until !== undefined) {
        stretch.push(`${value(step.until)} ${onward}= ${axisOf(sort)}`);
    }

    const unchecked = criteria.clauses.filter((clause) => !indexed.includes(clause));
    const checks = [...bounds, ...(step.method === 'gather' ? stretch : [])];
    if (unchecked.length) checks.push(meets(unchecked));
    if (criteria.fitment.length) checks.push(`${value(tsqueryOf(criteria.fitment))}::tsquery @@ any(fitments)`);

    // One condition for each clause lets GIN skip ahead in the longer lists.
    const source =
        step.method === 'walk'
            ? `${where(stretch)} order by ${ORDERS[sort]} limit ${Math.min(step.rows, checks.length ? Infinity : limit, 1e9)}`
            : `${where(indexed.map((clause) => meets([clause])))} offset 0`;
    return CompiledQuery.raw(
        `select seq, price, card from (select * from search_index ${source}) candidates ${where(checks)}
        order by ${ORDERS[sort]} limit ${limit}`,
        values
    );
}

/** The clauses that confine GIN to the step's stretch of the sort, and to the price bounds. */
async function windowsOf(
    ctx: Reader,
    { criteria, sort, after }: Search,
    plan: Plan,
    until?: number
): Promise<Clause[]> {
    const { min, max } = criteria.price;
    const bounds = plan.boundsIndexed ? [windowClause('price', min, max)] : [];
    if (until === undefined) return bounds;
    if (sort === 'newest') return [...bounds, windowClause('seq', after?.seq ?? (await lastSeq(ctx)), until)];
    return [windowClause('price', after?.price ?? (sort === 'price_asc' ? min : max), until)];
}

/** The first `limit` matches after `after`. Every plan gives the same ones. */
export async function findHits(
    ctx: Reader,
    search: Search,
    plan = planSearch(search, currentSample(ctx))
): Promise<Hit[]> {
    const hits: Hit[] = [];
    for (const step of plan.steps) {
        const rest = { ...search, after: hits.at(-1) ?? search.after, limit: search.limit - hits.length };
        const indexed =
            step.method === 'gather' ? [...plan.indexed, ...(await windowsOf(ctx, rest, plan, step.until))] : [];
        const { rows } = await ctx.db.executeQuery<Hit>(statement(rest, step, indexed));
        if (hits.push(...rows) === search.limit) break;
    }
    return hits;
}
