import { useEffect } from 'react';
import { Button, EmptyState, LoadedScreen, Screen } from '../../components/kit';
import { ApplicationFacts } from '../../components/selling/ApplicationFacts';
import { ApplicationForm } from '../../components/selling/ApplicationForm';
import { useSession } from '../../contexts/SessionContext';
import { useResource } from '../../hooks/useResource';
import type { ScreenProps } from '../../navigation/types';
import { applications } from '../../services/selling';

const POLL_MS = 30_000;

const OUTCOMES = {
    pending: {
        icon: 'hourglass-outline',
        tone: 'info',
        title: 'Pending',
        message: 'A reviewer is checking your application. We will notify you of the decision.'
    },
    approved: {
        icon: 'ribbon-outline',
        tone: 'success',
        title: 'Approved',
        message: 'You can list parts. A reviewer checks each listing before it goes on sale.'
    }
} as const;

export function SellerApplicationScreen({ navigation }: ScreenProps<'SellerApplication'>) {
    const resource = useResource('seller application', applications.latest, { pollMs: POLL_MS });
    const { refresh } = useSession();
    const status = resource.data?.status;
    useEffect(() => void (status && refresh()), [status, refresh]);

    const newListing = <Button label="New listing" icon="add" onPress={() => navigation.replace('ListingEditor')} />;
    return (
        <LoadedScreen resource={resource}>
            {(application) =>
                !application || application.status === 'rejected' ? (
                    <ApplicationForm key={application?.id} previous={application} onSent={resource.set} />
                ) : (
                    <Screen resource={resource} footer={application.status === 'approved' && newListing}>
                        <EmptyState {...OUTCOMES[application.status]} />
                        <ApplicationFacts application={application} />
                    </Screen>
                )
            }
        </LoadedScreen>
    );
}
