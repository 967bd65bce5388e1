import { cleanReference, type ListingFlag } from '@vintage-parts/contract';
import type { Reader } from '../kernel';
import type { ListingRow } from '../listings';

// Part numbers are groups of digits too, so digits count as a phone number only in a phone number's own shapes.
const CONTACT_PATTERNS: Record<string, RegExp[]> = {
    'an email address': [/[\w.+-]{1,64} ?(?:@|[([]at[)\]]) ?[a-z][\w-]{0,63}(?:\.| ?[([]dot[)\]] ?)[a-z]{2,}/gi],
    'a link': [
        /\b(?:https?:\/\/|www\.)\S{1,80}/gi,
        /\b[a-z][\w-]{2,63}\.(?:com|net|org|info|shop|biz|eu|de|fr|nl|jp|co\.[a-z]{2})\b/gi
    ],
    'a phone number': [
        /(?<![\w-])\+\d(?:[ ().-]{0,2}\d){7,14}/g,
        /(?<![\w.-])(?:1[ .-])?(?:\([2-9]\d{2}\) ?|[2-9]\d{2}[ .-])[2-9]\d{2}[ .-]\d{4}(?![\w-])/g,
        /(?<![\w.-])(?:0[1-9]\d{3} \d{6}|07\d{3} \d{3} \d{3}|0[1-9]\d{1,2} \d{3,4} \d{4}|0[789]0-\d{4}-\d{4})(?![\w-])/g,
        /(?<=\b(?:call|tel|telefon|telephone|phone|mobile|cell|text|sms|fax|ring me|ring us)\b(?: me| us)?(?: on| at| no)?[ .:]{0,3})\(?\d(?:[ ()./-]{0,2}\d){6,14}/gi
    ],
    'payment or contact outside the marketplace': [
        /\b(?:pay ?pal|venmo|zelle|cash ?app|revolut|western union|moneygram|bitcoin|iban|whats ?app|telegram|wechat|(?:bank|wire) transfer|pay (?:me|us) direct(?:ly)?|cash on (?:collection|delivery|pickup))\b/gi
    ]
};

type Text = Pick<ListingRow, 'title' | 'description' | 'make' | 'model' | 'part_number' | 'also_fits'>;

export function contactFlags({ title, description, make, model, part_number, also_fits }: Text): ListingFlag[] {
    const fitment = also_fits.flatMap((row) => [row.make, row.model]);
    const text = [title, description, make, model, part_number, ...fitment].join('\n').normalize('NFKC');
    const isPartNumber = (match: string) =>
        /^[\d .-]+$/.test(match) && cleanReference(match) === cleanReference(part_number ?? '');
    const found = Object.entries(CONTACT_PATTERNS).flatMap(([what, patterns]) => {
        const match = patterns.flatMap((pattern) => text.match(pattern) ?? []).find((hit) => !isPartNumber(hit));
        return match ? [`${what} (“${match}”)`] : [];
    });
    return found.length ? [{ kind: 'contact_details', detail: `The text may hold ${found.join(', ')}.` }] : [];
}

/** Which of these photos another seller has used too. */
async function reusedPhotos({ db }: Reader, paths: string[]): Promise<Set<string>> {
    if (!paths.length) return new Set();
    const reused = await db
        .selectFrom('uploads as photo')
        .select('photo.path')
        .where('photo.path', 'in', paths)
        // With `exists` the planner may read every fingerprint. This way it looks up each photo's own.
        .innerJoinLateral(
            ({ selectFrom }) =>
                selectFrom('uploads as other')
                    .select('other.owner_id')
                    .whereRef('other.fingerprint', '=', 'photo.fingerprint')
                    .whereRef('other.owner_id', '<>', 'photo.owner_id')
                    .where('other.discard_at', 'is', null)
                    .orderBy('other.owner_id')
                    .limit(1)
                    .as('twin'),
            (join) => join.onTrue()
        )
        .execute();
    return new Set(reused.map(({ path }) => path));
}

/** Hints for the reviewer, which never decide anything. Returns a function that gives each listing's flags. */
export async function flagsFor(ctx: Reader, listings: ListingRow[]): Promise<(listing: ListingRow) => ListingFlag[]> {
    const reused = await reusedPhotos(
        ctx,
        listings.flatMap((listing) => listing.photo_paths)
    );
    return (listing) => {
        const numbers = listing.photo_paths.flatMap((path, i) => (reused.has(path) ? [i + 1] : []));
        const detail = `Another seller has used the same picture as photo ${numbers.join(', ')}.`;
        return [...(numbers.length ? [{ kind: 'reused_photo', detail } as const] : []), ...contactFlags(listing)];
    };
}
