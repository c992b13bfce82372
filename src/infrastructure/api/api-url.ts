/** Returns the server address that the bundle was built with. Only a development build accepts plain http. */
export function parseApiUrl(apiUrl: string | undefined, isDevelopmentBuild: boolean): string {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the server address when the app is bundled.');
  if (!isDevelopmentBuild && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with "https://" in a release build, but is "${apiUrl}".`);
  }
  return apiUrl.replace(/\/+$/, '');
}
