import { CATEGORY_LABELS, codesOf, CONDITION_LABELS, LISTING_STATUS_LABELS } from '@vintage-parts/contract';
import { z } from 'zod';
import { anyone, approvedSeller, signedIn } from '../middleware/guards';
import {
    createListing,
    deleteListing,
    editListing,
    listOwnListings,
    pauseOrResume,
    readListingDetail,
    submitListing
} from '../services/listings';
import { choice, code, line, optional, pageQuery, paths, text } from './fields';
import { route } from './route';

const number = z.number().nullable();
const content = z
    .object({
        title: line,
        make: line,
        model: line,
        year_from: number,
        year_to: number,
        also_fits: z.array(z.object({ make: line, model: line, year_from: z.number(), year_to: z.number() })),
        part_number: optional(line),
        category: choice(codesOf(CATEGORY_LABELS)).nullable(),
        condition: choice(codesOf(CONDITION_LABELS)).nullable(),
        description: text,
        price_cents: number,
        currency: optional(code),
        photo_paths: paths,
        quantity: number,
        weight_g: number,
        length_mm: number,
        width_mm: number,
        height_mm: number
    })
    .partial();
const ownQuery = pageQuery.extend({ status: choice(codesOf(LISTING_STATUS_LABELS)).optional() });

export const listingRoutes = [
    route(
        'GET /listings/:id',
        anyone,
        {
            summary: 'A listing, with its seller and a shipping estimate',
            query: z.object({ ship_to: code.optional() })
        },
        ({ ctx, actor, params, query }) => readListingDetail(ctx, actor, params.id, query.ship_to)
    ),
    route(
        'GET /me/listings',
        signedIn,
        { summary: 'Your listings, newest first', query: ownQuery },
        ({ ctx, actor, query }) => listOwnListings(ctx, actor.id, query)
    ),
    route(
        'POST /listings',
        approvedSeller,
        { summary: 'Save a draft', body: content, status: 201 },
        ({ ctx, actor, body }) => createListing(ctx, actor.id, body)
    ),
    route(
        'PATCH /listings/:id',
        approvedSeller,
        { summary: 'Change some fields', body: content },
        ({ ctx, actor, params, body }) => editListing(ctx, actor.id, params.id, body)
    ),
    route('POST /listings/:id/submit', approvedSeller, { summary: 'Send it to review' }, ({ ctx, actor, params }) =>
        submitListing(ctx, actor.id, params.id)
    ),
    route(
        'POST /listings/:id/pause',
        approvedSeller,
        { summary: 'Take it off sale for now' },
        ({ ctx, actor, params }) => pauseOrResume(ctx, actor.id, params.id, 'pause')
    ),
    route('POST /listings/:id/resume', approvedSeller, { summary: 'Put it back on sale' }, ({ ctx, actor, params }) =>
        pauseOrResume(ctx, actor.id, params.id, 'resume')
    ),
    route('DELETE /listings/:id', signedIn, { summary: 'Delete one of your listings' }, ({ ctx, actor, params }) =>
        deleteListing(ctx, actor.id, params.id)
    )
];
