/** Returns the BCP 47 tag of the country's main language: "es-ES" for "ES". */
export function getCountryLocale(country: string): string {
  return `${new Intl.Locale('und', { region: country }).maximize().language}-${country}`;
}
