import { countryName, type SellerHistory } from '@vintage-parts/contract';
import { Fragment, useState } from 'react';
import { REVOKING_REASONS } from '../../constants/verdicts';
import { useToast } from '../../contexts/feedback';
import { review } from '../../services/review';
import { formatDate } from '../../utils/dates';
import { formatRating, joined } from '../../utils/text';
import { Button, Card, Divider, Fact, Row, Section } from '../kit';
import { DecisionEntry } from './DecisionEntry';
import { useReasonForm } from './ReasonField';
import { ReasonSheet } from './ReasonSheet';

interface Props {
    seller: SellerHistory;
    title?: string;
    onRevoked(): Promise<void>;
}

/** The history of the person behind a case, and the way to revoke them. */
export function SellerRecord({ seller, title = 'Seller', onRevoked }: Props) {
    const toast = useToast();
    const [revoking, setRevoking] = useState(false);
    const form = useReasonForm(async (reason) => {
        await review.revoke(seller.id, reason);
        toast('Seller revoked');
        setRevoking(false);
        await onRevoked();
    });

    const hasSold = seller.vetted || seller.approved_listings + seller.rejected_listings > 0;

    return (
        <Section title={title}>
            <Card>
                <Row
                    icon="storefront-outline"
                    title={seller.name}
                    detail={joined([seller.country && countryName(seller.country), seller.email], '\n')}
                />
                <Fact label="Member since" value={formatDate(seller.member_since)} />
                {hasSold && (
                    <>
                        <Fact label="Rating" value={formatRating(seller)} />
                        <Fact label="Listings approved" value={String(seller.approved_listings)} />
                        <Fact label="Listings rejected" value={String(seller.rejected_listings)} />
                        <Fact label="Disputes lost" value={String(seller.disputes_lost)} />
                    </>
                )}
                {seller.recent_decisions.map((decision) => (
                    <Fragment key={decision.id}>
                        <Divider />
                        <DecisionEntry decision={decision} />
                    </Fragment>
                ))}
            </Card>
            {seller.vetted && (
                <Button
                    label="Revoke this seller"
                    variant="plain"
                    icon="ban-outline"
                    needsServer
                    onPress={() => setRevoking(true)}
                />
            )}
            {revoking && (
                <ReasonSheet
                    title={`Revoke ${seller.name}?`}
                    consequence="All their listings leave sale. Orders that have not shipped are cancelled and refunded, and shipped ones run on. This cannot be undone, but they can apply again."
                    common={REVOKING_REASONS}
                    hint="The seller reads this."
                    form={form}
                    action={{ label: 'Revoke seller', variant: 'danger', onPress: form.submit }}
                    onClose={() => setRevoking(false)}
                />
            )}
        </Section>
    );
}
