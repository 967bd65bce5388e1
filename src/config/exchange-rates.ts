import type { ExchangeRates } from '@vintage-parts/contract';
import { z } from 'zod';
import { currencyCode, decimal, note, readOperatorFile, scaled } from './operator-file';

const REQUIRED = ['USD', 'EUR', 'GBP', 'JPY', 'AUD', 'CAD', 'CHF'];

const rate = decimal
    .transform((value, check) => scaled(value, 6, check) / 1e6)
    .refine((value) => value > 0, 'Expected a rate above 0');

const schema = z.strictObject({
    note,
    date: z.string().trim().pipe(z.iso.date('Expected a date as YYYY-MM-DD')),
    per_usd: z.record(currencyCode, rate).superRefine((rates, check) => {
        const missing = REQUIRED.filter((currency) => !(currency in rates));
        if (missing.length) check.addIssue(`Missing ${missing.join(', ')}`);
        else if (rates.USD !== 1) check.addIssue('USD must be 1, since every rate is per US dollar');
    })
});

export const readExchangeRates = (path: string): ExchangeRates => readOperatorFile(path, schema).per_usd;
