export * from './matching';
export { fold, joined, piecesOf, singular } from './pieces';
export { suffixTerm, type Clause, type Completion } from './query';
export * from './ranges';
export * from './scan';
export * from './typos';
export { TERMS_VERSION, termsMeaning } from './vocabulary';
