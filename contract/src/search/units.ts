import { isLetters, isNumber, isTight, isWord, isYear, joined, keyOf, type Piece } from './pieces';
import { isKnownWord, isModelLetters, isName } from './vocabulary';
import { isMeasure, yearsAt } from './years';

/** The most pieces that are ever joined into one term. */
export const LONGEST_RUN = 8;
export const SMALLEST_ENGINE = 50;

/** Whether the letters at `at` start a model of their own, as the second R does in "R100 R80". */
export function startsModel(pieces: readonly Piece[], at: number): boolean {
    const [letters, number] = [pieces[at], pieces[at + 1]];
    if (!isLetters(letters) || letters.gap === 'none' || !isNumber(number) || number.gap === 'stop') return false;
    if (letters.text.length > 1 || number.text.length > 1) return true;
    // The K2 of "CB750 K2" is a variant. A model with a small number has none like it, so "H1 S2" names two.
    return isNumber(pieces[at - 1]) && isLetters(pieces[at - 2]) && Number(pieces[at - 1]?.text) < SMALLEST_ENGINE;
}

const isSize = (piece?: Piece) => /^(?:[1-9]|1[0-4])(?:\d0|[27]5)$/.test(piece?.text ?? '');

/** Marks the numbers that continue a part number written with spaces, such as 11 12 1 255 001. */
function spacedGroups(pieces: readonly Piece[]): Set<Piece> {
    const isGroup = (at: number) => {
        const piece = pieces[at];
        if (!isNumber(piece) || piece.text.length > 5 || isTight(piece) || pieces[at + 1]?.gap === 'mark') return false;
        const endsModel = piece.gap === 'space' && piece.text.length < 5 && isModelLetters(pieces[at - 1]);
        return !endsModel && !isMeasure(pieces, at);
    };
    const continuing = new Set<Piece>();
    for (let start = 0, end = 1; start < pieces.length; start = end++) {
        if (!isGroup(start)) continue;
        while (pieces[end]?.gap === 'space' && isGroup(end)) end++;
        let groups = pieces.slice(start, end);
        // An engine size may stand on either side of the number, and "Honda 90 1972" is no number at all.
        const isYamahas = /^\d{3} \d{5}(?: \d\d)+$/.test(groups.map(({ text }) => text).join(' '));
        if (!isYamahas && isSize(groups[0]) && joined(groups.slice(1)).length >= 6) groups = groups.slice(1);
        if (isSize(groups.at(-1)) && joined(groups.slice(0, -1)).length === 6) groups = groups.slice(0, -1);
        if (isYear(groups.at(-1)) && start > 0 && /^\d[05]$/.test(groups.at(-2)?.text ?? '')) groups.pop();
        const isList = groups.every(({ text }) => /^[1-9]\d{2,3}$/.test(text));
        if (!isList && joined(groups).length >= 6) for (const group of groups.slice(1)) continuing.add(group);
    }
    return continuing;
}

/** A word that means something by itself, however short: gasket, oil. */
export const isPlainWord = (piece?: Piece): boolean =>
    isWord(piece) || (isLetters(piece) && piece.text.length > 2 && isKnownWord(piece.text));

/** Whether the piece at `at` loses its meaning when it is matched apart from the one before it. */
function clings(pieces: readonly Piece[], at: number): boolean {
    const [earlier, before, piece, next] = [pieces[at - 2], pieces[at - 1], pieces[at], pieces[at + 1]];
    if (!before || !piece || piece.gap === 'stop') return false;
    if (isLetters(before) && isLetters(piece)) {
        if ((before.text.length > 1 && piece.text.length > 1) || (isNumber(next) && isTight(next))) return false;
        // "Honda S 90" holds no Hondas.
        return isTight(piece) || (before.gap !== 'none' && piece.text !== 's' && isName(keyOf([before, piece])));
    }
    // The D of "H-D 1200" is taken.
    if (isLetters(before) && before.gap !== 'none' && piece.gap === 'space') {
        return before.text.length === 1 && !(isTight(before) && isLetters(earlier));
    }
    if (isPlainWord(before) || isPlainWord(piece)) return false;

    const followsModel = isNumber(before) && before.gap !== 'stop' && isModelLetters(earlier);
    if (isTight(piece)) return !(followsModel && startsModel(pieces, at) && !/^[-.]$/.test(earlier.separator));
    if (!followsModel || piece.text.length > 1) return false;
    // CB750 F is a variant, and so is BMW's R75 5. T140 5 speed is not.
    return isLetters(piece) ? !isTight(next) : earlier.text === 'r' && next?.text !== 'speed';
}

/** The pieces from `start` up to `end`, which must be matched together: CB750F, 71-3698, O-ring. */
export interface Unit {
    start: number;
    end: number;
}

export function unitsOf(pieces: readonly Piece[]): Unit[] {
    const groups = spacedGroups(pieces);
    const units: Unit[] = [];
    for (const [at, piece] of pieces.entries()) {
        const unit = units.at(-1);
        const isOpen = unit && at - unit.start < LONGEST_RUN;
        const endsYears = unit && isLetters(piece) && yearsAt(pieces, unit.start)?.length === at - unit.start;
        if (isOpen && !endsYears && (groups.has(piece) || clings(pieces, at))) unit.end++;
        else units.push({ start: at, end: at + 1 });
    }
    return units;
}
