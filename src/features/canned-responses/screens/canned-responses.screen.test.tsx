import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPage } from '@test/factories/page.factory';
import { createErrorResponse } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server } from '@test/test-session';
import { CannedResponseFormScreen } from './canned-response-form.screen';
import { CannedResponsesScreen } from './canned-responses.screen';

function buildCannedResponse(overrides = {}) {
  const values = { shortcut: 'hours', body: 'We open at nine.', isShared: true, canEdit: true };
  return { id: randomUUID(), authorId: randomUUID(), ...values, ...overrides };
}

async function submitNewResponse(shortcut, body) {
  await renderScreen(CannedResponseFormScreen);
  fireEvent.changeText(screen.getByLabelText('Shortcut'), shortcut);
  fireEvent.changeText(screen.getByLabelText('Reply'), body);
  fireEvent.press(screen.getByLabelText('Save'));
}

function renderExistingResponse(response) {
  server.respondTo('GET /canned-responses', buildPage([response]));
  return renderScreen(CannedResponseFormScreen, { params: { cannedResponseId: response.id } });
}

it('filters the list by a word of the body', async () => {
  const responses = [buildCannedResponse(), buildCannedResponse({ shortcut: 'bye', body: 'Adiós' })];
  server.respondTo('GET /canned-responses', buildPage(responses));
  await renderScreen(CannedResponsesScreen);

  fireEvent.changeText(screen.getByLabelText('Search saved replies'), 'adios');

  await screen.findByText('/bye');
  expect(screen.queryByText('/hours')).toBeNull();
});

it('saves a shortcut without its leading slash', async () => {
  server.respondTo('POST /canned-responses', ({ body }) => buildCannedResponse(body));

  await submitNewResponse('/hours', 'We open at nine.');

  await screen.findByText('Reply saved');
  expect(server.listRequests('POST /canned-responses')).toMatchObject([{ body: { shortcut: 'hours' } }]);
});

it.each([
  ['two words', 'Hello', 'Enter one word of up to 40 characters, without spaces or slashes.'],
  ['hours', ' ', 'Write the reply.'],
  ['hours', 'Hi {{nickname}}', 'Kontor can’t fill in “nickname”. Choose one of the details below.'],
])('refuses the shortcut "%s" with the body "%s"', async (shortcut, body, expectedError) => {
  await submitNewResponse(shortcut, body);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

it('reports a shortcut that is taken', async () => {
  server.respondTo('POST /canned-responses', createErrorResponse(409, 'shortcut_taken'));

  await submitNewResponse('hours', 'We open at nine.');

  expect(await screen.findByText('Another saved reply already has this shortcut.')).toBeOnTheScreen();
});

it('shows a response that the member cannot edit without the form', async () => {
  await renderExistingResponse(buildCannedResponse({ canEdit: false }));

  await screen.findByText('We open at nine.');

  expect(screen.queryByLabelText('Save')).toBeNull();
});

it('deletes a response after confirmation', async () => {
  const response = buildCannedResponse();
  server.respondTo(`DELETE /canned-responses/${response.id}`);
  await renderExistingResponse(response);
  fireEvent.press(await screen.findByLabelText('Delete'));

  fireEvent.press(await screen.findByText('Delete saved reply'));

  await waitFor(() => expect(server.listRequests(`DELETE /canned-responses/${response.id}`)).toHaveLength(1));
});
