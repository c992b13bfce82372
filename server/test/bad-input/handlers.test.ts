import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestEmailChannel } from '../factories/email.factory.ts';
import { requestTestUpload, uploadTestFile } from '../factories/file.factory.ts';
import { createTestWhatsappChannel } from '../factories/whatsapp.factory.ts';
import { startCloudApi } from '../support/cloud-api.ts';
import { server } from '../support/test-server.ts';
import { BAD_HEADERS } from './bad-values.ts';

const BAD_SEGMENTS = ['%00', '%', '%ED%A0%BD', '%2F..%5C', 'e30.e30.', 'a'.repeat(5000)];

async function listServerErrors(method, requests) {
  const serverErrors = [];
  for (const { path, headers = {} } of requests) {
    const body = method === 'get' ? undefined : Buffer.from('\0\xff{');
    const request = supertest(server.url)[method](path).set(headers);
    const { status } = await request.serialize((bytes) => bytes).send(body);
    if (status >= 500) serverErrors.push({ path, headers, status });
  }
  return serverErrors;
}

describe('a handler outside the JSON API', () => {
  it.each([
    ['get', '/avatars/:segment'],
    ['get', '/open/:segment'],
    ['get', '/web/assets/:segment'],
    ['put', '/file-content/upload/:segment'],
    ['get', '/file-content/original/:segment'],
    ['get', '/file-content/thumbnail/:segment'],
    ['get', '/file-content/contact-archive/:segment'],
    ['get', '/channels/:segment/whatsapp-webhook'],
    ['post', '/channels/:segment/whatsapp-webhook'],
    ['post', '/channels/:segment/inbound-email'],
  ])('has no server error for a malformed path in %s %s', async (method, pathPattern) => {
    const requests = BAD_SEGMENTS.map((segment) => ({ path: pathPattern.replace(':segment', segment) }));

    expect(await listServerErrors(method, requests)).toEqual([]);
  });

  it.each([
    {
      description: 'an upload',
      method: 'put',
      createRequest: async ({ member }) => ({
        path: new URL((await requestTestUpload(member)).body.target.url).pathname,
      }),
    },
    {
      description: 'a download',
      method: 'get',
      createRequest: async ({ member }) => {
        const { url } = (await member.client.get(`/files/${await uploadTestFile(member)}`)).body;
        return { path: new URL(url).pathname };
      },
    },
    {
      description: 'a WhatsApp webhook',
      method: 'post',
      createRequest: async (company) => {
        await startCloudApi();
        return { path: `${(await createTestWhatsappChannel(company)).path}/whatsapp-webhook` };
      },
    },
    {
      description: 'an inbound email',
      method: 'post',
      createRequest: async (company) => {
        const { path, input } = await createTestEmailChannel(company);
        return {
          path: `${path}/inbound-email`,
          headers: { authorization: `Bearer ${input.credentials.inboundSecret}` },
        };
      },
    },
  ])('has no server error for a malformed header of $description', async ({ method, createRequest }) => {
    const { path, headers } = await createRequest(await createTestCompany());
    const requests = BAD_HEADERS.map(([name, value]) => ({ path, headers: { ...headers, [name]: value } }));

    expect(await listServerErrors(method, requests)).toEqual([]);
  });
});
