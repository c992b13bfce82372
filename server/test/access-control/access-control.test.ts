import { beforeAll, describe, expect, it } from 'vitest';
import { MEMBER_ROLES } from '../../src/modules/members/members.policy.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestVisitor } from '../factories/conversation.factory.ts';
import { createClient } from '../support/http-client.ts';
import { accessCases, callRoute, routes } from './access-cases.ts';

const protectedRoutes = routes.filter(({ access }) => access !== 'public');
const memberRoutes = routes.filter(({ access }) => MEMBER_ROLES.includes(access));
const recordRoutes = routes.filter(({ operationId }) => typeof accessCases[operationId] === 'function');

describe('access control', () => {
  let company;
  let visitor;

  beforeAll(async () => {
    company = await createTestCompany({ name: 'Other Company' });
    visitor = await createTestVisitor(company);
  });

  it('has a case for every route', () => {
    expect(Object.keys(accessCases).sort()).toEqual(routes.map(({ operationId }) => operationId).sort());
  });

  it.each(routes)('$operationId is public only if its case says so', (route) => {
    expect(route.access === 'public').toBe(accessCases[route.operationId] === 'public');
  });

  it.each(protectedRoutes)('$operationId returns 401 without a token', async (route) => {
    const response = await callRoute(createClient(), route);

    expect(response.status).toBe(401);
  });

  it.each(memberRoutes)('$operationId returns 401 for a web chat token', async (route) => {
    const response = await callRoute(visitor.client, route);

    expect(response.status).toBe(401);
  });

  it.each(memberRoutes.filter(({ access }) => access !== 'member'))(
    '$operationId returns 403 below the role $access',
    async (route) => {
      const lowerRole = MEMBER_ROLES[MEMBER_ROLES.indexOf(route.access) - 1];

      const response = await callRoute(company[lowerRole].client, route);

      expect(response.status).toBe(403);
    },
  );

  it.each(recordRoutes)("$operationId hides another company's records", async (route) => {
    const owner = await createTestCompany();
    const { privateText, ownerClient = owner.admin.client, ...request } = await accessCases[route.operationId](owner);
    const foreignClient = route.access === 'visitor' ? visitor.client : company.admin.client;

    const foreignResponse = await callRoute(foreignClient, route, request);
    const ownerResponse = await callRoute(ownerClient, route, request);

    expect(ownerResponse.status, ownerResponse.text).toBeLessThan(300);
    if (privateText) {
      expect(ownerResponse.text).toContain(privateText);
      expect(foreignResponse.text).not.toContain(privateText);
    } else {
      expect(foreignResponse.status).toBe(404);
    }
  });
});
