import { createConversation, createMemberClient } from '../support/api';
import { getButton, getVisibleText, goOffline, interceptApi, openPath, signIn } from '../support/app';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

async function captureHome(page, company, memberKey, name) {
  await signIn(page, company, memberKey);
  await getVisibleText(page, 'Next event').waitFor();
  await captureScreen(page, name);
}

test('home of a manager', async ({ page, seededCompany }) => {
  await captureHome(page, seededCompany, 'maya', 'home-manager');
});

test('home of a member', async ({ page, seededCompany }) => {
  await captureHome(page, seededCompany, 'ines', 'home-member');
});

test('home of a new member', async ({ page, company }) => {
  await captureHome(page, company, 'jonas', 'home-new-member');

  await goOffline(page);
  await captureScreen(page, 'home-offline');
});

test('home states', async ({ page, company }) => {
  await interceptApi(page, '/home', 'no_response');
  await signIn(page, company, 'maya');
  await captureScreen(page, 'home-loading');

  await interceptApi(page, '/home', 'failure');
  await page.reload();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'home-error');
});

test('handover after a check-out', async ({ page, company }) => {
  const agent = await createMemberClient(company, 'daniel');
  const assigneeId = company.members.daniel.id;
  const waitingConversation = await createConversation(company);
  await agent.patch(waitingConversation.path, { assigneeId });
  const followUp = { dueAt: new Date(Date.now() + 7_200_000), isConditional: false };
  await agent.patch((await createConversation(company, { name: 'Hiro Sato' })).path, {
    assigneeId,
    followUp,
    status: 'snoozed',
  });
  for (const memberKey of ['daniel', 'grace', 'maya']) {
    await (await createMemberClient(company, memberKey)).post('/attendance/check-in');
  }
  await signIn(page, company, 'daniel');
  await getButton(page, 'Check out').click();
  await page.getByRole('radio', { name: 'Grace Adeyemi' }).click();
  await captureScreen(page, 'handover');

  await openPath(page, waitingConversation.path);
  await page.getByRole('button', { name: /Daniel/ }).click();
  await captureScreen(page, 'assign-checked-in');
});
