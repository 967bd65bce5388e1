// An operator's forwarder module for tests. It carries nothing.
const numberOf = (orderId) => orderId.replaceAll('-', '').toUpperCase();

export default () => ({
    bookPickup: async ({ orderId }) => ({ trackingNumber: numberOf(orderId) }),
    cancelPickup: async () => undefined,
    follow: async ({ orderId, trackingNumber }) => trackingNumber === numberOf(orderId),
    track: async () => [],
    readWebhook: async () => null
});
