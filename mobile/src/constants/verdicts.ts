import type { Queue } from '@vintage-parts/contract';

/** Sentences for the person who reads the decision, by the short name that a reviewer taps. */
export type CommonReasons = Record<string, string>;

interface VerdictWords {
    button: string;
    /** Said once it has been recorded. */
    done: string;
    reasons?: CommonReasons;
}

const APPROVE = { button: 'Approve', done: 'Approved' };
const REJECT = { button: 'Reject', done: 'Rejected' };

export const LISTING_REASONS: CommonReasons = {
    'Unclear photos': 'The photos do not show the part clearly. Add sharp, well-lit ones from several sides.',
    'Not own photos': 'The photos must be your own, of the part that you are selling.',
    'Contact details': 'Remove the contact details, links or other ways to pay.',
    'Wrong fitment': 'The make, model or years do not match this part.',
    'Condition overstated': 'The condition does not match the photos.',
    'Not allowed': 'This item cannot be sold here.'
};

export const REVOKING_REASONS: CommonReasons = {
    Counterfeits: 'You sold reproduction parts as original.',
    'Outside payments': 'You asked buyers to pay outside the marketplace.',
    'Repeated disputes': 'Too many of your orders did not arrive as described.',
    'False documents': 'Your identity or company documents are not genuine.'
};

export const VERDICTS: Record<Queue, Record<'approve' | 'reject', VerdictWords>> = {
    applications: {
        approve: APPROVE,
        reject: {
            ...REJECT,
            reasons: {
                Unreadable: 'We cannot read your document. Send a sharp copy of the whole page.',
                Expired: 'Your document has expired. Send a current one.',
                'Name differs': 'The name on your document does not match your application.',
                'Wrong document': 'Send an official ID or a company registration.'
            }
        }
    },
    listings: { approve: APPROVE, reject: { ...REJECT, reasons: LISTING_REASONS } },
    checks: {
        approve: APPROVE,
        reject: {
            ...REJECT,
            reasons: {
                'Too little padding': 'Add at least 5 cm of padding on every side.',
                'Not the listed part': 'The part in the photos does not match the listing.',
                'Unclear photos': 'The photos are too dark or blurred to check.',
                'Part number hidden': 'The part number cannot be read in its close-up.',
                'Label missing': 'The sealed box must show the address label.',
                'Box too large': 'The box is larger or heavier than listed. Repack it in a smaller one.'
            }
        }
    },
    disputes: {
        approve: {
            button: 'Refund the buyer',
            done: 'Decided for the buyer',
            reasons: {
                'Never delivered': 'The tracking does not show that the parcel was delivered.',
                'Arrived damaged': 'The photos show damage that was not there at the pre-shipment check.',
                'Not as listed': 'The part differs from the listing in a way that matters.'
            }
        },
        reject: {
            button: 'Pay the seller',
            done: 'Decided for the seller',
            reasons: {
                Delivered: 'The tracking shows that the parcel was delivered.',
                'As listed': 'The part matches the listing and the pre-shipment photos.',
                'Wear was shown': 'The wear was described or shown in the listing.'
            }
        }
    }
};
