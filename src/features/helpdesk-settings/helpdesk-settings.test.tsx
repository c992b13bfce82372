import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildMember } from '@test/factories/member.factory';
import { buildPage } from '@test/factories/page.factory';
import { buildTicketCategory } from '@test/factories/ticket.factory';
import { createErrorResponse } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server } from '@test/test-session';
import { SlaPoliciesScreen } from './screens/sla-policies.screen';
import { TicketCategoriesScreen } from './screens/ticket-categories.screen';
import { TicketCategoryFormScreen } from './screens/ticket-category-form.screen';
import { listTargetChoices } from './sla-policies.service';

const POLICY = { firstResponseTargetMinutes: 15, resolutionTargetMinutes: 60 };

it('saves a changed target', async () => {
  const policies = { low: POLICY, normal: POLICY, high: POLICY, urgent: POLICY };
  server.respondTo('GET /sla-policies', policies);
  server.respondTo('PUT /sla-policies', ({ body }) => body);
  await renderScreen(SlaPoliciesScreen);

  fireEvent.press((await screen.findAllByText('First response'))[0]);
  fireEvent.press(await screen.findByText('30 min'));

  const expected = { ...policies, urgent: { ...POLICY, firstResponseTargetMinutes: 30 } };
  await waitFor(() => expect(server.listRequests('PUT /sla-policies')).toMatchObject([{ body: expected }]));
});

it('offers no first response target beyond the resolution target', () => {
  expect(listTargetChoices(POLICY, 'firstResponseTargetMinutes')).toEqual([5, 15, 30, 60]);
});

it.each([
  ['active', 'Goes to Daniel Kim'],
  ['disabled', 'A manager assigns each request'],
])('describes a category whose default assignee is %s as "%s"', async (status, expected) => {
  const member = buildMember({ status });
  server.respondTo('GET /members', buildPage([member]));
  server.respondTo('GET /ticket-categories', { items: [buildTicketCategory({ defaultAssigneeId: member.id })] });

  await renderScreen(TicketCategoriesScreen);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it("saves a category's changed icon", async () => {
  const category = buildTicketCategory();
  server.respondTo('GET /ticket-categories', { items: [category] });
  server.respondTo(`PUT /ticket-categories/${category.id}`, ({ body }) => body);
  await renderScreen(TicketCategoryFormScreen, { params: { categoryId: category.id } });

  fireEvent.press(await screen.findByLabelText('Hammer'));
  fireEvent.press(screen.getByLabelText('Save'));

  await screen.findByText('Category saved');
  expect(server.listRequests(`PUT /ticket-categories/${category.id}`)).toMatchObject([{ body: { icon: 'hammer' } }]);
});

it('saves the edits made after a create whose response was lost', async () => {
  server.respondTo('POST /ticket-categories', ({ body: { id } }) => {
    server.respondTo(`PUT /ticket-categories/${id}`, ({ body }) => body);
    return buildTicketCategory({ id, name: 'First attempt' });
  });
  await renderScreen(TicketCategoryFormScreen);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Edited');
  fireEvent.press(screen.getByLabelText('Save'));

  await screen.findByText('Category saved');
  const { id } = server.listRequests('POST /ticket-categories')[0].body;
  expect(server.listRequests(`PUT /ticket-categories/${id}`)).toMatchObject([{ body: { name: 'Edited' } }]);
});

it('reports a category name that is taken', async () => {
  server.respondTo('POST /ticket-categories', createErrorResponse(409, 'ticket_category_name_conflict'));
  await renderScreen(TicketCategoryFormScreen);

  fireEvent.changeText(screen.getByLabelText('Name'), 'IT');
  fireEvent.press(screen.getByLabelText('Save'));

  expect(await screen.findByText('Another category already has this name.')).toBeOnTheScreen();
});
