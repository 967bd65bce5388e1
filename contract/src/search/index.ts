export * from './matching';
export { fold, piecesOf } from './pieces';
export { suffixTerm, type Clause, type Completion } from './query';
export * from './ranges';
export * from './scan';
export * from './suggestions';
export * from './typos';
export { KNOWN_WORDS, TERMS_VERSION } from './vocabulary';
