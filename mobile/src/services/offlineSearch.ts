import {
    doubtfulWords,
    fitmentsOf,
    piecesOf,
    searchInMemory,
    wordsOneTypoFrom,
    type ExchangeRates,
    type SearchCard,
    type SearchFilters
} from '@vintage-parts/contract';
import Fuse from 'fuse.js';

/** Loose enough for two swapped letters in a word of four. */
const FUZZINESS = 0.5;

function wordsOf(cards: SearchCard[]): string[] {
    const texts = cards.flatMap((card) => [
        card.title,
        ...fitmentsOf(card).flatMap(({ make, model }) => [make, model])
    ]);
    const words = texts.flatMap((text) => piecesOf(text).filter(({ kind }) => kind === 'letters'));
    return [...new Set(words.map(({ text }) => text))];
}

/** Searches cards by the server's own rules. Only words of letters are ever corrected, never anything with a digit. */
export function prepareOfflineSearch(cards: SearchCard[], rates: ExchangeRates) {
    const search = searchInMemory(cards, rates);
    const dictionary = new Fuse(wordsOf(cards), { threshold: FUZZINESS });

    function nearest(word: string) {
        if (search({ q: word }).length > 0) return undefined;
        const likely = new Set(wordsOneTypoFrom(word));
        return dictionary.search(word).find(({ item }) => likely.has(item))?.item;
    }

    return (filters: SearchFilters): { items: SearchCard[]; correctedQuery?: string } => {
        const items = search(filters);
        const typed = filters.q;
        if (items.length > 0 || !typed) return { items };
        const q = doubtfulWords(typed).reduceRight(
            (text, { word, start, end }) =>
                text.slice(0, start) + (nearest(word) ?? text.slice(start, end)) + text.slice(end),
            typed
        );
        return q === typed ? { items } : { items: search({ ...filters, q }), correctedQuery: q };
    };
}
