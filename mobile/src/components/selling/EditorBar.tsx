import { editEffect, listingAllows, type EditEffect } from '@vintage-parts/contract';
import { useState } from 'react';
import { useUser } from '../../contexts/SessionContext';
import type { ListingEditor, SaveIntent } from '../../hooks/useListingEditor';
import { useOnline } from '../../hooks/useOnline';
import { Button, ErrorNotice, Inline, Text } from '../kit';

const EFFECTS: Record<EditEffect, string | null> = {
    new_review: 'Saving sends this listing back to review.',
    second_look: 'Saving keeps its status. A reviewer will read the new text.',
    none: null
};

export function EditorBar({ editor: { form, status, changed, dirty } }: { editor: ListingEditor }) {
    const { is_seller } = useUser();
    const [intent, setIntent] = useState<SaveIntent>('save');
    const online = useOnline();
    const note = online
        ? EFFECTS[editEffect(status, changed)]
        : 'You cannot save or submit while offline. What you type stays on this device.';
    const action = (own: SaveIntent) => ({
        // The note above gives the reason once, for both buttons.
        disabled: !is_seller || !online || (form.busy && intent !== own),
        busy: form.busy && intent === own,
        onPress() {
            setIntent(own);
            form.submit(own);
        }
    });
    const save = action('save');
    return (
        <>
            <ErrorNotice error={form.error} onRetry={() => form.submit(intent)} />
            {note && (
                <Text variant="label" color="warning" center>
                    {note}
                </Text>
            )}
            {listingAllows(status, 'submit') ? (
                <Inline>
                    <Button grow label={status === 'draft' ? 'Save draft' : 'Save'} variant="secondary" {...save} />
                    <Button grow label="Submit" {...action('submit')} />
                </Inline>
            ) : (
                <Button label="Save changes" {...save} disabled={save.disabled || !dirty} />
            )}
        </>
    );
}
