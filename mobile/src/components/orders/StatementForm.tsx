import {
    codesOf,
    DISPUTE_REASON_LABELS,
    fieldErrors,
    LIMITS,
    statementErrors,
    type DisputeReason
} from '@vintage-parts/contract';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useUploads } from '../../hooks/useUploads';
import { useUploadsField } from '../../hooks/useUploadsField';
import { orders } from '../../services/orders';
import { formatDateTime } from '../../utils/dates';
import { Card, Column, Field, Notice, RadioRow, Screen, SubmitBar, Text, TextField } from '../kit';
import { UploadGrid } from '../uploads/UploadGrid';
import type { TaskProps } from './OrderTask';

const REASONS: Record<DisputeReason, { detail: string; photos: string }> = {
    not_received: { detail: 'The parcel has not reached you', photos: 'Any notice from the carrier helps.' },
    not_as_described: {
        detail: 'Wrong part, or worse than listed',
        photos: 'Show the part number, and what differs from the listing.'
    },
    damaged: { detail: 'It was harmed on the way', photos: 'Show the damage, the box and the padding.' }
};

/** One side's account of a dispute. The first one opens it, and so names a reason too. */
export function StatementForm({ order, onDone }: TaskProps) {
    const opening = !order.dispute;
    const photos = useUploads('dispute', LIMITS.statementPhotos);
    const form = useForm({
        initial: { reason: null as DisputeReason | null, details: '', photo_paths: photos.paths },
        validate: ({ reason, ...statement }) => ({
            ...statementErrors(statement),
            ...fieldErrors({ reason: opening && !reason && 'Choose what went wrong.', photo_paths: photos.fault })
        }),
        async onSubmit({ reason, ...statement }) {
            const reply = await (reason
                ? orders.openDispute(order.id, { ...statement, reason })
                : orders.addStatement(order.id, statement));
            allowLeaving();
            onDone(reply);
        }
    });
    useUploadsField(photos, (photo_paths) => form.set({ photo_paths }));
    const allowLeaving = useLeaveGuard(form.values.details !== '' || photos.items.length > 0);
    const { reason } = form.values;

    return (
        <Screen footer={<SubmitBar label={opening ? 'Submit dispute' : 'Submit statement'} form={form} />}>
            {opening && order.escrow_deadline && (
                <Notice
                    tone="success"
                    icon="shield-checkmark"
                    title="The money stays in escrow"
                    message={`A reviewer reads both sides, then refunds you or pays the seller by ${formatDateTime(order.escrow_deadline)}.`}
                />
            )}
            {opening && (
                <Field label="What went wrong?" error={form.errors.reason}>
                    <Card>
                        <Column role="radiogroup" aria-label="What went wrong?" gap="sm">
                            {codesOf(DISPUTE_REASON_LABELS).map((code) => (
                                <RadioRow
                                    key={code}
                                    label={DISPUTE_REASON_LABELS[code]}
                                    detail={REASONS[code].detail}
                                    checked={code === reason}
                                    onPress={() => form.set({ reason: code })}
                                />
                            ))}
                        </Column>
                    </Card>
                </Field>
            )}
            <TextField label="What happened" multiline {...form.field('details')} />
            <UploadGrid
                label="Photos"
                optional
                uploads={photos}
                hint={reason && REASONS[reason].photos}
                error={form.errors.photo_paths}
            />
            <Text variant="small" color="muted">
                {`The ${order.role === 'buyer' ? 'seller' : 'buyer'} and the reviewer see what you submit. It cannot be edited afterwards.`}
            </Text>
        </Screen>
    );
}
