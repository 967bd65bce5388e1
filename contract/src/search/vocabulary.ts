import { hasVowel, isFiller, isLetters, joined, keyOf, piecesOf, singular, type Piece } from './pieces';
import sections from './vocabulary.json';

export const LONGEST_PHRASE = 4;
const SHORTEST_START = 4;

const namesOf = (entry: string) => entry.split(',').map(piecesOf);

/** Each name, with the terms that it shares with its synonyms. A name in two entries does not link the others. */
const meanings = new Map<string, string[]>();
const writtenWords = new Set<string>();
/** Each name under its first letters. */
const spellings = new Map<string, { text: string; firstWord: string; key: string }[]>();

for (const names of Object.values(sections).flat().map(namesOf)) {
    const keys = [...new Set(names.map(keyOf))];
    for (const key of keys) {
        meanings.set(key, [...(meanings.get(key) ?? []), ...(keys.length > 1 ? [`~${keys[0]}`] : [])]);
    }
    for (const name of names) {
        for (const { text } of name) if (text.length > 2) writtenWords.add(text);
        const spelling = { text: joined(name), firstWord: name[1] ? joined(name.slice(0, 1)) : '', key: keyOf(name) };
        const start = spelling.text.slice(0, SHORTEST_START);
        spellings.set(start, [...(spellings.get(start) ?? []), spelling]);
    }
}

const words = new Set([...writtenWords].map(singular));
const motorcycles = new Set([...sections.makes, ...sections.models].flatMap(namesOf).map(keyOf));

export const isName = (key: string): boolean => meanings.has(key);
export const isKnownWord = (key: string): boolean => meanings.has(key) || words.has(key);
export const isWrittenWord = (word: string): boolean => writtenWords.has(word);
export const namesMotorcycle = (key: string): boolean => motorcycles.has(key);
export const sharedTerms = (key: string): readonly string[] => meanings.get(key) ?? [];

/** The terms by which a listing that says `key`, or anything that means the same, is found. */
export const termsMeaning = (key: string): readonly string[] => (sharedTerms(key).length ? sharedTerms(key) : [key]);

/** The terms of the names that begin this way. "mudgu" leads to fender, but "cap" does not lead to condenser. */
export function termsCompleting(start: string): string[] {
    if (start.length < SHORTEST_START || isKnownWord(singular(start))) return [];
    return (spellings.get(start.slice(0, SHORTEST_START)) ?? [])
        .filter(({ text, firstWord }) => text.startsWith(start) && start.length > firstWord.length)
        .flatMap(({ key }) => termsMeaning(key));
}

/** Letters that mean nothing without a number, as in CB 750 and XLCH 900. */
export const isModelLetters = (piece?: Piece): piece is Piece & { kind: 'letters' } =>
    isLetters(piece) &&
    (piece.text.length <= 2 || (piece.text.length <= 6 && !hasVowel(piece.text))) &&
    !isKnownWord(piece.text) &&
    !isFiller(piece);

/** Changes whenever the same text would be given other terms. Raise the number with any change to the rules. */
export const TERMS_VERSION = `1 ${JSON.stringify(sections)}`;
