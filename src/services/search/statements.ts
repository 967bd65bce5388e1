import type { Clause } from '@vintage-parts/contract';
import { CompiledQuery } from 'kysely';
import { CLASSED_TERMS, IN_PRICE_CLASS } from '../../config/migrations/003-price-classes';
import type { Reader } from '../kernel';
import { priceClassOf, windowClause, type Position } from './axes';
import { planSearch } from './plans';
import { currentSample } from './sample';
import { reachOf, type Gather, type Plan, type Search, type Step } from './steps';
import { tsqueryOf } from './text-search';

export interface Hit extends Position {
    /** A `SearchCard` as JSON. */
    card: string;
}

const ORDERS = { newest: 'seq desc', price_asc: 'price, seq', price_desc: 'price desc, seq desc' };
const LARGEST = Number.MAX_SAFE_INTEGER;

/** Adds a parameter to the statement, and gives its placeholder. */
type Parameter = (value: unknown) => string;

/** The conditions that keep rows between the cursor and the end of the step, on the sort's own index. */
function stretchOf(search: Search, until: number | undefined, value: Parameter): string {
    const { sort, after } = search;
    const { seq, price } = reachOf(search, until);
    if (sort === 'newest') return `seq < ${value(seq.max)} and seq >= ${value(seq.min)}`;
    const [start, end] = sort === 'price_asc' ? [price.min, price.max] : [price.max, price.min];
    const tie = after?.price === start ? after.seq : sort === 'price_asc' ? -1 : LARGEST;
    const onward = sort === 'price_asc' ? '>' : '<';
    return `(price, seq) ${onward} (${value(start)}, ${value(tie)}) and ${value(end)} ${onward}= price`;
}

function gathered(search: Search, { until, byClass, byPrice }: Gather, plan: Plan, value: Parameter): string {
    const { seq, price } = reachOf(search, until);
    const clauses: Clause[] = [...plan.indexed, ...(byPrice ? [windowClause('price', price)] : [])];
    const conditions = ['true'];
    if (search.sort === 'newest' && until !== undefined) {
        clauses.push(windowClause('seq', { min: until, max: Math.min(seq.max, plan.seqCeiling) }));
        conditions.push(`(select max(seq) from search_index) <= ${value(plan.seqCeiling)}`);
    }
    // One condition for each clause lets GIN skip ahead in the longer lists.
    const queries = clauses.map((clause) => `${value(tsqueryOf([clause]))}::tsquery`);
    const select = (terms: string, ...others: string[]) =>
        `select * from search_index
        where ${[...conditions, ...others, ...queries.map((query) => `${terms} @@ ${query}`)].join(' and ')}`;
    if (!byClass) return `${select('terms')} offset 0`;
    // The classes are chosen by subqueries, or PostgreSQL would plan anew each time to leave the others out.
    const [first, last] = [value(priceClassOf(price.min)), value(priceClassOf(price.max))];
    const classes = IN_PRICE_CLASS.map((isIn, n) =>
        select(CLASSED_TERMS, isIn, `(select ${n} between ${first} and ${last})`)
    );
    return `${classes.join(' union all ')} offset 0`;
}

/**
 * The inner query names the index to read, and its LIMIT or OFFSET keeps PostgreSQL from moving conditions across it.
 * Left to itself, PostgreSQL walks the whole sort index for a rare term. All searches share a few dozen texts, and
 * limits are hidden in subqueries, so that the plan that a connection keeps for each text suits any values.
 */
function statement(search: Search, step: Step, plan: Plan): CompiledQuery {
    const { criteria, sort, limit } = search;
    const values: unknown[] = [];
    const value: Parameter = (given) => `$${values.push(given)}`;
    const order = `order by ${ORDERS[sort]}`;
    const stretch = stretchOf(search, step.method === 'gather' ? step.until : undefined, value);
    const source =
        step.method === 'walk'
            ? `select * from search_index where ${stretch} ${order} limit (select ${value(step.rows)}::bigint)`
            : gathered(search, step, plan, value);

    const meets = (clauses: Clause[], column: string) => {
        const query = `${value(clauses.length ? tsqueryOf(clauses) : null)}::tsquery`;
        return `(${query} is null or ${query} @@ ${column})`;
    };
    const unchecked = step.method === 'walk' ? [...plan.indexed, ...plan.checked] : plan.checked;
    const checks = [
        ...(step.method === 'gather' ? [stretch] : []),
        `price between ${value(criteria.price.min)} and ${value(criteria.price.max)}`,
        meets(unchecked, 'terms'),
        meets(criteria.fitment, 'any(fitments)')
    ];
    return CompiledQuery.raw(
        `select seq, price, card::text from (${source}) candidates where ${checks.join(' and ')}
        ${order} limit (select ${value(limit)}::bigint)`,
        values
    );
}

/** The position after every listing with this value on the sort's axis. */
const endOf = ({ sort }: Search, until: number): Position =>
    sort === 'newest' ? { seq: until, price: 0 } : { price: until, seq: sort === 'price_asc' ? LARGEST : 0 };

/** The first `limit` matches after `after`. Every plan gives the same ones. */
export async function findHits(
    ctx: Reader,
    search: Search,
    plan = planSearch(search, currentSample(ctx))
): Promise<Hit[]> {
    const hits: Hit[] = [];
    let { after } = search;
    for (const step of plan.steps) {
        const rest = { ...search, after, limit: search.limit - hits.length };
        const { rows } = await ctx.db.executeQuery<Hit>(statement(rest, step, plan));
        if (hits.push(...rows) === search.limit) break;
        // A window that gave nothing may have been closed by the ceiling, so it does not count as read.
        if (rows.length)
            after = step.method === 'gather' && step.until !== undefined ? endOf(search, step.until) : rows.at(-1);
    }
    return hits;
}
