// A table, because the phone's JavaScript engine has no Intl.DisplayNames.
import names from './country-names.json';

/** English names by ISO 3166-1 code, in alphabetical order of name. */
export const COUNTRY_NAMES: Readonly<Record<string, string>> = names;

export const isCountry = (code: string): boolean => /^[A-Z]{2}$/.test(code) && code in COUNTRY_NAMES;

export const countryName = (code: string): string => COUNTRY_NAMES[code] ?? code;

const WITHOUT_POSTCODES = new Set(
    `AE AG AO AW BF BI BJ BO BQ BS BW BZ CD CF CG CI CK CM CW DJ DM ER FJ GA GD GH GM GQ GY HK IE JM KI KM KN KP
    LY ML MO MR MW NR NU PA QA RW SB SC SL SR SS ST SX SY TD TG TK TL TO TT TV UG VU YE ZW`.split(/\s+/)
);

const REGION_LABELS: Readonly<Record<string, string>> = { US: 'State', CA: 'Province', AU: 'State or territory' };

/** What an address in this country needs, and what its people call those fields. */
export function addressFormat(country: string) {
    return {
        needsPostcode: !WITHOUT_POSTCODES.has(country),
        needsRegion: country in REGION_LABELS,
        postcodeLabel: country === 'US' ? 'ZIP code' : 'Postcode',
        regionLabel: REGION_LABELS[country] ?? 'Region'
    };
}

const COUNTRIES_BY_CURRENCY = {
    EUR: 'AD AT AX BE BG CY DE EE ES FI FR GF GP GR HR IE IT LT LU LV MC ME MQ MT NL PT RE SI SK SM VA XK YT',
    GBP: 'GB GG IM JE',
    CHF: 'CH LI',
    DKK: 'DK FO GL',
    USD: 'US',
    JPY: 'JP',
    AUD: 'AU',
    CAD: 'CA',
    NZD: 'NZ',
    SEK: 'SE',
    NOK: 'NO',
    PLN: 'PL',
    CZK: 'CZ',
    HUF: 'HU',
    INR: 'IN',
    BRL: 'BR',
    MXN: 'MX',
    ZAR: 'ZA',
    SGD: 'SG',
    HKD: 'HK',
    KRW: 'KR',
    THB: 'TH',
    AED: 'AE'
};

/** The currency that someone in this country thinks in, or US dollars where theirs is not on offer. */
export function homeCurrency(country: string, offered: readonly string[]): string {
    const own = Object.entries(COUNTRIES_BY_CURRENCY).find(([, countries]) => countries.includes(country))?.[0];
    return own && offered.includes(own) ? own : 'USD';
}
