import { useIsFocused, useNavigation } from '@react-navigation/native';
import { ORDER_HOURS, type ListingDetail } from '@vintage-parts/contract';
import { useSyncExternalStore } from 'react';
import { AddressPicker } from '../../components/addresses/AddressPicker';
import {
    Button,
    Card,
    Divider,
    EmptyState,
    LoadedScreen,
    Notice,
    Screen,
    Section,
    Stepper,
    Text,
    type EmptyStateProps
} from '../../components/kit';
import { AmountsBreakdown } from '../../components/orders/AmountsBreakdown';
import { CarrierChoice } from '../../components/orders/CarrierChoice';
import { PartSummary } from '../../components/orders/PartSummary';
import { PayBar } from '../../components/orders/PayBar';
import { useUser } from '../../contexts/SessionContext';
import { useCheckout } from '../../hooks/useCheckout';
import { useResource } from '../../hooks/useResource';
import type { ScreenProps } from '../../navigation/types';
import { catalogue } from '../../services/catalogue';
import { openPayment } from '../../services/openPayment';

export function CheckoutScreen({ navigation, route }: ScreenProps<'Checkout'>) {
    const { listingId } = route.params;
    const user = useUser();
    const resource = useResource(`listing ${listingId}`, () => catalogue.listing(listingId));
    const paying = useSyncExternalStore(openPayment.subscribe, openPayment.get);
    const action = { label: 'Back to search', onPress: () => navigation.popTo('Tabs', { screen: 'Search' }) };

    function obstacleTo(listing: ListingDetail): EmptyStateProps | undefined {
        const closed = { icon: 'pricetag-outline', tone: 'neutral', action } as const;
        if (listing.seller_id === user.id) return { ...closed, title: 'This is your own listing' };
        if (listing.status === 'sold_out')
            return { ...closed, title: 'Just sold out', message: 'You have not been charged.' };
        const gone = listing.status !== 'active' || resource.error?.code === 'not_found';
        return gone ? { ...closed, title: 'This part is no longer on sale' } : undefined;
    }

    return (
        <LoadedScreen resource={resource}>
            {(listing) => {
                const unfinished = paying?.listing_id === listing.id ? paying.id : undefined;
                // The buyer's own unfinished payment may be what sold it out.
                const obstacle = !unfinished && obstacleTo(listing);
                if (!obstacle)
                    return <CheckoutForm listing={listing} reloadListing={resource.reload} unfinished={unfinished} />;
                return (
                    <Screen>
                        <EmptyState {...obstacle} />
                    </Screen>
                );
            }}
        </LoadedScreen>
    );
}

interface FormProps {
    listing: ListingDetail;
    reloadListing(): Promise<void>;
    /** An order for this part that the buyer was already paying for. */
    unfinished?: string;
}

function CheckoutForm({ listing, reloadListing, unfinished }: FormProps) {
    const navigation = useNavigation();
    const openSheet = (orderId: string) => navigation.navigate('Payment', { orderId });
    const checkout = useCheckout({ listing, reloadListing, onPlaced: ({ id }) => openSheet(id) });
    const { qty, stock, quote } = checkout;

    // The order that was just placed is unfinished too, while the sheet slides over this screen.
    const returned = useIsFocused() && !checkout.place.busy;
    const footer =
        unfinished && returned ? (
            <>
                <Notice
                    tone="warning"
                    message="You were already paying for this part. See how that ended before you buy it again."
                />
                <Button label="Return to the payment" onPress={() => openSheet(unfinished)} />
            </>
        ) : (
            <PayBar checkout={checkout} />
        );

    return (
        <Screen footer={footer}>
            <Card gap="md">
                <PartSummary listing={listing} detail={`Sold by ${listing.seller.name}`} />
                {stock > 1 && (
                    <>
                        <Divider />
                        <Stepper label="Quantity" value={qty} max={stock} onChange={checkout.setQty} />
                    </>
                )}
            </Card>
            <Section title="Deliver to">
                <AddressPicker label="Delivery address" value={checkout.address} onChange={checkout.setAddress} />
            </Section>
            {checkout.address && (
                <Section title="Carrier">
                    <CarrierChoice checkout={checkout} />
                </Section>
            )}
            {quote && (
                <Section title="Summary">
                    <Card>
                        <AmountsBreakdown amounts={quote} />
                        {quote.cross_border && (
                            <Text variant="small" color="muted">
                                Import duty and taxes are not included. The carrier may ask you for them on delivery.
                            </Text>
                        )}
                    </Card>
                </Section>
            )}
            <Notice
                tone="success"
                icon="shield-checkmark"
                title="Protected by escrow"
                message={`Your money is held until delivery, for at most ${ORDER_HOURS.inEscrow / 24} days. If the part has not shipped within ${ORDER_HOURS.toShip / 24} days, you are refunded in full.`}
            />
        </Screen>
    );
}
