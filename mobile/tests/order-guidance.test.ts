import { codesOf, hoursAfter, ORDER_STATUS_LABELS, orderActions } from '@vintage-parts/contract';
import { formatDateTime, formatDay } from '../src/utils/dates';
import { bookableDays, isParcelLate, orderSentence } from '../src/utils/orderGuidance';
import { formatTimeLeft } from '../src/utils/timeLeft';

const PAID = '2027-03-20T12:00:00.000Z';
const afterPaying = (hours) => hoursAfter(PAID, hours);

function orderIn(status, role, changes = {}) {
    const facts = {
        status,
        escrow: 'held',
        created_at: PAID,
        paid_at: PAID,
        escrow_deadline: afterPaying(14 * 24),
        collected_at: afterPaying(24),
        delivered_at: status === 'delivered' ? afterPaying(72) : null,
        escalated_at: null,
        rated: false,
        ...changes
    };
    return { carrier: 'Swift Freight', timeline: [], ...facts, role, actions: orderActions(facts, role) };
}

test.each([
    [14 * 24, '14 days'],
    [14 * 24 - 0.01, '14 days'],
    [25, '1 day 1 hour'],
    [5.5, '5 hours 30 minutes'],
    [0.001, '1 minute']
])('%d hours left read as "%s"', (hours, words) => {
    expect(formatTimeLeft(afterPaying(hours), PAID)).toBe(words);
});

test.each([
    ['paid_in_escrow', {}, 5 * 24],
    ['check_submitted', {}, 5 * 24],
    ['check_rejected', {}, 5 * 24],
    ['check_approved', {}, 5 * 24],
    ['shipped', { collected_at: null }, 7 * 24],
    ['shipped', {}, 14 * 24],
    ['delivered', {}, 72 + 48],
    ['delivered', { delivered_at: afterPaying(13 * 24) }, 14 * 24],
    ['disputed', {}, 14 * 24]
])('both sides of an order in %s %j are told the time %d hours after payment', (status, changes, hours) => {
    for (const role of ['buyer', 'seller']) {
        expect(orderSentence(orderIn(status, role, changes))).toContain(formatDateTime(afterPaying(hours)));
    }
});

test.each(codesOf(ORDER_STATUS_LABELS))('an order in %s has a whole sentence for each side', (status) => {
    for (const role of ['buyer', 'seller']) {
        const sentence = orderSentence(orderIn(status, role));
        expect(sentence).toMatch(/^[A-Z].*\.$/);
        expect(sentence).not.toMatch(/undefined|null| [,.]/);
    }
});

test('only the buyer of a parcel that has not arrived is warned, from 72 hours before the deadline', () => {
    const warningTime = afterPaying(11 * 24);
    expect(isParcelLate(orderIn('shipped', 'buyer'), hoursAfter(warningTime, -0.1))).toBe(false);
    expect(isParcelLate(orderIn('shipped', 'buyer'), warningTime)).toBe(true);
    expect(isParcelLate(orderIn('shipped', 'seller'), warningTime)).toBe(false);
    expect(isParcelLate(orderIn('delivered', 'buyer'), warningTime)).toBe(false);
});

test('a pickup day keeps its date, and one that is over on the device is not offered', () => {
    const server_time = new Date(2027, 2, 21, 7).toISOString();
    expect(formatDay('2027-03-21')).toBe('Sun 21 Mar');
    expect(bookableDays({ server_time, pickup_days: ['2027-03-20', '2027-03-21'] })).toEqual(['2027-03-21']);
    expect(bookableDays({ server_time, pickup_days: ['2027-03-20'] })).toEqual(['2027-03-20']);
});
