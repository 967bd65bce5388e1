export * from './charges';
export * from './pay';
export * from './quotes';
