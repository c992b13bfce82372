import { randomUUID } from 'node:crypto';
import { createMemberClient } from '../support/api';
import { getButton, getVisibleText, signIn } from '../support/app';
import { expect, selectRowAction, test } from '../support/website';

const VIDEO_PATH = 'server/dev/seed/assets/inspecting-a-returned-piece.mp4';
const PLAIN_BLOCKS = [{ type: 'paragraph', lines: [[{ text: 'Wipe it with a damp cloth.' }]] }];

async function createTextCourse(company, lessonTitles, blocks = PLAIN_BLOCKS) {
  const client = await createMemberClient(company, 'maya');
  const { id } = await client.post('/courses', { id: randomUUID(), title: 'Wood care', description: '' });
  const path = `/courses/${id}`;
  for (const title of lessonTitles) {
    await client.put(`${path}/lessons/${randomUUID()}`, { type: 'text', title, content: { blocks } });
  }
  return { client, path, lessons: (await client.get(path)).lessons };
}

async function saveLesson(website) {
  await getButton(website, 'Save').click();
  await expect(website.getByRole('dialog')).toBeHidden();
}

async function addLesson(website, buttonName, title, enterContent) {
  await getButton(website, buttonName).click();
  await website.getByLabel('Title').fill(title);
  await enterContent();
  await saveLesson(website);
}

async function authorCourse(website) {
  await getButton(website, 'New course').click();
  await website.getByLabel('Title').fill('Wood care');
  await getButton(website, 'Create course').click();
  await addLesson(website, 'Add a reading', 'Oiling', async () => {
    await website
      .getByRole('textbox', { name: 'Text', exact: true })
      .pressSequentially('Use **one thin coat** of oil.');
  });
  await addLesson(website, 'Add a quiz', 'Final check', async () => {
    await website.getByRole('textbox', { name: 'Question 1' }).fill('How many coats?');
    await website.getByRole('textbox', { name: 'Answer 1' }).fill('One');
    await website.getByRole('textbox', { name: 'Answer 2' }).fill('Five');
    await website.getByLabel('Answer 1 is correct').check();
  });
  await addLesson(website, 'Add a video', 'Inspection', async () => {
    await website.locator('input[type=file]').setInputFiles(VIDEO_PATH);
    await expect(website.locator('video')).toHaveJSProperty('duration', 40);
  });
  await selectRowAction(website, 'Inspection', 'Move up');
  await expect(website.getByRole('row').last()).toContainText('Final check');
}

async function assignToWorkshop(phone, company) {
  await signIn(phone, company, 'maya', '/learning');
  await phone.getByRole('tab', { name: 'Team' }).click();
  await getVisibleText(phone, 'Wood care').click();
  await getButton(phone, 'Assign course').click();
  await phone.getByRole('checkbox', { name: 'Workshop' }).click();
  await getButton(phone, 'Assign to 4 people').click();
  await expect(getVisibleText(phone, 'Completed by 0 of 4')).toBeVisible();
}

async function openCourseFromHome(phone, company) {
  await signIn(phone, company, 'jonas');
  await phone.getByRole('button', { name: /Wood care.*lessons/ }).click();
}

test('acceptance 9: completing 3 of 4 lessons shows 75%', async ({ page, company }) => {
  const { client, path } = await createTextCourse(company, ['Oak', 'Ash', 'Walnut', 'Elm']);
  await client.post(`${path}/enrollments`, { memberIds: [company.members.jonas.id], teamIds: [], dueDate: null });
  await openCourseFromHome(page, company);

  await getButton(page, 'Start the course').click();
  for (const nextTitle of ['Ash', 'Walnut', 'Elm']) {
    await getButton(page, 'Mark as done').click();
    await expect(page.getByRole('heading', { name: nextTitle })).toBeVisible();
  }
  await getButton(page, 'Back').click();

  await expect(getVisibleText(page, '75%')).toBeVisible();
});

test('a course goes from authoring to completion on a second device', async ({
  page,
  company,
  openWebsite,
  openDevice,
}) => {
  test.slow();
  await authorCourse(await openWebsite(company, 'maya', '/courses'));
  const managerPhone = await openDevice();
  await assignToWorkshop(managerPhone, company);

  await test.step('the first device stops in the middle of the video', async () => {
    const firstPhone = await openDevice();
    await openCourseFromHome(firstPhone, company);
    await getButton(firstPhone, 'Start the course').click();
    await expect(firstPhone.getByText('one thin coat', { exact: true })).toHaveCSS('font-family', /Inter-Bold/);
    await getButton(firstPhone, 'Mark as done').click();
    await expect(firstPhone.locator('video')).toHaveJSProperty('readyState', 4);
    const positionResponse = firstPhone.waitForResponse(/\/position$/);
    await firstPhone.locator('video').evaluate((video) => (video.currentTime = 20));
    await positionResponse;
  });

  await test.step('the second device resumes it', async () => {
    await openCourseFromHome(page, company);
    await expect(getVisibleText(page, '33%')).toBeVisible();
    await getButton(page, 'Continue').click();
    await expect(page.locator('video')).toHaveJSProperty('currentTime', 20);
    await page.locator('video').evaluate((video) => Object.assign(video, { currentTime: 39 }).play());
    await getButton(page, 'Next lesson').click();
  });

  await test.step('the quiz is passed on the second attempt', async () => {
    await page.getByRole('radio', { name: 'Five' }).click();
    await getButton(page, 'Check answers').click();
    await expect(page.getByText('You chose: Five')).toBeVisible();
    await getButton(page, 'Try again').click();
    await page.getByRole('radio', { name: 'One' }).click();
    await getButton(page, 'Check answers').click();
    await getButton(page, 'Finish').click();
  });

  await expect(page.getByRole('heading', { name: 'Course complete' })).toBeVisible();
  await expect(getVisibleText(managerPhone, 'Completed by 1 of 4')).toBeVisible();
});

test('editing a text keeps every kind of formatting', async ({ company, openWebsite }) => {
  const link = { text: 'Care guide', isBold: true, isItalic: true, url: 'https://example.com/care' };
  const formattedBlocks = [
    ...['heading', 'subheading'].map((type) => ({ type, lines: [[{ text: '<b>Oak</b>' }]] })),
    ...['bullet_list', 'numbered_list', 'quote'].map((type) => ({ type, lines: [[{ text: 'Ash' }], [link]] })),
    { type: 'paragraph', lines: [[{ text: 'Line one' }, { text: '\n' }, { text: 'Line two' }]] },
  ];
  const buildBlocks = (text) => [{ type: 'paragraph', lines: [[{ text }]] }, ...formattedBlocks];
  const { client, path, lessons } = await createTextCourse(company, ['Oiling'], buildBlocks('Start'));
  const website = await openWebsite(company, 'maya', path);
  await selectRowAction(website, 'Oiling', 'Edit');

  await website.getByText('Start', { exact: true }).click();
  await website.keyboard.type(' here');
  await saveLesson(website);

  const { content } = await client.get(`${path}/lessons/${lessons[0].id}`);
  expect(content.blocks).toEqual(buildBlocks('Start here'));
});
