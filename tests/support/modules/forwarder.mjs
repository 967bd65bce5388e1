// An operator's forwarder module for tests. It carries nothing. A method may return a value or a promise of it.
const numberOf = (orderId) => orderId.replaceAll('-', '').toUpperCase();

export default () => ({
    bookPickup: async ({ orderId }) => ({ trackingNumber: numberOf(orderId) }),
    cancelPickup: () => undefined,
    follow: async ({ orderId, trackingNumber }) => trackingNumber === numberOf(orderId),
    track: async () => [],
    readWebhook: async () => null
});
