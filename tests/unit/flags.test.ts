import { contactFlags } from '../../src/services/review/flags';

const flagsOf = (fields) =>
    contactFlags({
        title: 'Cylinder head',
        description: '',
        make: 'BSA',
        model: 'A65',
        part_number: null,
        also_fits: [],
        ...fields
    });

test.each([
    ['Mail parts@example.com', 'an email address'],
    ['parts [at] example [dot] com', 'an email address'],
    ['ｐａｒｔｓ＠example.com', 'an email address'],
    ['More at https://example.org/parts', 'a link'],
    ['See example.com', 'a link'],
    ['+44 20 7946 0123', 'a phone number'],
    ['(937) 555-0142', 'a phone number'],
    ['937.555.0142', 'a phone number'],
    ['07700 900123', 'a phone number'],
    ['Call me on 9375550142', 'a phone number'],
    ['Cheaper by PayPal', 'outside the marketplace'],
    ['WhatsApp me', 'outside the marketplace']
])('"%s" is flagged as %s', (description, what) => {
    expect(flagsOf({ description })).toEqual([{ kind: 'contact_details', detail: expect.stringContaining(what) }]);
});

test.each([
    'Honda 12100-300-060',
    'Honda 90001-286-000',
    'Yamaha 256-11111-00-00',
    'Yamaha 360-14101-01',
    'Suzuki 09103-06020',
    'Kawasaki 11060-1234',
    'BMW 11 12 1 250 123',
    'BMW 11121250123',
    'Triumph 70-6348',
    'Norton 06-1234',
    'Harley-Davidson 16700-66A',
    'Ducati 0400.29.010',
    'Moto Guzzi 14 02 21 00',
    'Bosch 0 231 116 051',
    'Lucas 54041234',
    'Amal 930/300',
    'Fits 1963 1964 1965, bored +0.020',
    '50 bhp @ 7000 rpm'
])('"%s" is not flagged', (description) => expect(flagsOf({ description })).toEqual([]));

test('a number shaped like a phone number passes only as the listing’s own part number', () => {
    expect(flagsOf({ title: 'Piston 937-555-0142', part_number: '937 555 0142' })).toEqual([]);
    expect(flagsOf({ title: 'Piston 937-555-0142', part_number: '70-6348' })).toHaveLength(1);
});

test('contact details are found in the fitment too', () => {
    expect(flagsOf({ also_fits: [{ make: 'BSA', model: 'www.example.com' }] })).toHaveLength(1);
    expect(flagsOf({ part_number: '+44 20 7946 0123' })).toHaveLength(1);
});
