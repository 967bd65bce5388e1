import { useConfirm, useToast, type Question } from '../../contexts/feedback';
import { useSession } from '../../contexts/SessionContext';
import { useCommand } from '../../hooks/useCommand';
import { account } from '../../services/accounts';
import { hasDrafts } from '../../services/drafts';
import { Button, ErrorNotice } from '../kit';

const LOSE_DRAFTS: Question = {
    title: 'Sign out and lose your unsaved work?',
    message: 'This device holds a listing or a pre-shipment check that you have not saved. Signing out removes it.',
    confirmLabel: 'Discard and sign out',
    cancelLabel: 'Stay signed in',
    destructive: true
};

const DELETE: Question = {
    title: 'Delete your account?',
    message:
        'Your listings, addresses and documents are removed for good. Past orders stay, without your name. This cannot be undone.',
    confirmLabel: 'Delete my account',
    destructive: true
};

/** Sign out, and Delete account. */
export function LeavingButtons() {
    const { signOut } = useSession();
    const confirm = useConfirm();
    const toast = useToast();
    const leaving = useCommand(async () => {
        if (!hasDrafts() || (await confirm(LOSE_DRAFTS))) await signOut();
    });
    const deletion = useCommand(async () => {
        if (!(await confirm(DELETE))) return;
        await account.remove();
        await signOut();
        toast('Your account has been deleted');
    });
    return (
        <>
            <Button label="Sign out" variant="secondary" onPress={leaving.run} />
            <ErrorNotice error={deletion.error} onRetry={deletion.run} />
            <Button label="Delete account" variant="danger" needsServer busy={deletion.busy} onPress={deletion.run} />
        </>
    );
}
