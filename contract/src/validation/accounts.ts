import type { AddressInput, ApplicationInput, PayoutInput, ProfileInput, SignUpInput } from '../api/accounts';
import type { FieldErrors } from '../api/common';
import { addressFormat } from '../countries';
import { LIMITS } from '../limits';
import { cleanLine, countryFault, fieldErrors, lengthOf, requiredText, tooLong, type Fault } from './rules';

export const cleanEmail = (typed: string): string => cleanLine(typed).toLowerCase();

const EMAIL = /^[^\s@<>()[\],;:"\\]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;

export const emailFault = (typed: string): Fault =>
    (typed.length > 254 || !EMAIL.test(cleanEmail(typed))) && 'Enter an email address, such as name@example.com.';

export function passwordFault(password: string): Fault {
    const { min, maxBytes } = LIMITS.passwordLength;
    if (lengthOf(password) < min) return `Use at least ${min} characters.`;
    // bcrypt would silently ignore the rest.
    const bytes = new TextEncoder().encode(password.normalize('NFC')).length;
    return bytes > maxBytes && `Use at most ${maxBytes} characters, or fewer with accents or symbols.`;
}

export const profileErrors = (input: ProfileInput): FieldErrors =>
    fieldErrors({
        display_name: requiredText(input.display_name, LIMITS.nameLength, 'Enter your name.'),
        country: countryFault(input.country)
    });

export const signUpErrors = (input: SignUpInput): FieldErrors => ({
    ...fieldErrors({ email: emailFault(input.email), password: passwordFault(input.password) }),
    ...profileErrors(input)
});

export function addressErrors(input: AddressInput): FieldErrors {
    const { needsPostcode, needsRegion, postcodeLabel, regionLabel } = addressFormat(input.country);
    const line = (text: string | null | undefined, needed: boolean, what: string, max: number = LIMITS.nameLength) =>
        needed ? requiredText(text, max, `Enter the ${what}.`) : tooLong(text, max);
    const phone = input.phone?.normalize('NFKC').trim();
    return fieldErrors({
        name: line(input.name, true, 'name of the person at this address'),
        line1: line(input.line1, true, 'street and number'),
        line2: tooLong(input.line2, LIMITS.nameLength),
        city: line(input.city, true, 'town or city'),
        region: line(input.region, needsRegion, regionLabel.toLowerCase()),
        postcode: line(input.postcode, needsPostcode, postcodeLabel.replace('Postcode', 'postcode'), 16),
        country: countryFault(input.country),
        phone: phone && !/^[+\d(][\d\s()./–-]{4,29}$/.test(phone) && 'Enter a phone number, such as +44 20 7946 0000.'
    });
}

/** A bank account or tracking number without the spaces and dashes that it is printed with. */
export const cleanReference = (typed: string): string =>
    typed
        .normalize('NFKC')
        .replace(/[\s.\p{Pd}]/gu, '')
        .toUpperCase();

function accountNumberFault(number: string): Fault {
    if (!/^[A-Z\d]{5,34}$/.test(number)) return 'Enter an IBAN or an account number.';
    if (!/^[A-Z]{2}\d{2}.{11,}/.test(number)) return false;
    const digits = [...number.slice(4), ...number.slice(0, 4)].map((character) => parseInt(character, 36)).join('');
    return BigInt(digits) % 97n !== 1n && 'This IBAN has a typing mistake: its check digits do not agree.';
}

export const payoutErrors = (input: PayoutInput): FieldErrors =>
    fieldErrors({
        account_holder: requiredText(input.account_holder, LIMITS.nameLength, 'Enter the name on the account.'),
        account_number: accountNumberFault(cleanReference(input.account_number)),
        bank_code: tooLong(input.bank_code, 34)
    });

export function applicationErrors({ business_name, country, specialities, document_paths }: ApplicationInput) {
    return fieldErrors({
        business_name: requiredText(business_name, LIMITS.nameLength, 'Enter the name you trade under.'),
        country: countryFault(country),
        specialities:
            (specialities.length === 0 && 'Name at least one make or kind of part.') ||
            (specialities.length > LIMITS.specialities && `Name at most ${LIMITS.specialities}.`) ||
            specialities.map((speciality) => tooLong(speciality, LIMITS.nameLength)).find(Boolean),
        document_paths:
            !(document_paths.length >= 1 && document_paths.length <= LIMITS.documents) &&
            `Add 1 to ${LIMITS.documents} documents.`
    });
}
