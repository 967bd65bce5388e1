import { shipBy, type PackingGuide } from '@vintage-parts/contract';
import { Card, CheckRow, Field, FormStep, LoadedScreen, Notice, Screen, SubmitBar } from '../../components/kit';
import { CheckPhotos } from '../../components/orders/CheckPhotos';
import { LabelButton } from '../../components/orders/DeliverySection';
import { RejectionNotice } from '../../components/orders/OrderNotices';
import { OrderTask, type TaskProps } from '../../components/orders/OrderTask';
import { PartSummary } from '../../components/orders/PartSummary';
import { ParcelFields } from '../../components/selling/ParcelFields';
import { useCheckForm } from '../../hooks/useCheckForm';
import { useResource } from '../../hooks/useResource';
import type { ScreenProps } from '../../navigation/types';
import { shipping } from '../../services/orders';
import { formatDateTime } from '../../utils/dates';
import { joined } from '../../utils/text';

export function ShipmentCheckScreen({ route }: ScreenProps<'ShipmentCheck'>) {
    return <OrderTask orderId={route.params.orderId} step="submit_check" form={GuidedCheck} />;
}

function GuidedCheck(props: TaskProps) {
    const { id } = props.order;
    const guide = useResource(`packing guide ${id}`, () => shipping.packingGuide(id));
    return <LoadedScreen resource={guide}>{(guide) => <CheckForm {...props} guide={guide} />}</LoadedScreen>;
}

function CheckForm({ order, guide, onDone }: TaskProps & { guide: PackingGuide }) {
    const form = useCheckForm(order, guide, onDone);
    const { checklist } = form.values;
    const due = shipBy(order);

    return (
        <Screen footer={<SubmitBar label="Submit check" form={form} />}>
            <Card>
                <PartSummary
                    listing={order.listing}
                    detail={joined([order.qty > 1 && `Pack ${order.qty}`, due && `Ship by ${formatDateTime(due)}`])}
                />
            </Card>
            <RejectionNotice order={order} />
            <FormStep
                number={1}
                title="Pack it this way"
                advice="Follow and tick each guideline. Photograph the part before it goes in."
            >
                <Field error={form.errors.checklist}>
                    {guide.checklist.map(({ key, label }) => (
                        <CheckRow
                            key={key}
                            label={label}
                            checked={Boolean(checklist[key])}
                            onPress={() => form.set({ checklist: { ...checklist, [key]: !checklist[key] } })}
                        />
                    ))}
                </Field>
                <LabelButton order={order} />
            </FormStep>
            <FormStep
                number={2}
                title="Take the photos"
                advice="The part from every side, then the open box, then the sealed one with its label."
            >
                <CheckPhotos slots={form.slots} error={form.errors.photo_paths} onTaken={form.takePhoto} />
            </FormStep>
            <FormStep number={3} title="Weigh and measure" advice="The sealed box, as the carrier will get it.">
                <ParcelFields form={form} />
            </FormStep>
            <Notice tone="neutral" message="Your progress is kept on this device, so you can leave and finish later." />
        </Screen>
    );
}
