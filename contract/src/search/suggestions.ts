import type { Fitment, SuggestionQuery } from '../api/listings';
import { fieldClauses, fieldTerm, fitmentsOf, fitmentTerms, meetsClauses } from './matching';
import { joined, piecesOf } from './pieces';
import type { Clause } from './query';
import { remembered } from './remembered';

const INDEXED_START = 6;

/** The same for every spelling of a make or model: "R 75/5" and "r75-5". */
export const nameKey = (name: string): string => joined(piecesOf(name));

/** The name from each of its words on: "t140bonneville" and "bonneville". */
function tailsOf(name: string): string[] {
    const pieces = piecesOf(name);
    return pieces.flatMap(({ gap }, at) => (gap === 'none' ? [] : [joined(pieces.slice(at))]));
}

const startTerm = (field: SuggestionQuery['field'], text: string, length = INDEXED_START) =>
    fieldTerm(field, `^${[...text].slice(0, length).join('')}`);

const startTerms = (field: SuggestionQuery['field']) =>
    remembered((name): readonly string[] =>
        tailsOf(name).flatMap((tail) => Array.from({ length: INDEXED_START }, (_, i) => startTerm(field, tail, i + 1)))
    );
const [makeStarts, modelStarts] = [startTerms('make'), startTerms('model')];

/** The terms by which a listing's makes and models are suggested. Unlike in a search, CB7 leads to CB750. */
export const nameTerms = (listing: Fitment & { also_fits: Fitment[] }): string[] =>
    fitmentsOf(listing).flatMap(({ make, model }) => [...makeStarts(make), ...modelStarts(model)]);

/** Clauses that find the listings with something to suggest, and a test of which of their rows to suggest from. */
export function nameSuggester({ field, q = '', make }: SuggestionQuery): {
    clauses: Clause[];
    accepts(row: Fitment): boolean;
} {
    const typed = nameKey(q);
    const ofMake = field === 'model' ? fieldClauses('make', make) : [];
    const asFilter = fieldClauses(field, q);
    return {
        clauses: [...ofMake, ...asFilter.map((clause) => [...clause, startTerm(field, typed)])],
        accepts(row) {
            const terms = fitmentTerms(row);
            const isBegun = tailsOf(row[field]).some((tail) => tail.startsWith(typed));
            return meetsClauses(terms, ofMake) && (isBegun || meetsClauses(terms, asFilter));
        }
    };
}
