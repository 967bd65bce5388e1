import { fieldTerm, type TextField } from './matching';
import { fold, hasVowel, isFiller, singular } from './pieces';
import { isKnownWord, isWrittenWord, termsMeaning } from './vocabulary';

const LATIN = 'abcdefghijklmnopqrstuvwxyz';
const CYRILLIC = 'абвгдежзиклмнопрстуфхцчшщъыьэюя';

/** A word of a query that could hold a typo, and where it stands in the query as typed. */
export interface DoubtfulWord {
    word: string;
    start: number;
    end: number;
}

/** Words of four letters or more that touch no digit and that the vocabulary does not know. */
export function doubtfulWords(query: string): DoubtfulWord[] {
    return [...query.matchAll(/[\p{L}\p{M}\p{N}]+/gu)]
        .map(({ 0: typed, index }) => ({ word: fold(typed), start: index, end: index + typed.length }))
        .filter(({ word }) => /^(?:[a-z]{4,24}|[а-я]{4,24})$/.test(word))
        .filter(({ word }) => !isKnownWord(singular(word)) && !isFiller({ text: word }));
}

/**
 * Every word that is one typo away, likelier slips first: two letters swapped, one added, one dropped, one wrong.
 * There are hundreds, so `isWanted` can thin them out early. It is given each in the singular.
 */
export function wordsOneTypoFrom(word: string, isWanted: (other: string) => boolean = () => true): string[] {
    const alphabet = [...(LATIN.includes(word.charAt(0)) ? LATIN : CYRILLIC)];
    const splits = Array.from({ length: word.length + 1 }, (_, at) => [word.slice(0, at), word.slice(at)] as const);
    const words = new Set<string>();
    const add = (other: string) => isWanted(singular(other)) && words.add(other);
    for (const [head, tail] of splits) add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const [head, tail] of splits) add(head + tail.slice(1));
    for (const [head, tail] of splits) for (const letter of alphabet) add(head + letter + tail);
    for (const [head, tail] of splits) for (const letter of alphabet) add(head + letter + tail.slice(1));
    words.delete(word);
    // One letter off FXRS is another motorcycle, while one letter off "cltch" is a clutch.
    const isCode = !hasVowel(word);
    const [written, others]: [string[], string[]] = [[], []];
    for (const other of words) {
        if (isWrittenWord(other)) written.push(other);
        else if (!isCode && other.length > 3) others.push(other);
    }
    // The vocabulary's spellings go first, so that "lucaz" becomes "lucas" although "luca" would find the same.
    return [...written, ...others];
}

/** The terms by which a whole word finds listings. */
export const wordTerms = (field: TextField, word: string): readonly string[] => {
    const terms = termsMeaning(singular(word));
    return field === 'q' ? terms : terms.map((term) => fieldTerm(field, term));
};
