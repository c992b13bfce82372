import { randomUUID } from 'node:crypto';
import { serverModules } from '../../src/server-modules.ts';

const caseFiles = import.meta.glob('./*.cases.ts', { eager: true, import: 'accessCases' });

/*
 * Each `*.cases.ts` file maps operation ids to one of:
 * - 'public': the route needs no token.
 * - 'no_record_id': it takes no record id and returns only the caller's own data.
 * - A function that creates records in the `owner` company and returns the request: `{ params, query, body }`.
 *   Another company must get 404 for it, and the owner (its admin, or `ownerClient`) must succeed.
 *   With `privateText`, the route is a list: the owner's response contains the text, another company's does not.
 */
export const accessCases = Object.assign({}, ...Object.values(caseFiles));

export const routes = serverModules.flatMap((module) => module.routes ?? []);

/** A path parameter that `params` lacks gets a random id. */
export function callRoute(client, route, { params = {}, query = {}, body = undefined, headers = {} } = {}) {
  const path = route.path.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(String(params[name] ?? randomUUID()).toWellFormed()),
  );
  const queryEntries = Object.entries(query).flatMap(([name, value]) => [value].flat().map((item) => [name, item]));
  return client.sendRequest(route.method, `${path}?${new URLSearchParams(queryEntries)}`, body, headers);
}
