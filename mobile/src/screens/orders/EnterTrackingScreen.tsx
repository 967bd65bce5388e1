import { fieldErrors, trackingNumberFault } from '@vintage-parts/contract';
import { Card, Row, Screen, SubmitBar, TextField } from '../../components/kit';
import { OrderTask, type TaskProps } from '../../components/orders/OrderTask';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { ScreenProps } from '../../navigation/types';
import { shipping } from '../../services/orders';

export function EnterTrackingScreen({ route }: ScreenProps<'EnterTracking'>) {
    return <OrderTask orderId={route.params.orderId} step="enter_tracking" form={TrackingForm} />;
}

function TrackingForm({ order: { id, carrier }, onDone }: TaskProps) {
    const form = useForm({
        initial: { tracking_number: '' },
        validate: ({ tracking_number }) => fieldErrors({ tracking_number: trackingNumberFault(tracking_number) }),
        async onSubmit(values) {
            const shipped = await shipping.enterTracking(id, { ...values, carrier });
            allowLeaving();
            onDone(shipped);
        }
    });
    const allowLeaving = useLeaveGuard(form.dirty);

    return (
        <Screen footer={<SubmitBar label="Mark as shipped" form={form} />}>
            <Card>
                <Row
                    icon="cube-outline"
                    title={carrier}
                    detail="The buyer paid for this carrier, so hand the box to them."
                />
            </Card>
            <TextField
                label="Tracking number"
                kind="code"
                hint="It is on the carrier’s receipt, and cannot be changed later."
                onSubmitEditing={() => form.submit()}
                {...form.field('tracking_number')}
            />
        </Screen>
    );
}
