import { useNavigation } from '@react-navigation/native';
import type { Listing, ListingStatus } from '@vintage-parts/contract';
import { EmptyState, LoadedScreen, Notice, Screen } from '../../components/kit';
import { EditorBar } from '../../components/selling/EditorBar';
import { EditorStatus } from '../../components/selling/EditorStatus';
import { ListingFields } from '../../components/selling/ListingFields';
import { SellerNotice } from '../../components/selling/SellerGate';
import { useConfirm, useToast } from '../../contexts/feedback';
import { useUser } from '../../contexts/SessionContext';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useListingEditor } from '../../hooks/useListingEditor';
import { useResource } from '../../hooks/useResource';
import type { ScreenProps } from '../../navigation/types';
import { catalogue } from '../../services/catalogue';

const SAVED: Partial<Record<ListingStatus, string>> = { draft: 'Draft saved', in_review: 'Sent for review' };

export function ListingEditorScreen({ route }: ScreenProps<'ListingEditor'>) {
    const listingId = route.params?.listingId;
    const { id: userId, seller_status } = useUser();
    if (listingId) return <ExistingListing key={listingId} id={listingId} userId={userId} />;
    if (seller_status === 'approved') return <Editor />;
    return (
        <Screen>
            <SellerNotice status={seller_status} />
        </Screen>
    );
}

function ExistingListing({ id, userId }: { id: string; userId: string }) {
    const resource = useResource(`listing ${id}`, () => catalogue.listing(id));
    return (
        <LoadedScreen resource={resource}>
            {(listing) =>
                listing.seller_id === userId ? (
                    <Editor listing={listing} />
                ) : (
                    <Screen>
                        <EmptyState icon="lock-closed-outline" title="Only its seller can edit this listing" />
                    </Screen>
                )
            }
        </LoadedScreen>
    );
}

function Editor({ listing }: { listing?: Listing }) {
    const navigation = useNavigation<ScreenProps<'ListingEditor'>['navigation']>();
    const toast = useToast();
    const confirm = useConfirm();
    const { seller_status } = useUser();
    const editor = useListingEditor(listing, (saved) => {
        toast(SAVED[saved.status] ?? 'Changes saved');
        // The seller may have gone elsewhere while a slow save was under way.
        if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'MyListings' });
    });
    // The device keeps everything else, but a photo that is still on its way would be lost.
    useLeaveGuard(editor.photos.items.some((photo) => !photo.stored && !photo.error));

    async function discard() {
        const question = { title: 'Discard your unsaved changes?', confirmLabel: 'Discard', destructive: true };
        if (await confirm(question)) editor.discard();
    }

    return (
        <Screen footer={<EditorBar editor={editor} />}>
            {seller_status !== 'approved' && <SellerNotice status={seller_status} />}
            {listing && <EditorStatus listing={listing} />}
            {editor.restored && (
                <Notice
                    tone="warning"
                    icon="time"
                    title="Unsaved changes"
                    message="This device kept what you entered last time."
                    action={{ label: 'Discard changes', variant: 'danger', onPress: discard }}
                />
            )}
            <ListingFields editor={editor} />
        </Screen>
    );
}
