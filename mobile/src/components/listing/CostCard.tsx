import { countryName, FEE_PERCENT, formatMoney, orderAmounts, type ListingDetail } from '@vintage-parts/contract';
import { useUser } from '../../contexts/SessionContext';
import { counted } from '../../utils/text';
import { Card, Divider, Fact, Text } from '../kit';

/** What one unit would cost, delivered to the user's country. */
export function CostCard({ listing }: { listing: ListingDetail }) {
    const { country } = useUser();
    const { price_cents, currency, shipping_estimate: estimate, seller } = listing;
    if (price_cents === null || currency === null) return null;
    const amounts = orderAmounts(price_cents, 1, estimate?.shipping_cents ?? 0);
    const money = (cents: number) => formatMoney(cents, currency);
    const destination = estimate?.ship_to ?? country ?? '';
    const duty = destination === seller.country ? '' : ' Import duty and taxes are not included.';
    return (
        <Card>
            <Fact label="Part" value={money(price_cents)} />
            <Fact label={`Escrow fee (${FEE_PERCENT}%)`} value={money(amounts.fee_cents)} />
            <Fact
                label={`Shipping to ${countryName(destination)}`}
                value={estimate ? money(estimate.shipping_cents) : 'No service'}
            />
            <Divider />
            {estimate && <Fact strong label="Estimated total" value={money(amounts.total_cents)} />}
            <Text variant="small" color="muted">
                {estimate
                    ? `${estimate.carrier}, about ${counted(estimate.transit_days, 'day')} in transit.${duty}`
                    : 'No forwarder carries this part to your country. You can try an address elsewhere at checkout.'}
            </Text>
        </Card>
    );
}
