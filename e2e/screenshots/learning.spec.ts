import { getButton, getVisibleText, goOffline, interceptApi, signIn } from '../support/app';
import { captureScreen, captureWhenVisible } from '../support/screenshots';
import { captureWebsite, expect, selectRowAction, test } from '../support/website';

async function openLearning(page, company, memberKey) {
  await signIn(page, company, memberKey, '/learning');
}

/** Each selection lists the options to choose for one of the quiz's remaining questions. */
async function answerQuestions(page, selections) {
  for (const selection of selections) {
    for (const optionText of selection) await page.getByText(optionText, { exact: true }).click();
    await getButton(page, selection === selections.at(-1) ? 'Check answers' : 'Next').click();
  }
}

test('learning: taking a course', async ({ page, seededCompany }) => {
  await openLearning(page, seededCompany, 'maya');
  await getVisibleText(page, 'Handling returns').click();
  await captureWhenVisible(page, 'Start the quiz', 'learning-course');
  await getVisibleText(page, 'Our returns promise').click();
  await captureWhenVisible(page, 'What we promise', 'learning-text');
  await getButton(page, 'Next lesson').click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await captureScreen(page, 'learning-video');
  await getButton(page, 'Back').click();

  await getButton(page, 'Start the quiz').click();
  await getVisibleText(page, '14 days').click();
  await getButton(page, 'Next').click();
  await getVisibleText(page, 'A free repair').click();
  await captureScreen(page, 'learning-quiz');
  const lastSelections = [['An apology'], ['Photograph it'], ['Above £1,500']];
  await answerQuestions(page, [[], ...lastSelections]);
  await captureWhenVisible(page, 'Not quite yet', 'learning-quiz-failed');
  await getButton(page, 'Try again').click();
  await answerQuestions(page, [['30 days'], ['A free repair at their home'], ...lastSelections]);
  await captureWhenVisible(page, 'You passed', 'learning-quiz-passed');
  await getButton(page, 'Finish').click();
  await captureWhenVisible(page, 'Course complete', 'learning-completion');
});

test('learning: own courses', async ({ page, seededCompany }) => {
  await openLearning(page, seededCompany, 'jonas');
  await captureWhenVisible(page, 'Handling returns', 'learning-list');
  await goOffline(page);
  await captureWhenVisible(page, 'Offline.', 'learning-offline');
});

test('learning: the team', async ({ page, seededCompany }) => {
  await openLearning(page, seededCompany, 'maya');
  await page.getByRole('tab', { name: 'Team' }).click();
  await captureWhenVisible(page, 'Welcome to Alder & Oak', 'learning-team');
  await getVisibleText(page, 'Handling returns').click();
  await captureWhenVisible(page, 'Callum Reid', 'learning-progress');
  await getButton(page, 'Assign course').click();
  await page.getByRole('checkbox', { name: 'Workshop' }).click();
  await captureScreen(page, 'learning-assignment');
});

test('learning: states', async ({ page, company }) => {
  const restoreApi = await interceptApi(page, '/me/enrollments', 'no_response');
  await openLearning(page, company, 'jonas');
  await captureWhenVisible(page, 'To do', 'learning-loading');
  await restoreApi();
  await page.reload();
  await captureWhenVisible(page, 'Nothing to learn right now', 'learning-empty');
  await interceptApi(page, '/me/enrollments', 'failure');
  await page.getByRole('radio', { name: 'Completed' }).click();
  await captureWhenVisible(page, 'Couldn’t load the courses', 'learning-error');
});

test('learning: the course editor', async ({ seededCompany, openWebsite }) => {
  const website = await openWebsite(seededCompany, 'maya', '/courses');
  await expect(website.getByText('Handling returns')).toBeVisible();
  await captureWebsite(website, 'courses');
  await website.getByText('Handling returns').click();
  await expect(website.getByText('Our returns promise')).toBeVisible();
  await captureWebsite(website, 'course');

  const titlesByType = {
    text: 'Our returns promise',
    video: 'Inspecting a returned piece',
    quiz: 'Check what you learned',
  };
  for (const [type, title] of Object.entries(titlesByType)) {
    await selectRowAction(website, title, 'Edit');
    await expect(website.getByLabel('Title')).toHaveValue(title);
    await captureWebsite(website, `course-${type}`);
    await getButton(website, 'Cancel').click();
  }

  await getButton(website, 'Preview').click();
  await expect(website.getByText('What we promise')).toBeVisible();
  await captureWebsite(website, 'course-preview');
});
