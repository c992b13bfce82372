import { getButton, signIn } from './app';

export async function openAssistant(page, company, memberKey = 'maya') {
  await signIn(page, company, memberKey, '/more');
  await page.getByRole('button', { name: 'Assistant' }).click();
}

export function getQuestionInput(page) {
  return page.getByRole('textbox', { name: 'Ask anything' });
}

export async function sendQuestion(page, text) {
  await getQuestionInput(page).fill(text);
  await getButton(page, 'Send').click();
}

/** Records at least two seconds from Chromium's fake microphone, and leaves the recording running. */
export async function startDictation(page) {
  await getButton(page, 'Speak').click();
  await page
    .getByRole('timer')
    .filter({ hasNotText: /1:00|0:59/ })
    .waitFor();
}
