export * from './checks';
export * from './dispatch';
export * from './label';
export * from './tracking';
