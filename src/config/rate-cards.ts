import { cleanLine, currencyDecimals, isCountry, type ExchangeRates } from '@vintage-parts/contract';
import { z } from 'zod';
import { code, currencyCode, decimal, note, readOperatorFile, scaled } from './operator-file';

/** Zone names with a fixed meaning: every country, and (as a destination) the sender's own. */
export const ANYWHERE = 'anywhere';
export const SAME_COUNTRY = 'same country';

const count = decimal
    .transform((value, check) => scaled(value, 0, check))
    .refine((value) => value > 0, 'Expected a whole number above 0');
const name = z.string().overwrite(cleanLine);
const zoneName = name.normalize('NFKC').toLowerCase();

const lane = z.strictObject({
    from: zoneName,
    to: zoneName,
    transit_days: count,
    prices: z.array(decimal)
});

const service = z
    .strictObject({
        carrier: name.min(1),
        currency: currencyCode,
        volumetric_divisor: count,
        max_side_mm: count,
        weight_steps_g: z
            .array(count)
            .min(1)
            .refine((steps) => steps.every((step, i) => step > (steps[i - 1] ?? 0)), 'Expected rising weights'),
        lanes: z.array(lane).min(1)
    })
    .transform(({ lanes, ...rest }, check) => ({
        ...rest,
        lanes: lanes.map(({ prices, ...route }, i) => {
            const path = ['lanes', i, 'prices'];
            if (prices.length !== rest.weight_steps_g.length) {
                check.addIssue({ code: 'custom', message: 'Expected one price for each weight step', path });
            }
            const decimals = currencyDecimals(rest.currency);
            return { ...route, prices_cents: prices.map((price) => scaled(price, decimals, check, path)) };
        })
    }));

const cards = z.strictObject({
    note,
    zones: z.record(zoneName, z.array(code.refine(isCountry, 'Expected an ISO 3166 country code'))),
    services: z.array(service).min(1)
});

export type RateCards = z.output<typeof cards>;

function checkReferences({ zones, services }: RateCards, rates: ExchangeRates, check: z.RefinementCtx) {
    services.forEach(({ carrier, currency, lanes }, i) => {
        const fault = (message: string) => check.addIssue({ code: 'custom', message, path: ['services', i] });
        if (!(currency in rates)) fault(`There is no exchange rate for ${currency}`);
        if (services.findIndex((other) => other.carrier === carrier) < i) fault(`"${carrier}" is listed twice`);
        for (const { from, to } of lanes) {
            const unknown = [from, ...(to === SAME_COUNTRY ? [] : [to])].find(
                (zone) => zone !== ANYWHERE && !Object.hasOwn(zones, zone)
            );
            if (unknown !== undefined) fault(`There is no zone "${unknown}"`);
        }
    });
}

export const readRateCards = (path: string, rates: ExchangeRates): RateCards =>
    readOperatorFile(
        path,
        cards.superRefine((content, check) => checkReferences(content, rates, check))
    );
