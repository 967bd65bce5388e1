import {
    addressErrors,
    cleanLine,
    cleanText,
    draftErrors,
    emailFault,
    EMPTY_LISTING,
    listingErrors,
    passwordFault,
    payoutErrors
} from '../src';

test('text is stored with Unix line ends, composed accents and no control characters', () => {
    expect(cleanText(' Cafe\u0301\r\nracer\0\r500 ')).toBe('Café\nracer\n500');
    expect(cleanLine('Norton \n\tCommando')).toBe('Norton Commando');
});

test.each([' Rider@Example.COM ', "o'neil+parts@mail.example.org", 'jörg@münchen.example'])(
    '%s is an email address',
    (email) => expect(emailFault(email)).toBe(false)
);

test.each(['', 'rider', 'rider@example', 'a b@example.com', 'a@example.com,b@example.com', 'a@example..com'])(
    '"%s" is not an email address',
    (email) => expect(emailFault(email)).toMatch('Enter an email')
);

test('a password has at least 8 characters and at most 72 bytes', () => {
    expect(passwordFault('x'.repeat(7))).toMatch('at least 8');
    expect(passwordFault('x'.repeat(72))).toBe(false);
    expect(passwordFault('é'.repeat(37))).toMatch('at most 72');
});

test.each([
    [{ country: 'HK' }, []],
    [{ country: 'AE' }, []],
    [{ country: 'DE' }, ['postcode']],
    [{ country: 'US' }, ['region', 'postcode']],
    [{ country: 'AU', postcode: '3000' }, ['region']],
    [{ country: 'CA', postcode: 'K1A 0B1', region: 'ON' }, []],
    [{ country: 'ZZ', postcode: '1' }, ['country']],
    [{ country: 'HK', phone: '+852 (0) 2123-4567' }, []],
    [{ country: 'HK', phone: 'ask me', city: ' ' }, ['city', 'phone']]
])('an address with %j is at fault in %j', (fields, faults) => {
    expect(Object.keys(addressErrors({ name: 'Sample Rider', line1: '1 High St', city: 'Town', ...fields }))).toEqual(
        faults
    );
});

test('an IBAN is checked, however it is spaced', () => {
    const faultOf = (account_number) => payoutErrors({ account_holder: 'Sample Rider', account_number }).account_number;
    expect(faultOf('gb82 west 1234 5698 7654 32')).toBeUndefined();
    expect(faultOf('0001-2345-6789')).toBeUndefined();
    expect(faultOf('GB82 WEST 1234 5698 7654 23')).toMatch('check digits');
});

describe('a listing', () => {
    const rules = { currentYear: 2025, currencies: ['USD', 'JPY'] };
    const fit = { make: 'BSA', model: 'A65', year_from: 1962, year_to: 1972 };

    test('may be empty as a draft, but not when submitted', () => {
        expect(draftErrors({ ...EMPTY_LISTING, title: 'Hub' }, rules)).toEqual({});
        const needed = Object.keys(listingErrors(EMPTY_LISTING, rules));
        expect(Object.keys(EMPTY_LISTING).filter((field) => !needed.includes(field))).toEqual([
            'also_fits',
            'part_number',
            'description'
        ]);
    });

    test.each([
        ['price_cents', { price_cents: 99, currency: 'JPY' }, '¥100 to ¥100,000,000'],
        ['price_cents', { price_cents: 100.5 }, 'Enter a price'],
        ['currency', { currency: 'EUR' }, 'USD, JPY'],
        ['year_to', { year_from: 1970, year_to: 1969 }, 'cannot be before'],
        ['year_from', { year_from: 2026 }, '1885 to 2025'],
        ['quantity', { quantity: 0 }, '1 to 99'],
        ['weight_g', { weight_g: 0 }, 'above 0'],
        ['description', { description: 'x'.repeat(5001) }, '5,000'],
        ['photo_paths', { photo_paths: Array(11).fill('a.jpg') }, '1 to 10'],
        ['also_fits', { also_fits: Array(21).fill(fit) }, 'at most 20'],
        ['also_fits', { also_fits: [fit, { ...fit, model: '' }] }, 'Row 2: Enter the model']
    ])('is refused a bad %s even as a draft (%#)', (field, content, cause) => {
        expect(draftErrors({ ...EMPTY_LISTING, ...content }, rules)).toEqual({
            [field]: expect.stringContaining(cause)
        });
    });
});
