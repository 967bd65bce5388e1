/**
 * ISO 8601 in UTC with milliseconds, so that two of them compare correctly as text.
 * @format date-time
 */
export type Timestamp = string;

export const HOUR_MS = 3_600_000;

export const toTimestamp = (time: Date | number | string): Timestamp => new Date(time).toISOString();

export const hoursAfter = (time: Timestamp, hours: number): Timestamp =>
    toTimestamp(Date.parse(time) + Math.round(hours * HOUR_MS));

/** The UTC day, as YYYY-MM-DD. */
export const dayOf = (time: Timestamp): string => time.slice(0, 10);
