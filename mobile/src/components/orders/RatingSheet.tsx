import { ratingErrors, type Order } from '@vintage-parts/contract';
import { SIZE, SPACE } from '../../constants/theme';
import { useToast } from '../../contexts/feedback';
import { useForm } from '../../hooks/useForm';
import { orders } from '../../services/orders';
import { counted } from '../../utils/text';
import { Field, Icon, Inline, Sheet, SubmitBar, TextField, Touch } from '../kit';

interface Props {
    order: Order;
    open: boolean;
    onRated(): Promise<void>;
    onClose(): void;
}

/** It stays mounted while closed, so that a stray tap beside the sheet loses no comment. */
export function RatingSheet({ order, open, onRated, onClose }: Props) {
    const toast = useToast();
    const form = useForm({
        initial: { stars: 0, comment: '' },
        validate: ratingErrors,
        async onSubmit(values) {
            await orders.rate(order.id, values);
            await onRated();
            onClose();
            toast('Thank you for your rating');
        }
    });
    if (!open) return null;
    const question = `How was ${order.seller_name}?`;
    return (
        <Sheet title="Rate the seller" onClose={onClose} footer={<SubmitBar label="Submit rating" form={form} />}>
            <Field label={question} error={form.errors.stars}>
                <Inline role="radiogroup" aria-label={question} gap="none">
                    {[1, 2, 3, 4, 5].map((stars) => (
                        <Touch
                            key={stars}
                            role="radio"
                            label={counted(stars, 'star')}
                            aria-checked={stars === form.values.stars}
                            onPress={() => form.set({ stars })}
                            style={{ padding: SPACE.xs }}
                        >
                            <Icon
                                name={stars <= form.values.stars ? 'star' : 'star-outline'}
                                color="brass"
                                size={SIZE.iconLarge}
                            />
                        </Touch>
                    ))}
                </Inline>
            </Field>
            <TextField label="Comment" optional multiline {...form.field('comment')} />
        </Sheet>
    );
}
