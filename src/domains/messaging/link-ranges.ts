import { getLocales } from 'expo-localization';
import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js/min';
import { find as findLinks } from 'linkifyjs';
import type { FormattedRange } from './formatted-range';

// Customers write this text, so a link must not open a local file or another app's scheme.
const ALLOWED_URL_PATTERN = /^(https?:\/\/|mailto:)/i;

function findAddressRanges(text: string): FormattedRange[] {
  return findLinks(text, { defaultProtocol: 'https' })
    .filter(({ href }) => ALLOWED_URL_PATTERN.test(href))
    .map(({ start, end, href }) => ({ start, end, format: 'link', url: href }));
}

function findPhoneNumberRanges(text: string): FormattedRange[] {
  // Skips the native call for the region and the costly matcher.
  if (!/\d\d/.test(text)) return [];
  const regionCode = getLocales()[0].regionCode ?? '';
  const matches = findPhoneNumbersInText(text, isSupportedCountry(regionCode) ? regionCode : undefined);
  return matches.map((match) => ({
    start: match.startsAt,
    end: match.endsAt,
    format: 'link',
    url: match.number.getURI(),
  }));
}

/** Finds web addresses, email addresses and phone numbers. A national number is read in the phone's region. */
export function findLinkRanges(text: string): FormattedRange[] {
  const addressRanges = findAddressRanges(text);
  const phoneNumberRanges = findPhoneNumberRanges(text).filter((phoneNumber) =>
    addressRanges.every(({ start, end }) => phoneNumber.end <= start || phoneNumber.start >= end),
  );
  return [...addressRanges, ...phoneNumberRanges];
}
