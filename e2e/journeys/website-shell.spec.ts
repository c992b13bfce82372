import { getButton, getHeading } from '../support/app';
import { allowErrorStatus } from '../support/console';
import { expect, openWebsitePath, test } from '../support/website';
import { openNavigationLink, selectSearchableOption } from '../support/website-accounts';

test("a manager's navigation omits the admin's pages", async ({ company, openWebsite }) => {
  const page = await openWebsite(company, 'maya');

  await expect(page.getByRole('navigation').getByRole('link')).toHaveText(['Shifts', 'Courses', 'Documents']);
});

test('the phone menu closes once a page is chosen', async ({ company, openWebsite }) => {
  const page = await openWebsite(company, 'elena');
  await page.setViewportSize({ width: 360, height: 640 });

  await getButton(page, 'Menu').click();
  await openNavigationLink(page, 'Company');

  await expect(page).toHaveURL(/\/web\/company$/);
  await expect(page.getByRole('navigation')).toBeHidden();
});

test('a page whose address holds a token is not framed, cached or named as a referrer', async ({ openBrowser }) => {
  const page = await openBrowser();
  allowErrorStatus(page, 410);

  const response = await openWebsitePath(page, '/invite/unknown');

  expect(response.headers()).toMatchObject({
    'content-security-policy': expect.stringMatching(/^default-src 'self';.* frame-ancestors 'none'$/),
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
  });
});

test('leaving an edited form asks first', async ({ company, openWebsite }) => {
  const page = await openWebsite(company, 'elena', '/company');
  await selectSearchableOption(page, 'Country', 'Spain');

  await openNavigationLink(page, 'Teams');
  await getButton(page, 'Keep editing').click();

  await expect(page.getByRole('textbox', { name: 'Country' })).toHaveValue('Spain');
});

test("the browser's Back button asks before it discards a side panel's input", async ({ company, openWebsite }) => {
  const page = await openWebsite(company, 'elena', '/company');
  await openNavigationLink(page, 'Teams');
  await getButton(page, 'New team').click();
  await page.getByLabel('Name').fill('Trade');

  await page.evaluate(() => history.back());
  await getButton(page, 'Discard').click();

  await expect(getHeading(page, 'Company')).toBeVisible();
});
