import {
    applicationErrors,
    cleanLine,
    fieldErrors,
    LIMITS,
    type ApplicationInput,
    type SellerApplication
} from '@vintage-parts/contract';
import { useUser } from '../../contexts/SessionContext';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useUploads } from '../../hooks/useUploads';
import { useUploadsField } from '../../hooks/useUploadsField';
import { applications } from '../../services/selling';
import { CountryPicker, FormStep, Notice, Screen, SubmitBar, TextField } from '../kit';
import { UploadGrid } from '../uploads/UploadGrid';

interface Props {
    /** A rejected application, whose answers the form starts from. */
    previous: SellerApplication | null;
    onSent(application: SellerApplication): void;
}

export function ApplicationForm({ previous, onSent }: Props) {
    const user = useUser();
    const documents = useUploads('document', LIMITS.documents, previous?.documents);
    const initial = {
        business_name: previous?.business_name ?? '',
        country: previous?.country ?? user.country ?? '',
        specialities: previous?.specialities.join(', ') ?? '',
        document_paths: previous?.document_paths ?? []
    };
    const inputOf = (values: typeof initial): ApplicationInput => ({
        ...values,
        specialities: [...new Set(values.specialities.split(/[,;\n、，]/).map(cleanLine))].filter(Boolean)
    });
    const form = useForm({
        initial,
        validate: (values) => ({
            ...applicationErrors(inputOf(values)),
            ...fieldErrors({ document_paths: documents.fault })
        }),
        onSubmit: (values) => applications.send(inputOf(values)).then(onSent)
    });
    useUploadsField(documents, (document_paths) => form.set({ document_paths }));
    useLeaveGuard(form.dirty || Boolean(documents.fault));

    return (
        <Screen footer={<SubmitBar label={previous ? 'Apply again' : 'Apply'} form={form} />}>
            {previous ? (
                <Notice tone="danger" title="Rejected" message={previous.reason ?? ''} />
            ) : (
                <Notice
                    icon="shield-checkmark"
                    title="A person checks every seller"
                    message="That is why buyers here trust a stranger abroad with their money. We will notify you of the decision."
                />
            )}
            <FormStep number={1} title="Your business" advice="Buyers see its name and country.">
                <TextField
                    label="Business name"
                    kind="name"
                    hint="Your own name, if you sell privately."
                    {...form.field('business_name')}
                />
                <CountryPicker label="Country" hint="Where your parcels ship from." {...form.field('country')} />
                <TextField
                    label="Specialities"
                    hint="Makes or kinds of part, with commas between: Norton, Amal carburettors."
                    {...form.field('specialities')}
                />
            </FormStep>
            <FormStep number={2} title="Who you are" advice="Only you and the reviewers can open these.">
                <UploadGrid
                    uploads={documents}
                    label="ID or company documents"
                    hint={`PDF, JPEG or PNG, up to ${LIMITS.fileBytes / 1024 ** 2} MB each.`}
                    error={form.errors.document_paths}
                />
            </FormStep>
        </Screen>
    );
}
