export * from './books';
export * from './entries';
export * from './instructions';
export * from './transfers';
