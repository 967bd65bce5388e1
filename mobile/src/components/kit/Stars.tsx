import { SIZE } from '../../constants/theme';
import { Inline } from './Layout';
import { Icon } from './Text';

/** A rating out of five, to the nearest half star. */
export function Stars({ value, size = SIZE.iconSmall }: { value: number; size?: number }) {
    const shape = (star: number) =>
        value >= star - 0.25 ? 'star' : value >= star - 0.75 ? 'star-half' : 'star-outline';
    return (
        <Inline gap="none" accessible role="img" aria-label={`${Number(value.toFixed(1))} out of 5 stars`}>
            {[1, 2, 3, 4, 5].map((star) => (
                <Icon key={star} name={shape(star)} color="brass" size={size} />
            ))}
        </Inline>
    );
}
