import type { FieldErrors } from '../api/common';
import type { CheckInput, PackingGuide, RatingInput, StatementInput } from '../api/orders';
import type { Queue } from '../labels';
import { LIMITS } from '../limits';
import { cleanReference } from './accounts';
import { parcelErrors } from './listings';
import { fieldErrors, isWholeWithin, requiredText, tooLong, type Fault } from './rules';

export function checkErrors(input: CheckInput, guide: PackingGuide): FieldErrors {
    const photographed = input.photo_paths.length === guide.photos.length && input.photo_paths.every(Boolean);
    return {
        ...fieldErrors({
            checklist: !guide.checklist.every(({ key }) => input.checklist[key]) && 'Confirm every packing point.',
            photo_paths: !photographed && `Take all ${guide.photos.length} photos.`
        }),
        ...parcelErrors(input)
    };
}

export const statementErrors = (input: StatementInput): FieldErrors =>
    fieldErrors({
        details: requiredText(input.details, LIMITS.descriptionLength, 'Say what happened.'),
        photo_paths:
            input.photo_paths.length > LIMITS.statementPhotos && `Add at most ${LIMITS.statementPhotos} photos.`
    });

export const ratingErrors = (input: RatingInput): FieldErrors =>
    fieldErrors({
        stars: !isWholeWithin(input.stars, 1, 5) && 'Choose 1 to 5 stars.',
        comment: tooLong(input.comment, LIMITS.noteLength)
    });

export const trackingNumberFault = (typed: string): Fault =>
    !/^[A-Z\d]{8,40}$/.test(cleanReference(typed)) && 'Enter the 8 to 40 letters and digits on the receipt.';

export const needsReason = (queue: Queue, verdict: 'approve' | 'reject'): boolean =>
    verdict === 'reject' || queue === 'disputes';

export const reasonFault = (reason: string | null | undefined, needed: boolean): Fault =>
    needed ? requiredText(reason, LIMITS.noteLength, 'Give a reason.') : tooLong(reason, LIMITS.noteLength);
