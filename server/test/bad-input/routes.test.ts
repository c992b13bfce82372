import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { callRoute, routes } from '../access-control/access-cases.ts';
import { startCloudApi } from '../support/cloud-api.ts';
import { server } from '../support/test-server.ts';
import { applyMutation, createMutationArbitrary, REQUEST_PARTS } from './mutations.ts';
import { createValidRequest } from './valid-requests.ts';

const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const SCALE = Number(process.env.BAD_INPUT_SCALE ?? 1);

// Every generated mutation goes through the route's schemas. Sending one costs far more, so only some are sent.
const GENERATED_COUNT = 150 * SCALE;
const MAX_SENT_COUNTS = { header: SCALE, invalid: 2 * SCALE, valid: 12 * SCALE };

// What a route answers once an earlier request has used up its token, a version, a unique name or a rate limit.
const CONSUMED_STATE_STATUSES = [401, 409, 410, 429];

function passesValidation(route, request) {
  return REQUEST_PARTS.every((part) => route[part]?.safeParse(request[part] ?? {}).success ?? true);
}

function classifyRequest(route, request) {
  if (request.headers) return 'header';
  return passesValidation(route, request) ? 'valid' : 'invalid';
}

function selectMutations(route, request) {
  const parameters = { seed: SEED + routes.indexOf(route), numRuns: GENERATED_COUNT, unbiased: true };
  const mutationsByKind = { valid: new Map(), invalid: new Map(), header: new Map() };
  for (const mutation of fc.sample(createMutationArbitrary(route, request), parameters)) {
    const mutatedRequest = applyMutation(request, mutation);
    mutationsByKind[classifyRequest(route, mutatedRequest)].set(JSON.stringify(mutatedRequest), mutation);
  }
  return Object.entries(mutationsByKind).flatMap(([kind, mutations]) =>
    [...mutations.values()].slice(0, MAX_SENT_COUNTS[kind]),
  );
}

async function sendMutation(route, validRequest, mutation) {
  // With a repeated id, a route returns its first result without reading the other fields.
  const body = validRequest.body?.id ? { ...validRequest.body, id: randomUUID() } : validRequest.body;
  const { client, ...request } = applyMutation({ ...validRequest, body }, mutation);
  const { status } = await callRoute(client, route, request);
  return { status, request: JSON.stringify(request) };
}

describe(`generated bad input with BAD_INPUT_SEED=${SEED}`, () => {
  beforeEach(async () => {
    await startCloudApi();
    await server.runtime.database.deleteFrom('rateLimits').execute();
  });

  it.each(routes)('causes no server error in $operationId', async (route) => {
    let validRequest = await createValidRequest(route);
    expect(passesValidation(route, validRequest), 'valid-requests.ts has no request for the route').toBe(true);

    const results = [];
    let hasChangedState = false;
    for (const mutation of selectMutations(route, validRequest)) {
      let result = await sendMutation(route, validRequest, mutation);
      if (hasChangedState && CONSUMED_STATE_STATUSES.includes(result.status)) {
        validRequest = await createValidRequest(route);
        hasChangedState = false;
        result = await sendMutation(route, validRequest, mutation);
      }
      hasChangedState ||= result.status < 300;
      results.push(result);
    }

    expect(results.filter(({ status }) => status >= 500)).toEqual([]);
  });
});
