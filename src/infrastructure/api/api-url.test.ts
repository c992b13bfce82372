import { parseApiUrl } from './api-url';

describe('parseApiUrl', () => {
  it('refuses plain http in a release build', () => {
    expect(() => parseApiUrl('http://kontor.example', false)).toThrow('must start with "https://"');
  });

  it('accepts plain http in a development build', () => {
    expect(parseApiUrl('http://localhost:4000', true)).toBe('http://localhost:4000');
  });

  it('removes a trailing slash', () => {
    expect(parseApiUrl('https://kontor.example/', false)).toBe('https://kontor.example');
  });

  it('names the variable when it is missing', () => {
    expect(() => parseApiUrl(undefined, true)).toThrow('EXPO_PUBLIC_API_URL');
  });
});
