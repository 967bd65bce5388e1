export type SellingParams = {
    ListingEditor: { listingId?: string } | undefined;
    SellerApplication: undefined;
};

export const SELLING_PATHS: Record<keyof SellingParams, string> = {
    ListingEditor: 'my-listings/edit/:listingId?',
    SellerApplication: 'seller-application'
};
