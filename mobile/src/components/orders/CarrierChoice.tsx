import { formatMoney } from '@vintage-parts/contract';
import type { Checkout } from '../../hooks/useCheckout';
import { counted } from '../../utils/text';
import { Card, Column, ErrorNotice, Notice, RadioRow, Skeleton } from '../kit';

/** The quotes for the chosen address, cheapest first, or why there are none. */
export function CarrierChoice({ checkout: { qty, quotes, offers, quote, setCarrier } }: { checkout: Checkout }) {
    const { error } = quotes;
    if (error?.code === 'no_shipping') {
        const advice = qty > 1 ? 'Try a smaller quantity or another address.' : 'Try an address in another country.';
        return <Notice tone="warning" title="No shipping to this address" message={`${error.message} ${advice}`} />;
    }
    if (!offers) return error ? <ErrorNotice error={error} onRetry={quotes.refresh} /> : <Skeleton cards={1} />;
    return (
        <Card>
            <Column role="radiogroup" aria-label="Carrier" gap="sm">
                {offers.map((offer) => (
                    <RadioRow
                        key={offer.carrier}
                        label={offer.carrier}
                        detail={`About ${counted(offer.transit_days, 'day')} in transit`}
                        end={formatMoney(offer.shipping_cents, offer.currency)}
                        checked={offer === quote}
                        onPress={() => setCarrier(offer.carrier)}
                    />
                ))}
            </Column>
        </Card>
    );
}
