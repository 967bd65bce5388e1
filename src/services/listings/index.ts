export * from './editing';
export * from './query';
export * from './start-up';
export * from './stock';
export * from './store';
export * from './vetting';
