import { FEE_PERCENT, formatMoney, type Amounts } from '@vintage-parts/contract';
import { Column, Divider, Fact } from '../kit';

/** What the buyer pays, line by line. */
export function AmountsBreakdown({ amounts }: { amounts: Amounts }) {
    const { qty, item_cents, shipping_cents, fee_cents, total_cents, currency } = amounts;
    const money = (cents: number) => formatMoney(cents, currency);
    return (
        <Column gap="sm">
            <Fact label={qty > 1 ? `Parts (${qty} × ${money(item_cents)})` : 'Part'} value={money(item_cents * qty)} />
            <Fact label="Shipping" value={money(shipping_cents)} />
            <Fact label={`Escrow fee (${FEE_PERCENT}%)`} value={money(fee_cents)} />
            <Divider />
            <Fact strong label="Total" value={money(total_cents)} />
        </Column>
    );
}
