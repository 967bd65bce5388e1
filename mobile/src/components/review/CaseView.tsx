import type { Queue, ReviewCase } from '@vintage-parts/contract';
import type { ComponentType, ReactNode } from 'react';
import { useReviewCase } from '../../hooks/useReviewCase';
import { Pending, Text, type Refreshable } from '../kit';
import { ApplicationFacts } from '../selling/ApplicationFacts';
import { CheckCaseEvidence } from './CheckCaseEvidence';
import { DecisionBar } from './DecisionBar';
import { DisputeEvidence } from './DisputeEvidence';
import { ListingEvidence } from './ListingEvidence';
import { SellerRecord } from './SellerRecord';

export interface FrameProps {
    children: ReactNode;
    footer?: ReactNode;
    resource?: Refreshable;
}

interface Props {
    queue: Queue;
    id: string;
    /** A whole screen on a phone, a pane in a wide window. */
    Frame: ComponentType<FrameProps>;
    onNext(id: string | undefined): void;
    onRevoked?(): void;
}

/** All that one decision needs, over its buttons. Give it the case's id as its key. */
export function CaseView({ queue, id, Frame, onNext, onRevoked }: Props) {
    const openCase = useReviewCase(queue, id, onNext);
    const { resource } = openCase;
    const item = resource.data;
    if (!item) {
        return (
            <Frame>
                <Pending resource={resource} />
            </Frame>
        );
    }
    const reloadAll = () => resource.reload().then(onRevoked);
    return (
        <Frame
            resource={resource.error?.code === 'not_found' ? undefined : resource}
            footer={<DecisionBar item={item} openCase={openCase} />}
        >
            <Evidence item={item} />
            <SellerRecord
                seller={item.seller}
                title={queue === 'applications' ? 'Applicant' : 'Seller'}
                onRevoked={reloadAll}
            />
        </Frame>
    );
}

function Evidence({ item }: { item: ReviewCase }) {
    switch (item.queue) {
        case 'applications':
            return (
                <>
                    <Text role="heading" aria-level={2} variant="title" selectable>
                        {item.application.business_name}
                    </Text>
                    <ApplicationFacts application={item.application} />
                </>
            );
        case 'listings':
            return <ListingEvidence item={item} />;
        case 'checks':
            return <CheckCaseEvidence item={item} />;
        case 'disputes':
            return <DisputeEvidence item={item} />;
    }
}
