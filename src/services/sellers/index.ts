export * from './applications';
export * from './payout-details';
export * from './standing';
