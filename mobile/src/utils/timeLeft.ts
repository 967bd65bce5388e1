import type { Timestamp } from '@vintage-parts/contract';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatDuration } from 'date-fns/formatDuration';

/** "13 days 4 hours", "5 hours 20 minutes". Days are 24 hours long, as on the server, whatever the local clocks do. */
export function formatTimeLeft(until: Timestamp, now: Timestamp): string {
    const total = Math.max(differenceInMinutes(until, now, { roundingMethod: 'ceil' }), 1);
    const [days, hours, minutes] = [Math.floor(total / 1440), Math.floor(total / 60) % 24, total % 60];
    return formatDuration(days ? { days, hours } : { hours, minutes });
}
