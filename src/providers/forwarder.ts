import type { Parcel, PostalAddress, Timestamp, TrackingCode } from '@vintage-parts/contract';
import type { IncomingHttpHeaders } from 'node:http';

export interface ForwarderEvent {
    trackingNumber: string;
    code: TrackingCode;
    description: string;
    location?: string | null;
    /** With the code, this identifies the event, so it must be the same each time the event is reported. */
    occurredAt: Timestamp;
}

export interface Shipment {
    orderId: string;
    /** A service's name on the rate cards. */
    carrier: string;
}

export interface PickupRequest extends Shipment {
    /** YYYY-MM-DD. */
    date: string;
    from: PostalAddress;
    to: PostalAddress;
    parcel: Parcel;
}

/** The freight forwarders under agreement, behind one interface. */
export interface Forwarder {
    /** Booking an order again books nothing more, and returns the same number. */
    bookPickup(request: PickupRequest): Promise<{ trackingNumber: string } | { refused: string }>;
    /** Calls off a booking whose order was cancelled while it was being made. */
    cancelPickup(shipment: Shipment): Promise<void>;
    /** Starts following a parcel that the seller handed in. False if the number is not for this shipment. */
    follow(shipment: Shipment & { trackingNumber: string }): Promise<boolean>;
    /** Every event so far. */
    track(parcel: { carrier: string; trackingNumber: string }): Promise<ForwarderEvent[]>;
    /** The events in a webhook request, or null if its signature is wrong. */
    readWebhook(request: { headers: IncomingHttpHeaders; body: Buffer }): Promise<ForwarderEvent[] | null>;
}

export const FORWARDER_METHODS = ['bookPickup', 'cancelPickup', 'follow', 'track', 'readWebhook'] as const;
