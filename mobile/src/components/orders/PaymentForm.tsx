import { formatMoney, type Order } from '@vintage-parts/contract';
import { useState } from 'react';
import type { Setback } from '../../hooks/usePayment';
import { useResource } from '../../hooks/useResource';
import { account } from '../../services/accounts';
import { formatAddress, formatPurchase } from '../../utils/text';
import { Button, Card, Column, Divider, Loaded, Notice, RadioRow, Screen, Section, Text } from '../kit';

interface Props {
    order: Order;
    setback?: Setback;
    busy: boolean;
    onPay(token: string): void;
}

export function PaymentForm({ order, setback, busy, onPay }: Props) {
    const marketplace = useResource('marketplace', account.marketplace);
    const [chosen, setChosen] = useState<string>();
    const methods = marketplace.data?.payment_methods ?? [];
    const method = methods.find(({ token }) => token === chosen) ?? methods[0];
    const total = formatMoney(order.total_cents, order.currency);

    const footer = (
        <>
            {setback && !busy && <Notice tone="danger" {...setback} />}
            <Button
                label={setback ? `Try again: pay ${total}` : `Pay ${total}`}
                icon="lock-closed"
                needsServer
                busy={busy}
                disabled={!method}
                onPress={() => method && onPay(method.token)}
            />
        </>
    );

    return (
        <Screen footer={footer}>
            <Card>
                <Column gap="none" align="center">
                    <Text variant="label" color="muted">
                        You pay into escrow
                    </Text>
                    <Text variant="display">{total}</Text>
                </Column>
                <Divider />
                <Text variant="label" center numberOfLines={2}>
                    {formatPurchase(order)}
                </Text>
                {order.address && (
                    <Text variant="small" color="muted" center>
                        {`${order.carrier} to ${formatAddress(order.address)}`}
                    </Text>
                )}
            </Card>
            {marketplace.data?.mode === 'sandbox' && (
                <Notice icon="flask" message="This is a sandbox, so no real money moves." />
            )}
            <Section title="Pay with">
                <Loaded resource={marketplace}>
                    {() => (
                        <Card>
                            <Column role="radiogroup" aria-label="Pay with" gap="sm">
                                {methods.map(({ token, label, description }) => (
                                    <RadioRow
                                        key={token}
                                        label={label}
                                        detail={description}
                                        checked={token === method?.token}
                                        disabled={busy}
                                        onPress={() => setChosen(token)}
                                    />
                                ))}
                            </Column>
                        </Card>
                    )}
                </Loaded>
            </Section>
        </Screen>
    );
}
