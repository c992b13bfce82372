import { randomUUID } from 'node:crypto';
import { createApiClient, createMemberClient } from './api';

/** Opens the dev page as a customer with a new address, since all tests share one SMTP server. */
export async function openCustomerMailbox(page, company) {
  const { items } = await (await createMemberClient(company, 'elena')).get('/channels');
  await page.goto(`${process.env.E2E_API_URL}/dev/email?channelId=${items.find(({ type }) => type === 'email').id}`);
  const address = `nora.${randomUUID().slice(0, 6)}@ellis.example`;
  await page.getByLabel('Your address').fill(address);
  return address;
}

/** Returns the id of a web chat whose visitor gave `email` and is not connected. */
export async function createAbandonedChat(company, email) {
  const name = 'Felix Brandt';
  const { token } = await createApiClient().post('/webchat/sessions', { widgetKey: company.widgetKey, name, email });
  await createApiClient(token).post('/webchat/messages', { id: randomUUID(), body: 'Do you ship to Ireland?' });
  const { items } = await (await createMemberClient(company, 'elena')).get('/conversations');
  return items.find(({ contactName }) => contactName === name).id;
}
