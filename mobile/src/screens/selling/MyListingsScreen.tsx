import { useFocusEffect } from '@react-navigation/native';
import { LISTING_STATUS_LABELS, type Listing, type ListingStatus } from '@vintage-parts/contract';
import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Card, Chip, List, Row, Screen, type EmptyStateProps } from '../../components/kit';
import { ListingActions } from '../../components/selling/ListingActions';
import { ListingCard } from '../../components/selling/ListingCard';
import { ApplyPrompt, SellerNotice } from '../../components/selling/SellerGate';
import { SPACE } from '../../constants/theme';
import { useSession, useUser } from '../../contexts/SessionContext';
import { useOwnListings } from '../../hooks/useOwnListings';
import { useUnsavedListing } from '../../hooks/useUnsavedListing';
import type { TabProps } from '../../navigation/types';
import { optionsOf } from '../../utils/text';

const FILTERS = [{ value: undefined, label: 'All' }, ...optionsOf(LISTING_STATUS_LABELS)];

export function MyListingsScreen({ navigation }: TabProps<'MyListings'>) {
    const { seller_status } = useUser();
    const { refresh } = useSession();
    const [status, setStatus] = useState<ListingStatus>();
    const [prompting, setPrompting] = useState(false);
    const [chosen, setChosen] = useState<Listing>();
    const list = useOwnListings(status);
    const [unfinished] = useUnsavedListing();
    useFocusEffect(useCallback(() => void refresh(), [refresh]));

    const approved = seller_status === 'approved';
    const newListing = () => (approved ? navigation.navigate('ListingEditor') : setPrompting(true));
    const empty: EmptyStateProps = status
        ? {
              icon: 'funnel-outline',
              title: `Nothing under “${LISTING_STATUS_LABELS[status]}”`,
              action: { label: 'Show all listings', variant: 'secondary', onPress: () => setStatus(undefined) }
          }
        : {
              icon: 'pricetags-outline',
              title: 'No listings yet',
              message: 'That part on your shelf may be the one a restorer has been hunting for. Start with New listing.'
          };

    return (
        <Screen scroll={false} footer={<Button label="New listing" icon="add" onPress={newListing} />}>
            {(status || list.items?.length !== 0) && (
                <ScrollView
                    horizontal
                    role="radiogroup"
                    aria-label="Status"
                    showsHorizontalScrollIndicator={false}
                    style={styles.filters}
                    contentContainerStyle={styles.chips}
                >
                    {FILTERS.map(({ value, label }) => (
                        <Chip
                            key={label}
                            role="radio"
                            label={label}
                            selected={value === status}
                            onPress={() => setStatus(value)}
                        />
                    ))}
                </ScrollView>
            )}
            <List
                list={list}
                subject={status}
                empty={empty}
                header={
                    <>
                        {!approved && seller_status !== 'none' && <SellerNotice status={seller_status} />}
                        {approved && unfinished && (
                            <Card tone="warning">
                                <Row
                                    icon="create-outline"
                                    title="Continue your unsaved listing"
                                    detail={unfinished.text.title}
                                    onPress={newListing}
                                />
                            </Card>
                        )}
                    </>
                }
                renderItem={(listing) => (
                    <ListingCard
                        listing={listing}
                        onOpen={() => navigation.navigate('ListingEditor', { listingId: listing.id })}
                        onMore={() => setChosen(listing)}
                    />
                )}
            />
            {prompting && !approved && <ApplyPrompt status={seller_status} onClose={() => setPrompting(false)} />}
            {chosen && <ListingActions listing={chosen} onClose={() => setChosen(undefined)} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    filters: { flexGrow: 0, flexShrink: 0 },
    chips: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingTop: SPACE.sm }
});
