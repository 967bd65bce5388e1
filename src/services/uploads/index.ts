export * from './lifecycle';
export * from './urls';
