import { fieldErrors, type Address } from '@vintage-parts/contract';
import { useState } from 'react';
import { AddressPicker } from '../../components/addresses/AddressPicker';
import { ChipChoice, Field, Screen, SubmitBar, Text } from '../../components/kit';
import { OrderTask, type TaskProps } from '../../components/orders/OrderTask';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';
import { shipping } from '../../services/orders';
import { formatDay } from '../../utils/dates';
import { bookableDays } from '../../utils/orderGuidance';

export function BookPickupScreen({ route }: ScreenProps<'BookPickup'>) {
    return <OrderTask orderId={route.params.orderId} step="book_pickup" form={PickupForm} />;
}

function PickupForm({ order, onDone }: TaskProps) {
    const [address, setAddress] = useState<Address | null>();
    const form = useForm({
        initial: { date: '', address_id: '' },
        validate: ({ date, address_id }) =>
            fieldErrors({ date: !date && 'Choose a day.', address_id: !address_id && 'Save the address first.' }),
        onSubmit: (values) => shipping.bookPickup(order.id, values).then(onDone)
    });
    const days = bookableDays(order).map((value) => ({ value, label: formatDay(value) }));

    function chooseAddress(chosen: Address | null) {
        setAddress(chosen);
        form.set({ address_id: chosen?.id ?? '' });
    }

    return (
        <Screen footer={<SubmitBar label="Book pickup" form={form} />}>
            <Text color="muted">{`${order.carrier} collects the box that passed the check. The buyer has paid for the shipping.`}</Text>
            <ChipChoice label="Day" options={days} {...form.field('date')} />
            <Field label="Collect from" error={form.errors.address_id}>
                <AddressPicker label="Collect from" value={address} onChange={chooseAddress} />
            </Field>
        </Screen>
    );
}
