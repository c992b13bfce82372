import { beforeEach, describe, expect, it } from 'vitest';
import { callRoute, routes } from '../access-control/access-cases.ts';
import { createValidRequest } from '../bad-input/valid-requests.ts';
import { startCloudApi } from '../support/cloud-api.ts';

/** Also looks into the members of a union or an intersection. */
function hasIdProperty(schema) {
  const { shape = {}, options = [], left, right } = schema.def;
  return 'id' in shape || [...options, left, right].filter(Boolean).some(hasIdProperty);
}

describe('a retry that overlaps its first attempt', () => {
  beforeEach(async () => {
    await startCloudApi();
  });

  it.each(routes.filter(({ body }) => body && hasIdProperty(body)))('succeeds in $operationId', async (route) => {
    const { client, ...request } = await createValidRequest(route);

    const responses = await Promise.all([callRoute(client, route, request), callRoute(client, route, request)]);

    expect(responses.filter(({ status }) => status >= 300).map(({ body }) => body)).toEqual([]);
  });
});
