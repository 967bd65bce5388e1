export * from './checks';
export * from './coverage';
export * from './dispatch';
export * from './label';
export * from './tracking';
