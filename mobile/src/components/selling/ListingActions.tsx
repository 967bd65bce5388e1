import { useNavigation } from '@react-navigation/native';
import { APPROVED_STATUSES, contentOf, listingAllows, listingErrors, type Listing } from '@vintage-parts/contract';
import { useState } from 'react';
import { useToast } from '../../contexts/feedback';
import { useUser } from '../../contexts/SessionContext';
import { useCommand } from '../../hooks/useCommand';
import { useForm } from '../../hooks/useForm';
import { useMarketplace } from '../../hooks/useMarketplace';
import { useOnline } from '../../hooks/useOnline';
import { discardListingDraft } from '../../services/drafts';
import { ownListings } from '../../services/selling';
import { readWhole, thisYear } from '../../utils/listingForm';
import { Button, Column, ErrorNotice, Notice, Row, Sheet, Spinner, Text, TextField } from '../kit';
import { titleOf } from './ListingCard';

interface Props {
    listing: Listing;
    onClose(): void;
}

/** Everything that a seller can do with one listing. Its questions replace the menu, since iOS shows one modal. */
export function ListingActions(props: Props) {
    const [asking, setAsking] = useState<'restock' | 'delete'>();
    const back = <Button label="Back" variant="plain" onPress={() => setAsking(undefined)} />;
    return (
        <Sheet title="Your listing" onClose={props.onClose}>
            <Text variant="strong" color="muted" numberOfLines={2}>
                {titleOf(props.listing)}
            </Text>
            {!asking && <Menu {...props} onAsk={setAsking} />}
            {asking === 'restock' && <Restock {...props} />}
            {asking === 'delete' && <Delete {...props} />}
            {asking && back}
        </Sheet>
    );
}

function Menu({ listing, onClose, onAsk }: Props & { onAsk(question: 'restock' | 'delete'): void }) {
    const { id, status } = listing;
    const navigation = useNavigation();
    const toast = useToast();
    const online = useOnline();
    const canSell = useUser().is_seller && online;
    const open = (screen: 'ListingEditor' | 'ListingDetail', listingId = id) => {
        onClose();
        navigation.navigate(screen, { listingId });
    };

    const command = useCommand(async (action: 'pause' | 'resume' | 'duplicate') => {
        if (action === 'duplicate') {
            const copy = await ownListings.create({ ...contentOf(listing), quantity: 1 });
            toast('Copied to a new draft');
            return open('ListingEditor', copy.id);
        }
        await ownListings.step(id, action);
        toast(action === 'pause' ? 'Paused' : 'Back on sale');
        onClose();
    });

    if (command.busy) return <Spinner label="Working" />;
    return (
        <Column gap="sm">
            <ErrorNotice error={command.error} />
            {!online && <Notice tone="warning" message="Listings cannot be changed while you are offline." />}
            <Row icon="create-outline" title="Edit" onPress={() => open('ListingEditor')} />
            {APPROVED_STATUSES.includes(status) && (
                <Row icon="eye-outline" title="View as a buyer" onPress={() => open('ListingDetail')} />
            )}
            {canSell && listingAllows(status, 'pause') && (
                <Row
                    icon="pause-circle-outline"
                    title="Pause"
                    detail="Hide it from search for now"
                    onPress={() => command.run('pause')}
                />
            )}
            {canSell && listingAllows(status, 'resume') && (
                <Row
                    icon="play-circle-outline"
                    title="Resume"
                    detail="Put it back on sale"
                    onPress={() => command.run('resume')}
                />
            )}
            {canSell && listingAllows(status, 'restock') && (
                <Row
                    icon="layers-outline"
                    title="Restock"
                    detail="Add stock and put it back on sale"
                    onPress={() => onAsk('restock')}
                />
            )}
            {canSell && (
                <Row
                    icon="copy-outline"
                    title="Duplicate"
                    detail="Start a new draft from this one"
                    onPress={() => command.run('duplicate')}
                />
            )}
            {online && <Row icon="trash-outline" color="danger" title="Delete" onPress={() => onAsk('delete')} />}
        </Column>
    );
}

function Restock({ listing, onClose }: Props) {
    const toast = useToast();
    const { currencies } = useMarketplace();
    const form = useForm({
        initial: { quantity: '1' },
        validate: ({ quantity }) =>
            listingErrors({ ...listing, quantity: readWhole(quantity) }, { currentYear: thisYear(), currencies }),
        async onSubmit({ quantity }) {
            await ownListings.edit(listing.id, { quantity: readWhole(quantity) });
            toast('Restocked');
            onClose();
        }
    });
    return (
        <>
            <TextField
                label="Quantity"
                kind="whole"
                hint="It goes back on sale with no new review."
                {...form.field('quantity')}
            />
            {!form.errors.quantity && <ErrorNotice error={form.error} />}
            <Button label="Restock" needsServer busy={form.busy} onPress={form.submit} />
        </>
    );
}

function Delete({ listing, onClose }: Props) {
    const toast = useToast();
    const command = useCommand(async () => {
        await ownListings.remove(listing.id);
        discardListingDraft(listing.id);
        toast('Deleted');
        onClose();
    });
    return (
        <>
            <Text color="muted">Delete this listing for good? Orders that are already paid are not affected.</Text>
            <ErrorNotice error={command.error} />
            <Button label="Delete listing" variant="danger" needsServer busy={command.busy} onPress={command.run} />
        </>
    );
}
