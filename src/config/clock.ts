import { toTimestamp, type Timestamp } from '@vintage-parts/contract';

/** Business time, which the sandbox can move. Sessions and signed URLs keep real time. */
export interface Clock {
    now(): Timestamp;
    /** Picks up a move that another process made. */
    sync?(): Promise<void>;
}

export const realTime = (): Timestamp => toTimestamp(Date.now());

export const systemClock: Clock = { now: realTime };
