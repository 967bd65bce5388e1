import { countryName, type SellerApplication } from '@vintage-parts/contract';
import { SIZE } from '../../constants/theme';
import { formatDate } from '../../utils/dates';
import { Card, Fact, Gallery, Section } from '../kit';

/** An application as it was sent, for its applicant and for a reviewer. */
export function ApplicationFacts({ application }: { application: SellerApplication }) {
    const documents = application.documents.map((file, index) => ({
        ...file,
        label: `Document ${index + 1}${file.thumbnail_url ? '' : ' (PDF)'}`
    }));
    return (
        <>
            <Card>
                <Fact label="Business" value={application.business_name} />
                <Fact label="Country" value={countryName(application.country)} />
                <Fact label="Specialities" value={application.specialities.join(', ')} />
                <Fact label="Applied" value={formatDate(application.created_at)} />
            </Card>
            <Section title="Documents">
                <Gallery files={documents} size={SIZE.tile} />
            </Section>
        </>
    );
}
