import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildContact } from '@test/factories/contact.factory';
import { buildPage } from '@test/factories/page.factory';
import { createErrorResponse, DROPPED_CONNECTION } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server } from '@test/test-session';
import { ContactFormScreen } from './contact-form.screen';

const contact = buildContact({ org: 'Casa Verde' });
const discountField = { id: randomUUID(), name: 'Discount', type: 'number', choices: [] };
const UPDATE_ROUTE = `PATCH /contacts/${contact.id}`;

async function renderForm(updateResponse = contact) {
  server.respondTo('GET /contact-fields', buildPage([discountField]));
  server.respondTo(`GET /contacts/${contact.id}`, contact);
  server.respondTo(UPDATE_ROUTE, updateResponse);
  const result = await renderScreen(ContactFormScreen, { params: { contactId: contact.id } });
  await screen.findByLabelText('Name');
  return result;
}

function submitForm(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent.press(screen.getByLabelText('Save'));
}

function simulateColleagueEdit(changes) {
  const latestContact = { ...contact, ...changes, version: 2 };
  server.respondTo(`GET /contacts/${contact.id}`, latestContact);
  server.respondTo(UPDATE_ROUTE, ({ body }) =>
    body.version === 2 ? latestContact : createErrorResponse(409, 'contact_version_conflict'),
  );
}

function expectLastUpdate(expectedBody) {
  return waitFor(() => expect(server.listRequests(UPDATE_ROUTE).at(-1)?.body).toEqual(expectedBody));
}

describe('ContactFormScreen', () => {
  it('sends only the edited fields', async () => {
    await renderForm();

    submitForm({ Company: '', Discount: '12.5' });

    await expectLastUpdate({ version: 1, org: null, customFields: { [discountField.id]: 12.5 } });
  });

  it('renders no string outside Text beside a picker field', async () => {
    server.respondTo('GET /contact-fields', buildPage([{ ...discountField, name: 'Birthday', type: 'date' }]));
    await renderScreen(ContactFormScreen);
    await screen.findByText('Birthday');

    const stringParents = screen.root.findAll(({ children }) => children.some((child) => typeof child === 'string'));

    expect(new Set(stringParents.map(({ type }) => type))).toEqual(new Set(['Text']));
  });

  it('refuses a number with a thousands separator', async () => {
    await renderForm();

    submitForm({ Discount: '1,000' });

    expect(await screen.findByText('Enter a number, without thousands separators.')).toBeOnTheScreen();
  });

  it('shows why the server refused a phone', async () => {
    await renderForm(createErrorResponse(400, 'invalid_phone', { index: 0 }));

    submitForm({ Phone: '12' });

    expect(await screen.findByText(/^Check the number/)).toBeOnTheScreen();
  });

  it("saves on top of a colleague's edit to another field", async () => {
    await renderForm();
    simulateColleagueEdit({ org: 'Casa Azul' });

    submitForm({ Name: 'Lucía Vega' });

    await expectLastUpdate({ version: 2, name: 'Lucía Vega' });
  });

  it('asks nothing when a colleague made the same edit', async () => {
    await renderForm();
    simulateColleagueEdit({ org: 'Casa Azul' });

    submitForm({ Name: 'Lucía Vega', Company: 'Casa Azul' });

    await expectLastUpdate({ version: 2, name: 'Lucía Vega', org: 'Casa Azul' });
  });

  it('keeps an edit made after a creation whose response was lost', async () => {
    server.respondTo('GET /contact-fields', buildPage());
    server.respondTo('POST /contacts', DROPPED_CONNECTION);
    server.respondTo(UPDATE_ROUTE, contact);
    await renderScreen(ContactFormScreen);
    await screen.findByLabelText('Name');
    fireEvent.changeText(screen.getByLabelText('Name'), contact.name);
    fireEvent.press(screen.getByLabelText('Create contact'));
    await screen.findByText(/connection/);
    await waitFor(() => expect(screen.getByLabelText('Create contact')).not.toBeBusy());
    server.respondTo('POST /contacts', contact);

    fireEvent.changeText(screen.getByLabelText('Company'), 'Casa Roja');
    fireEvent.press(screen.getByLabelText('Create contact'));

    await expectLastUpdate({ version: 1, name: contact.name, org: 'Casa Roja' });
  });

  it.each([
    ['Keep theirs', { version: 2, name: 'Lucía Vega', customFields: {} }],
    ['Replace with mine', { version: 2, name: 'Lucía Vega', org: 'Casa Roja' }],
  ])('resolves an edit of the same field with "%s"', async (choice, expectedBody) => {
    await renderForm();
    simulateColleagueEdit({ org: 'Casa Azul' });
    submitForm({ Name: 'Lucía Vega', Company: 'Casa Roja' });

    fireEvent.press(await screen.findByText(choice));

    await expectLastUpdate(expectedBody);
  });

  it('opens the merge with the contact that has the phone', async () => {
    const owner = { value: '+441174960216', contactId: randomUUID(), contactName: 'Lucy', isDeleted: false };
    const { navigationActions } = await renderForm(({ body }) =>
      body.phones.length > 0 ? createErrorResponse(409, 'contact_address_conflict', owner) : contact,
    );
    submitForm({ Phone: '0117 496 0216' });

    fireEvent.press(await screen.findByText('Merge the two'));

    const expectedPayload = { name: 'ContactMerge', params: { targetId: owner.contactId, sourceId: contact.id } };
    await waitFor(() => expect(navigationActions).toMatchObject([{ payload: expectedPayload }]));
  });
});
