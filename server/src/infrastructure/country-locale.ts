/** Returns the code of the country's main language: "es" for "MX". */
export function getCountryLanguage(country: string): string {
  return new Intl.Locale('und', { region: country }).maximize().language;
}

/** Returns the BCP 47 tag of the country's main language: "es-ES" for "ES". */
export function getCountryLocale(country: string): string {
  return `${getCountryLanguage(country)}-${country}`;
}
