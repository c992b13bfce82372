import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

/** Returns E.164, or undefined when `text` cannot be a phone number. A national number belongs to `country`. */
export function normalizePhone(text: string, country: string): string | undefined {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  // 00 is written for + even in countries that dial another international prefix.
  for (const candidate of [text, text.replace(/^\s*00/, '+')]) {
    const phoneNumber = parsePhoneNumberFromString(candidate, defaultCountry);
    if (phoneNumber?.isPossible()) return phoneNumber.number;
  }
  return undefined;
}

export function isPhoneSearch(search: string): boolean {
  return /^[\d\s+()./-]+$/.test(search) && /[1-9]/.test(search);
}

/** The digits that the E.164 form of a fully or partly typed number contains. */
export function getPhoneSearchDigits(search: string, country: string): string[] {
  const typedDigits = search.replace('(0)', '').replace(/\D/g, '').replace(/^0+/, '');
  const phone = normalizePhone(search, country);
  return phone && !phone.includes(typedDigits) ? [typedDigits, phone] : [typedDigits];
}
