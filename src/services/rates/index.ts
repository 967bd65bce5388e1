import { convertCents, MAX_TRANSIT_DAYS, type Parcel } from '@vintage-parts/contract';
import { ANYWHERE, SAME_COUNTRY, type RateCards } from '../../config/rate-cards';
import type { Reader } from '../kernel';

type Rates = Pick<Reader, 'rateCards' | 'exchangeRates'>;
type Service = RateCards['services'][number];

export interface Consignment {
    from: string;
    to: string;
    /** One unit, packed. */
    parcel: Parcel;
    qty: number;
    /** The currency to price it in. */
    currency: string;
}

export interface ShippingOption {
    carrier: string;
    transit_days: number;
    shipping_cents: number;
}

export const offeredCurrencies = ({ exchangeRates }: Rates): string[] => Object.keys(exchangeRates);

/** The greater of real and volumetric weight. Cubic millimetres over the usual cm³/kg divisor give grams. */
function chargeableGrams({ parcel, qty }: Consignment, { volumetric_divisor }: Service): number {
    const volume = parcel.length_mm * parcel.width_mm * parcel.height_mm * qty;
    return Math.max(parcel.weight_g * qty, Math.ceil(volume / volumetric_divisor));
}

function price({ rateCards, exchangeRates }: Rates, service: Service, consignment: Consignment): ShippingOption[] {
    const { from, to, parcel, currency } = consignment;
    const covers = (zone: string, country: string) =>
        zone === SAME_COUNTRY ? from === to : zone === ANYWHERE || rateCards.zones[zone]?.includes(country);
    const lane = service.lanes.find((route) => covers(route.from, from) && covers(route.to, to));
    const grams = chargeableGrams(consignment, service);
    const cents = lane?.prices_cents[service.weight_steps_g.findIndex((limit) => grams <= limit)];
    const fits = Math.max(parcel.length_mm, parcel.width_mm, parcel.height_mm) <= service.max_side_mm;
    if (!lane || cents === undefined || !fits || lane.transit_days > MAX_TRANSIT_DAYS) return [];
    const shipping_cents = convertCents(cents, service.currency, currency, exchangeRates);
    return [{ carrier: service.carrier, transit_days: lane.transit_days, shipping_cents }];
}

/** The services that can carry this soon enough for the escrow period, cheapest first. */
export const shippingOptions = (rates: Rates, consignment: Consignment): ShippingOption[] =>
    rates.rateCards.services
        .flatMap((service) => price(rates, service, consignment))
        .sort((a, b) => a.shipping_cents - b.shipping_cents || a.transit_days - b.transit_days);
