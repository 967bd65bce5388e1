import type { Order } from '@vintage-parts/contract';
import { useState } from 'react';
import { ownAmount } from '../../utils/orderMoney';
import { counted } from '../../utils/text';
import { Card, Divider, Fact, Row, Section, Sheet, Stars, Text } from '../kit';
import { AmountsBreakdown } from './AmountsBreakdown';
import { CheckEvidence } from './CheckEvidence';
import { ListingAsSold } from './ListingAsSold';

/** The amounts, the rating, and the evidence that a dispute would be judged on. */
export function OrderRecords({ order }: { order: Order }) {
    const { check, rating, role } = order;
    const [shown, setShown] = useState<'listing' | 'check'>();
    const close = () => setShown(undefined);
    return (
        <>
            <Section title="Amounts">
                <Card>
                    <AmountsBreakdown amounts={order} />
                    {role === 'seller' && order.escrow !== 'returned' && (
                        <Fact label="Your share" value={ownAmount(order)} />
                    )}
                </Card>
            </Section>
            {rating && (
                <Section title={role === 'buyer' ? 'Your rating' : 'The buyer’s rating'}>
                    <Card>
                        <Stars value={rating.stars} />
                        {rating.comment ? <Text selectable>{rating.comment}</Text> : null}
                    </Card>
                </Section>
            )}
            <Card>
                <Row icon="pricetag-outline" title="The listing as sold" onPress={() => setShown('listing')} />
                {check && (
                    <>
                        <Divider />
                        <Row
                            icon="camera-outline"
                            title="Pre-shipment check"
                            detail={counted(check.photos.length, 'photo')}
                            onPress={() => setShown('check')}
                        />
                    </>
                )}
            </Card>
            <Text variant="small" color="muted" center selectable>{`Order ${order.id}`}</Text>
            {shown === 'listing' && (
                <Sheet title="The listing as sold" onClose={close}>
                    <ListingAsSold listing={order.listing} />
                </Sheet>
            )}
            {shown === 'check' && check && (
                <Sheet title="Pre-shipment check" onClose={close}>
                    <CheckEvidence check={check} />
                </Sheet>
            )}
        </>
    );
}
