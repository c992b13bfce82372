import { beforeEach, describe, expect, it } from 'vitest';
import { checkIn } from '../factories/attendance.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { createTestNotification } from '../factories/notification.factory.ts';

async function getHome(member) {
  return (await member.client.get('/home')).body;
}

describe('Home', () => {
  let company;
  let conversation;

  beforeEach(async () => {
    company = await createTestCompany();
    conversation = await createTestConversation(company);
  });

  it("counts an agent's unread conversations", async () => {
    expect((await getHome(company.agent)).unreadCounts.inbox).toBe(1);
  });

  it('has no inbox count for a member without inbox access', async () => {
    expect((await getHome(company.member)).unreadCounts.inbox).toBeNull();
  });

  it('counts unread notifications', async () => {
    await createTestNotification(company, conversation);

    expect((await getHome(company.agent)).unreadCounts.notifications).toBe(1);
  });

  it('includes the open attendance session', async () => {
    await checkIn(company.member);

    expect((await getHome(company.member)).attendance.sessions).toMatchObject([{ checkOutAt: null }]);
  });
});
