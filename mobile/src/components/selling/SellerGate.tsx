import { useNavigation } from '@react-navigation/native';
import type { SellerStatus } from '@vintage-parts/contract';
import type { Tone } from '../../constants/theme';
import { Button, Notice, Sheet, Text } from '../kit';

type Unapproved = Exclude<SellerStatus, 'approved'>;

const WORDS: Record<Unapproved, { tone: Tone; title: string; message: string; action: string }> = {
    none: {
        tone: 'brand',
        title: 'Sellers are vetted first',
        message:
            'Tell us about your business and add an ID or company document. Once a reviewer approves you, you can list parts.',
        action: 'Apply as a seller'
    },
    pending: {
        tone: 'info',
        title: 'Your application is pending',
        message: 'You can list parts as soon as a reviewer approves it. We will notify you.',
        action: 'View application'
    },
    rejected: {
        tone: 'danger',
        title: 'You are not approved to sell',
        message: "Read the reviewer's reason, put it right and apply again.",
        action: 'See why and reapply'
    }
};

/** Where someone stands who cannot list parts yet, with their next step. */
export function SellerNotice({ status }: { status: Unapproved }) {
    const navigation = useNavigation();
    const { action, ...words } = WORDS[status];
    return <Notice {...words} action={{ label: action, onPress: () => navigation.navigate('SellerApplication') }} />;
}

/** The same, as the answer to New listing. */
export function ApplyPrompt({ status, onClose }: { status: Unapproved; onClose(): void }) {
    const navigation = useNavigation();
    const { title, message, action } = WORDS[status];
    const proceed = () => {
        onClose();
        navigation.navigate('SellerApplication');
    };
    return (
        <Sheet title={title} onClose={onClose}>
            <Text color="muted">{message}</Text>
            <Button label={action} onPress={proceed} />
        </Sheet>
    );
}
