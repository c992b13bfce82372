import { expect } from '@playwright/test';
import { createApiClient } from './api';

/** Returns the newest mail to `address` whose subject matches: `{ subject, text, html, links }`. */
export async function waitForMail(address, subjectPattern = /./) {
  async function findMail() {
    const mails = await createApiClient().get(`/dev/mail/${encodeURIComponent(address)}`);
    return mails.findLast(({ subject }) => subjectPattern.test(subject));
  }
  await expect.poll(findMail, { message: `Mail to ${address} matching ${subjectPattern}` }).toBeDefined();
  return findMail();
}
