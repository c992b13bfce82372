const VARIANT_RULES: [pattern: RegExp, replacement: string][] = [
  // Brazil added a ninth digit to mobile numbers, which older accounts lack. Numbers from 2 to 5 are landlines.
  [/^55(\d{2})9([6-9]\d{7})$/, '55$1$2'],
  [/^(?<prefix>55\d{2})(?<subscriber>[6-9]\d{7})$/, '$<prefix>9$<subscriber>'],
  // Mexico dropped the 1 before mobile numbers, which WhatsApp may keep.
  [/^521(\d{10})$/, '52$1'],
  [/^52(\d{10})$/, '521$1'],
  // Argentine mobile numbers are often stored without their 9. It is never added: that form may be a landline.
  [/^549(\d{10})$/, '54$1'],
];

/** Returns `waId` and the other digit strings that denote the same phone. */
export function listPhoneVariants(waId: string): string[] {
  const matchingRules = VARIANT_RULES.filter(([pattern]) => pattern.test(waId));
  return [waId, ...matchingRules.map(([pattern, replacement]) => waId.replace(pattern, replacement))];
}
