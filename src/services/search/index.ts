export { announceListing, notifySavedSearches } from './announcements';
export { indexListing, indexListings, type SearchableListing } from './lifecycle';
export { searchListings } from './query';
export { rebuildStaleRows } from './rebuild';
export { maintainSearch } from './sample';
export { deleteSavedSearch, forgetSavedSearches, listSavedSearches, refreshSavedSearches, saveSearch } from './saved';
export { suggestNames } from './suggestions';
