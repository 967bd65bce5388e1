import { hasVowel, isFiller, isLetters, joined, keyOf, piecesOf, singular, type Piece } from './pieces';
import sections from './vocabulary.json';

export const LONGEST_PHRASE = 4;
const SHORTEST_START = 4;

/** Series whose letters could be taken for a word. */
const SERIES_WITH_VOWELS = new Set(['atc', 'ets', 'etz', 'fxe', 'fxef', 'wla', 'xla', 'yas']);

/** Sprocket sizes, from 10 up because 3T to 6T are Triumphs. */
const TOOTH_COUNTS = Array.from({ length: 70 }, (_, i) => `${i + 10}t, ${i + 10} tooth, ${i + 10} teeth`);

const namesOf = (entry: string) => entry.replaceAll('!', '').split(',').map(piecesOf);

/** Each name, with the terms that it shares with its synonyms. A name in two entries does not link the others. */
const meanings = new Map<string, string[]>();
/** The terms that a word marked with "?" does not have inside a longer name: a cam chain is no camshaft. */
const meaningsAlone = new Map<string, string[]>();
/** The names in which a word, marked with "!" there, has no synonyms: a valve seat is no saddle. */
const literalIn = new Map<string, Set<string>>();
const writtenWords = new Set<string>();
/** Each name under its first letters. */
const spellings = new Map<string, { text: string; firstWord: string; key: string }[]>();

for (const entry of [...Object.values(sections).flat(), ...TOOTH_COUNTS]) {
    const names = namesOf(entry);
    const keys = [...new Set(names.map(keyOf))];
    const shared = keys.length > 1 ? [`~${keys[0]}`] : [];
    for (const key of keys) meanings.set(key, [...(meanings.get(key) ?? []), ...shared]);
    for (const key of (entry.match(/\w+(?=\?)/g) ?? []).map(singular)) {
        meaningsAlone.set(key, [...(meaningsAlone.get(key) ?? []), ...shared]);
    }
    for (const key of (entry.match(/\w+(?=!)/g) ?? []).map(singular)) {
        literalIn.set(key, new Set([...(literalIn.get(key) ?? []), ...keys]));
    }
    for (const name of names) {
        for (const { text } of name) if (text.length > 2) writtenWords.add(text);
        const spelling = { text: joined(name), firstWord: name[1] ? joined(name.slice(0, 1)) : '', key: keyOf(name) };
        const start = spelling.text.slice(0, SHORTEST_START);
        spellings.set(start, [...(spellings.get(start) ?? []), spelling]);
    }
}

/** Every name and every word of one, in the singular. */
export const KNOWN_WORDS: ReadonlySet<string> = new Set([...meanings.keys(), ...[...writtenWords].map(singular)]);
const motorcycles = new Set([...sections.makes, ...sections.models].flatMap(namesOf).map(keyOf));

export const isName = (key: string): boolean => meanings.has(key);
export const isKnownWord = (key: string): boolean => KNOWN_WORDS.has(key);
export const isWrittenWord = (word: string): boolean => writtenWords.has(word);
export const namesMotorcycle = (key: string): boolean => motorcycles.has(key);
export const sharedTerms = (key: string): readonly string[] => meanings.get(key) ?? [];

const standsIn = (names: Pick<Set<string>, 'has'>, pieces: readonly Piece[], at: number) =>
    [pieces.slice(Math.max(at - 1, 0), at + 1), pieces.slice(at, at + 2)].some(
        (pair) => pair[1] && pair[1].gap !== 'stop' && names.has(keyOf(pair))
    );

/** The terms that the word at `at`, whose key is `key`, shares with its synonyms in this place. */
export function sharedTermsAt(pieces: readonly Piece[], at: number, key: string): readonly string[] {
    // The RR of CBR900RR is not the rear.
    const isGlued = key.length <= 2 && (pieces[at]?.gap === 'none' || pieces[at + 1]?.gap === 'none');
    if (isGlued && !namesMotorcycle(key)) return [];
    const [shared, alone, literal] = [sharedTerms(key), meaningsAlone.get(key), literalIn.get(key)];
    if (literal && standsIn(literal, pieces, at)) return [];
    return alone && standsIn(meanings, pieces, at) ? shared.filter((term) => !alone.includes(term)) : shared;
}

/** The terms by which a listing that says `key`, or anything that means the same, is found. */
export function termsMeaning(key: string): readonly string[] {
    const shared = sharedTerms(key);
    const alwaysShares = shared.length > (meaningsAlone.get(key)?.length ?? 0) && !literalIn.has(key);
    return alwaysShares ? shared : [...shared, key];
}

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
    piece.text.length <= 6 &&
    (piece.text.length <= 2 || !hasVowel(piece.text) || SERIES_WITH_VOWELS.has(piece.text)) &&
    !isKnownWord(piece.text) &&
    !isFiller(piece);

/** Changes whenever the same text would be given other terms. Raise the number with any change to the rules. */
export const TERMS_VERSION = `2 ${JSON.stringify(sections)}`;
