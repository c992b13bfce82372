import { signIn } from '../support/app';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('home of a manager', async ({ page, seededCompany }) => {
  await signIn(page, seededCompany, 'maya');
  await captureScreen(page, 'home-manager');
});

test('home of a new member', async ({ page, company }) => {
  await signIn(page, company, 'jonas');
  await captureScreen(page, 'home-new-member');
});
