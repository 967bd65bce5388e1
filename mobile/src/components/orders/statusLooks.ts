import type { OrderStatus } from '@vintage-parts/contract';
import type { Tone } from '../../constants/theme';
import type { IconName } from '../kit';

export const STATUS_LOOKS: Record<OrderStatus, { tone: Tone; icon: IconName }> = {
    pending_payment: { tone: 'warning', icon: 'card' },
    paid_in_escrow: { tone: 'success', icon: 'lock-closed' },
    check_submitted: { tone: 'info', icon: 'camera' },
    check_approved: { tone: 'success', icon: 'shield-checkmark' },
    check_rejected: { tone: 'danger', icon: 'close-circle' },
    shipped: { tone: 'info', icon: 'airplane' },
    delivered: { tone: 'success', icon: 'home' },
    completed: { tone: 'success', icon: 'checkmark-circle' },
    disputed: { tone: 'warning', icon: 'flag' },
    refunded: { tone: 'neutral', icon: 'arrow-undo' },
    cancelled: { tone: 'neutral', icon: 'close-circle' }
};
