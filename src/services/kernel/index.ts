export * from './ask-provider';
export * from './context';
export * from './due-work';
export * from './errors';
export * from './paging';
export * from './html';
export * from './json-text';
export * from './writes';
