import { approximateMoney, formatMoney } from '@vintage-parts/contract';
import type { Checkout } from '../../hooks/useCheckout';
import { useMarketplace } from '../../hooks/useMarketplace';
import { useOnline } from '../../hooks/useOnline';
import { ErrorNotice, PriceBar } from '../kit';

export function PayBar({ checkout: { address, quote, updating, place } }: { checkout: Checkout }) {
    const { rates, ownCurrency } = useMarketplace();
    const online = useOnline();
    const pay = () => quote && place.run(quote);
    const about = quote && approximateMoney(quote.total_cents, quote.currency, ownCurrency, rates);
    return (
        <>
            <ErrorNotice error={place.error} onRetry={pay} />
            <PriceBar
                amount={quote && formatMoney(quote.total_cents, quote.currency)}
                note={about ?? 'with shipping and fee'}
                obstacle={
                    online
                        ? address === null && 'Save an address to see the total.'
                        : 'You cannot pay while you are offline.'
                }
                action={{
                    label: 'Pay',
                    icon: 'lock-closed',
                    busy: updating || place.busy,
                    disabled: !quote,
                    onPress: pay
                }}
            />
        </>
    );
}
