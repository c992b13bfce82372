import supertest from 'supertest';
import { server } from './test-server.ts';

/** `token` is a bearer token, or a function that returns one for each request. */
export function createClient(token?, baseUrl = server.url) {
  async function sendRequest(method, path, body?, headers = {}) {
    const bearerToken = typeof token === 'function' ? await token() : token;
    const request = supertest(baseUrl)[method](path);
    if (bearerToken) request.auth(bearerToken, { type: 'bearer' });
    return request.send(body).serialize(JSON.stringify).set(headers);
  }

  return {
    sendRequest,
    get: (path) => sendRequest('get', path),
    post: (path, body?) => sendRequest('post', path, body),
    put: (path, body?) => sendRequest('put', path, body),
    patch: (path, body?) => sendRequest('patch', path, body),
    delete: (path, body?) => sendRequest('delete', path, body),
  };
}
