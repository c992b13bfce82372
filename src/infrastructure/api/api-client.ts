import axios, { type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { translateErasurePlaceholders } from '../i18n/erasure-placeholders';
import { client } from './generated/client.gen';
import { parseRequestError } from './request-error';
import { getTokenSession, type TokenSession } from './token-session';

const REQUEST_TIMEOUT_MS = 15_000;

function sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  return axios.request({ ...config, adapter: axios.defaults.adapter });
}

async function sendWithAccessToken(
  session: TokenSession,
  config: InternalAxiosRequestConfig,
  canRetry: boolean,
): Promise<AxiosResponse> {
  const accessToken = await session.getAccessToken();
  config.headers.setAuthorization(`Bearer ${accessToken}`);
  try {
    return await sendRequest(config);
  } catch (error) {
    const { code } = parseRequestError(error);
    session.handleErrorCode(code);
    if (code !== 'unauthenticated' || !canRetry) throw error;

    session.discardAccessToken(accessToken);
    return sendWithAccessToken(session, config, false);
  }
}

function sendApiRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const session = getTokenSession();
  // The generated functions pass `security` for every route that needs a token.
  const isTokenMissing = 'security' in config && !config.headers.hasAuthorization();
  return session && isTokenMissing ? sendWithAccessToken(session, config, true) : sendRequest(config);
}

export function configureApiClient(apiUrl: string): void {
  client.setConfig({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: sendApiRequest,
    responseTransformer: (data) => Promise.resolve(translateErasurePlaceholders(data)),
  });
}

export function getApiUrl(): string {
  return String(client.getConfig().baseURL);
}
