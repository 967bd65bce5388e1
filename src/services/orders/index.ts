export * from './lifecycle';
export * from './notices';
export * from './packing-guide';
export * from './store';
export * from './summary';
export * from './view';
