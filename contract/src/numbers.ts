export type Parsed = { value: number; error?: undefined } | { value?: undefined; error: string };

const GROUPED = /^[1-9]\d{0,2}(?:(?:([.,])\d{2,3})(?:\1\d{2,3})*)$/;

// Between digits, a space or an apostrophe can only mark thousands. "12 50" and 5'6 are two numbers.
const STRAY_GAP = /\d[\s'’]+(?!\d{3}(?!\d))\d/;

/** Digits with thousands marks removed, or null if the marks are not where thousands marks go. */
function ungrouped(text: string): string | null {
    if (/^\d*$/.test(text)) return text;
    return GROUPED.test(text) && /[.,]\d{3}$/.test(text) ? text.replace(/[.,]/g, '') : null;
}

/**
 * Reads a number typed with either decimal mark, as a whole count of 10^-decimals, without floating point.
 * "1,234" is refused whenever a fraction is possible, since it could mean two numbers.
 */
export function parseScaled(typed: string, decimals: number): Parsed {
    const spaced = typed.normalize('NFKC');
    const text = spaced.replace(/\s|['’](?=\d)/g, '');
    const unreadable = { error: `Enter a number, such as ${decimals ? '12.50' : '1250'}.` };
    if (STRAY_GAP.test(spaced) || !/^[\d.,]*\d[.,]?$/.test(text)) return unreadable;
    if (text.length > 20) return { error: 'That number is too large.' };

    const [, before = text, mark = '', after = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
    const asThousands = ungrouped(text);
    const whole = mark && !before.includes(mark) ? ungrouped(before) : null;
    if (asThousands !== null && whole !== null && decimals > 0) {
        const fraction = after.replace(/0+$/, '');
        const small = fraction ? `${whole}.${fraction}` : whole;
        return { error: `This could mean ${asThousands} or ${small}. Type it without a thousands mark.` };
    }
    if (asThousands !== null) return { value: Number(asThousands + '0'.repeat(decimals)) };
    if (whole === null) return unreadable;

    const fraction = after.replace(/0+$/, '');
    if (fraction.length > decimals) {
        return { error: decimals ? `Use at most ${decimals} decimal places.` : 'Use a whole number.' };
    }
    return { value: Number(whole + fraction.padEnd(decimals, '0')) };
}

/** The reverse of `parseScaled`: 1250 with two decimals is "12.50". */
export function scaledToText(value: number, decimals: number): string {
    const digits = String(value).padStart(decimals + 1, '0');
    return decimals ? `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}` : digits;
}
