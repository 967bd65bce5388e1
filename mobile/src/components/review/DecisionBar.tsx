import { useNavigation } from '@react-navigation/native';
import { listingAllows, needsReason, type ReviewCase } from '@vintage-parts/contract';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { VERDICTS } from '../../constants/verdicts';
import { useCommand } from '../../hooks/useCommand';
import { useOnline } from '../../hooks/useOnline';
import type { OpenCase } from '../../hooks/useReviewCase';
import type { Verdict } from '../../services/review';
import { Button, ErrorNotice, Inline, Notice, Text } from '../kit';
import { consequenceOf } from './consequences';
import { useReasonForm } from './ReasonField';
import { ReasonSheet } from './ReasonSheet';

const LOOKS = {
    verdict: { reject: 'danger', approve: 'primary' },
    // Neither side of a dispute is the expected answer.
    dispute: { reject: 'secondary', approve: 'secondary' }
} as const;

/** With less room than this, the two stack rather than wrap their words. */
const DISPUTE_BUTTON_WIDTH = 166;

export function DecisionBar({ item, openCase }: { item: ReviewCase; openCase: OpenCase }) {
    const { state, ready, decide } = openCase;
    const online = useOnline();
    const [asking, setAsking] = useState<Verdict>();
    const [draftedFor, setDraftedFor] = useState<Verdict>();
    const direct = useCommand(decide);
    const form = useReasonForm((reason, verdict: Verdict) => decide(verdict, reason));
    useEffect(() => setAsking(undefined), [state]);

    if (state === 'changed') {
        const lookAgain = () => {
            direct.clearError();
            form.reset(form.values);
            openCase.acceptChange();
        };
        return (
            <>
                <Notice
                    tone="warning"
                    title="This case has changed"
                    message="It was edited after you opened it, and has been reloaded. Nothing has been decided."
                />
                <Button label="Look at it again" onPress={lookAgain} />
            </>
        );
    }
    if (state !== 'open') return <ClosedBar item={item} openCase={openCase} />;

    const words = VERDICTS[item.queue];
    const isDispute = item.queue === 'disputes';
    function choose(verdict: Verdict) {
        if (!needsReason(item.queue, verdict)) return direct.run(verdict);
        // A reason for one side must not be sent with the other.
        if (verdict !== draftedFor) form.reset({ reason: '' });
        setDraftedFor(verdict);
        setAsking(verdict);
    }

    return (
        <>
            <ErrorNotice error={direct.error} />
            {!online && (
                <Text variant="label" color="warning" center>
                    You cannot decide while you are offline.
                </Text>
            )}
            <Inline wrap>
                {(['reject', 'approve'] as const).map((verdict) => (
                    <View key={verdict} style={{ flexGrow: 1, flexBasis: isDispute ? DISPUTE_BUTTON_WIDTH : 0 }}>
                        <Button
                            label={words[verdict].button}
                            variant={LOOKS[isDispute ? 'dispute' : 'verdict'][verdict]}
                            busy={direct.busy && verdict === 'approve'}
                            disabled={!online || !ready || (direct.busy && verdict === 'reject')}
                            onPress={() => choose(verdict)}
                        />
                    </View>
                ))}
            </Inline>
            {asking && (
                <ReasonSheet
                    title={isDispute ? 'Why this decision?' : 'Why reject it?'}
                    consequence={consequenceOf(item, asking)}
                    common={words[asking].reasons ?? {}}
                    hint={isDispute ? 'The buyer and the seller both read this.' : 'The seller reads this.'}
                    form={form}
                    action={{ label: words[asking].button, onPress: () => form.submit(asking) }}
                    onClose={() => setAsking(undefined)}
                />
            )}
        </>
    );
}

function ClosedBar({ item, openCase: { state, skip, resource } }: { item: ReviewCase; openCase: OpenCase }) {
    const navigation = useNavigation();
    const onSale = item.queue === 'listings' && !resource.error && listingAllows(item.listing.status, 'reject');
    const overtaken = state === 'overtaken';
    return (
        <>
            <Notice
                tone={overtaken ? 'warning' : 'neutral'}
                message={
                    overtaken ? 'This case was decided or withdrawn while you had it open.' : 'This case is closed.'
                }
            />
            <ErrorNotice error={skip.error} />
            {overtaken && <Button label="Open the next case" needsServer busy={skip.busy} onPress={skip.run} />}
            {!overtaken && onSale && (
                <Button
                    label="Take down this listing"
                    variant="danger"
                    onPress={() => navigation.navigate('TakeDown', { listingId: item.id })}
                />
            )}
        </>
    );
}
