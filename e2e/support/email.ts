import { randomUUID } from 'node:crypto';
import { createConversation, createMemberClient, createUniqueEmail } from './api';
import { getButton } from './app';

/** Connects a channel that sends through the dev server's SMTP sink. */
export async function connectEmail(company) {
  const admin = await createMemberClient(company, 'elena');
  const settings = {
    address: 'hello@alderandoak.example',
    senderName: 'Alder & Oak',
    signature: 'Furniture made in Bristol',
    smtp: { ...company.smtpServer, security: 'none', username: '' },
    imap: null,
  };
  const credentials = { inboundSecret: randomUUID() };
  return admin.post('/channels', { id: randomUUID(), type: 'email', name: 'Customer care', settings, credentials });
}

/** Opens the dev page as a customer, and returns their address. It is unique, since all tests share one SMTP server. */
export async function openCustomerMailbox(page, channel) {
  await page.goto(`${process.env.E2E_API_URL}/dev/email?channelId=${channel.id}`);
  const address = createUniqueEmail('nora');
  await page.getByLabel('Your address').fill(address);
  return address;
}

/** Returns the id of a web chat whose visitor gave `email` and is not connected. */
export async function createAbandonedChat(company, email) {
  return (await createConversation(company, { name: 'Felix Brandt', email, body: 'Do you ship to Ireland?' })).id;
}

export async function sendFirstEmail(page, subject, body) {
  await page.getByLabel('Subject').fill(subject);
  await page.getByRole('textbox', { name: 'Message', exact: true }).fill(body);
  await getButton(page, 'Send email').click();
}
