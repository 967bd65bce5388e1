import type { ListingDetail, SearchCard } from '@vintage-parts/contract';
import { accountStore } from './accountStore';

export const MAX_CARDS = 200;
const MAX_DETAILS = 30;

interface Results {
    /** Names the last search, whose results are the first `count` cards. */
    key: string;
    count: number;
    cards: SearchCard[];
}

const results = () => accountStore.get<Results>('results') ?? { key: '', count: 0, cards: [] };
const details = () => accountStore.get<ListingDetail[]>('listings') ?? [];

function newestFirst<Item extends { id: string }>(fresh: Item[], older: Item[], max: number) {
    const ids = new Set(fresh.map(({ id }) => id));
    return [...fresh, ...older.filter(({ id }) => !ids.has(id))].slice(0, max);
}

/** The parts last seen on this device, for an instant start and for browsing offline. */
export const catalogueCache = {
    cards: () => results().cards,

    resultsFor(searchKey: string): SearchCard[] | undefined {
        const { key, count, cards } = results();
        return key === searchKey ? cards.slice(0, count) : undefined;
    },

    listing: (id: string): ListingDetail | SearchCard | undefined =>
        [...details(), ...results().cards].find((item) => item.id === id),

    keepResults(key: string, found: SearchCard[]) {
        const cards = newestFirst(found, results().cards, MAX_CARDS);
        void accountStore.set('results', { key, count: Math.min(found.length, MAX_CARDS), cards });
    },

    keepListing(listing: ListingDetail) {
        void accountStore.set('listings', newestFirst([listing], details(), MAX_DETAILS));
    },

    forgetListing(id: string) {
        const { key, count, cards } = results();
        const others = <Item extends { id: string }>(items: Item[]) => items.filter((item) => item.id !== id);
        void accountStore.set('results', { key, count: others(cards.slice(0, count)).length, cards: others(cards) });
        void accountStore.set('listings', others(details()));
    }
};
