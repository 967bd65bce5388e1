import {
    CATEGORY_LABELS,
    CONDITION_LABELS,
    formatMoney,
    formatWeight,
    lengthToText,
    type ListingContent,
    type ListingField
} from '@vintage-parts/contract';
import { formatFitment } from './text';

function wordsFor(content: ListingContent, field: ListingField): string | number | null {
    switch (field) {
        case 'category':
            return content.category && CATEGORY_LABELS[content.category];
        case 'condition':
            return content.condition && CONDITION_LABELS[content.condition];
        case 'price_cents':
            return content.price_cents && content.currency && formatMoney(content.price_cents, content.currency);
        case 'also_fits':
            return content.also_fits.map(formatFitment).join('\n');
        case 'photo_paths':
            return content.photo_paths.length;
        case 'weight_g':
            return content.weight_g && formatWeight(content.weight_g);
        case 'length_mm':
        case 'width_mm':
        case 'height_mm':
            return content[field] && `${lengthToText(content[field])} cm`;
        default:
            return content[field];
    }
}

/** One field of a listing as people read it. */
export const describeField = (content: ListingContent, field: ListingField) =>
    String(wordsFor(content, field) ?? '') || 'None';
