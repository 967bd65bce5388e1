import type { Timestamp } from '@vintage-parts/contract';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { parseISO } from 'date-fns/parseISO';
import { unbroken } from './text';

/** "6 Jan 2027", in the device's time zone. */
export const formatDate = (time: Timestamp) => unbroken(format(time, 'd MMM yyyy'));

/** "Wed 6 Jan, 14:05", in the device's time zone. */
export const formatDateTime = (time: Timestamp) => unbroken(format(time, 'EEE d MMM, HH:mm'));

/** A calendar day such as "2027-01-08", which no time zone shifts. */
export const formatDay = (day: string) => format(parseISO(day), 'EEE d MMM');

/** "3 hours ago". Pass the server's time as `now`: the device's clock may be wrong. */
export const timeAgo = (time: Timestamp, now: Timestamp) =>
    Date.parse(now) - Date.parse(time) < 60_000 ? 'just now' : `${formatDistanceStrict(time, now)} ago`;
