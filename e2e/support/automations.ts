import { getButton, signIn } from './app';
import { expect } from './fixtures';

export async function openAutomations(page, company) {
  await signIn(page, company, 'maya', '/more');
  await getButton(page, 'Automations').click();
}

export async function pressButtons(page, ...names) {
  for (const name of names) await getButton(page, name).click();
}

export async function finishStep(page) {
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
