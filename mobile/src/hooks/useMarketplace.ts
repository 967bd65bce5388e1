import { homeCurrency, type MarketplaceInfo } from '@vintage-parts/contract';
import { useMemo } from 'react';
import { useUser } from '../contexts/SessionContext';
import { useStored } from './useStored';

/** The server's settings as last read. `info` is undefined only until the first reply after signing in. */
export function useMarketplace() {
    const [info] = useStored<MarketplaceInfo>('marketplace');
    const { country } = useUser();
    return useMemo(() => {
        const rates = info?.exchange_rates ?? { USD: 1 };
        const currencies = Object.keys(rates);
        return { info, rates, currencies, ownCurrency: homeCurrency(country ?? 'US', currencies) };
    }, [info, country]);
}
