export * from './editing';
export * from './query';
export * from './stock';
export * from './store';
export * from './upkeep';
export * from './vetting';
