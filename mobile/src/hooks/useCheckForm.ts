import { checkErrors, type CheckInput, type Order, type PackingGuide, type Parcel } from '@vintage-parts/contract';
import { checkDraftNames, discardCheckDraft } from '../services/drafts';
import { shipping } from '../services/orders';
import { parcelToText, readParcel, type ParcelText } from '../utils/parcelForm';
import { useCheckPhotos } from './useCheckPhotos';
import { useForm } from './useForm';
import { useStored } from './useStored';

/** `photo_paths` only tells the form that its field has been edited. The photos keep themselves. */
type Answers = ParcelText & Pick<CheckInput, 'checklist'> & { photo_paths?: undefined };

const UNMEASURED = { weight_g: null, length_mm: null, width_mm: null, height_mm: null };

/** The pre-shipment check, which the device keeps as it is filled in until the server has accepted it. */
export function useCheckForm(order: Order, guide: PackingGuide, onSubmitted: (order: Order) => void) {
    const [draft, keepDraft] = useStored<Answers>(checkDraftNames(order.id).answers);
    const photos = useCheckPhotos(order, guide);
    const inputOf = (answers: Answers, photo_paths: string[]): CheckInput => ({
        // Validation refuses a missing measure before anything is sent.
        ...(readParcel(answers).parcel as Parcel),
        checklist: answers.checklist,
        photo_paths
    });

    const form = useForm({
        initial: draft ?? { ...parcelToText(order.check ?? UNMEASURED), checklist: {} },
        validate: (answers) => ({
            ...checkErrors(
                inputOf(
                    answers,
                    photos.slots.map(({ uri }) => uri ?? '')
                ),
                guide
            ),
            ...readParcel(answers).unreadable
        }),
        async onSubmit(answers) {
            onSubmitted(await shipping.submitCheck(order.id, inputOf(answers, await photos.sendAll())));
            discardCheckDraft(order.id);
        }
    });

    return {
        ...form,
        slots: photos.slots,
        set(patch: Partial<Answers>) {
            form.set(patch);
            keepDraft({ ...form.values, ...patch });
        },
        takePhoto(key: string, uri: string) {
            form.set({ photo_paths: undefined });
            photos.take(key, uri);
        }
    };
}
