import { parseScaled, scaledToText, type Parsed } from './numbers';

export const FEE_PERCENT = 5;

/** How many units of each currency one US dollar buys. The keys are the currencies on offer. */
export type ExchangeRates = Readonly<Record<string, number>>;

// ISO 4217. Every other currency has two decimal places.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export const currencyDecimals = (currency: string): number =>
    NO_DECIMALS.includes(currency) ? 0 : THREE_DECIMALS.includes(currency) ? 3 : 2;

const divideUp = (dividend: bigint, divisor: bigint) => (dividend + divisor - 1n) / divisor;

/** The platform's fee on the item total, rounded up to the minor unit. */
export const feeCents = (itemTotalCents: number): number =>
    Number(divideUp(BigInt(itemTotalCents) * BigInt(FEE_PERCENT), 100n));

export function orderAmounts(itemCents: number, qty: number, shippingCents: number) {
    const fee = feeCents(itemCents * qty);
    return {
        item_cents: itemCents,
        shipping_cents: shippingCents,
        fee_cents: fee,
        total_cents: itemCents * qty + shippingCents + fee
    };
}

/** Minor units per dollar, as an integer scaled by a million. */
function scaledRate(rates: ExchangeRates, currency: string): bigint {
    const rate = rates[currency];
    if (rate === undefined) throw new RangeError(`There is no exchange rate for ${currency}.`);
    return BigInt(Math.round(rate * 1e6)) * 10n ** BigInt(currencyDecimals(currency));
}

/** Converts minor units between currencies, rounding up. */
export const convertCents = (cents: number, from: string, to: string, rates: ExchangeRates): number =>
    Number(divideUp(BigInt(cents) * scaledRate(rates, to), scaledRate(rates, from)));

const formatters = new Map<string, Intl.NumberFormat>();

function formatter(currency: string, decimals: number): Intl.NumberFormat {
    const key = currency + decimals;
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    const format = formatters.get(key) ?? new Intl.NumberFormat('en', { style: 'currency', currency, ...digits });
    formatters.set(key, format);
    return format;
}

/** "$1,234.50", "¥12,345". */
export function formatMoney(cents: number, currency: string): string {
    const decimals = currencyDecimals(currency);
    return formatter(currency, decimals).format(cents / 10 ** decimals);
}

/** "about €92", or null when the amount is already in that currency or a rate is missing. */
export function approximateMoney(cents: number, from: string, to: string, rates: ExchangeRates): string | null {
    if (from === to || !rates[from] || !rates[to]) return null;
    const units = convertCents(cents, from, to, rates) / 10 ** currencyDecimals(to);
    return `about ${formatter(to, units < 10 ? currencyDecimals(to) : 0).format(units)}`;
}

/** Reads a typed or pasted price, such as "12,50" or "$1,234.56", as minor units. */
export function parseMoney(typed: string, currency: string): Parsed {
    // Its own sign as we show it, such as "CA$" or "₹".
    const sign = formatMoney(0, currency).replace(/[\d.\s]/g, '');
    // A space takes the sign's place, so that "12€50" is not read as 1250.
    const amount = typed.toUpperCase().replace(currency, ' ').replace(sign, ' ');
    return parseScaled(amount.replace(/[$€£¥￥円]/g, ' '), currencyDecimals(currency));
}

/** An amount as it stands in a price field. */
export const moneyToText = (cents: number, currency: string): string => scaledToText(cents, currencyDecimals(currency));
