export { announceListing, notifySavedSearches } from './announcements';
export { indexListing, indexListings, unindexListings, type SearchableListing } from './lifecycle';
export { searchListings } from './query';
export { refreshSearchIndex } from './rebuild';
export { maintainSearch } from './sample';
export { deleteSavedSearch, forgetSavedSearches, listSavedSearches, saveSearch } from './saved';
export { suggestNames } from './suggestions';
