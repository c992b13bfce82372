import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPage } from '@test/factories/page.factory';
import { createErrorResponse } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server } from '@test/test-session';
import { ContactFieldFormScreen } from './contact-field-form.screen';
import { TagsScreen } from './tags.screen';

describe('TagsScreen', () => {
  const tag = { id: randomUUID(), name: 'VIP', tone: 'neutral' };

  async function editTag(response) {
    server.respondTo('GET /tags', buildPage([tag]));
    server.respondTo(`PUT /tags/${tag.id}`, response);
    await renderScreen(TagsScreen);
    fireEvent.press(await screen.findByText('VIP'));
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Trade');
    fireEvent.press(screen.getByLabelText('Violet'));
    fireEvent.press(screen.getByLabelText('Save'));
  }

  it('saves an edited tag', async () => {
    await editTag(tag);

    await waitFor(() =>
      expect(server.listRequests(`PUT /tags/${tag.id}`)).toMatchObject([{ body: { name: 'Trade', tone: 'violet' } }]),
    );
  });

  it('says when the name is taken', async () => {
    await editTag(createErrorResponse(409, 'tag_name_conflict'));

    expect(await screen.findByText('A tag with this name already exists.')).toBeOnTheScreen();
  });
});

describe('ContactFieldFormScreen', () => {
  async function submitChoiceField(choiceLines) {
    server.respondTo('POST /contact-fields', ({ body }) => body);
    await renderScreen(ContactFieldFormScreen);
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Payment terms');
    fireEvent.press(screen.getByText('Choice'));
    fireEvent.changeText(await screen.findByLabelText('Choices'), choiceLines);
    fireEvent.press(screen.getByLabelText('Save'));
  }

  it('sends one choice per filled line', async () => {
    await submitChoiceField('14 days\n\n 30 days ');

    await waitFor(() =>
      expect(server.listRequests('POST /contact-fields')).toMatchObject([
        { body: { choices: ['14 days', '30 days'] } },
      ]),
    );
  });

  it('deletes a field after a confirmation', async () => {
    const field = { id: randomUUID(), name: 'First order', type: 'date', choices: [] };
    server.respondTo('GET /contact-fields', buildPage([field]));
    server.respondTo(`DELETE /contact-fields/${field.id}`);
    await renderScreen(ContactFieldFormScreen, { params: { fieldId: field.id } });

    fireEvent.press(await screen.findByLabelText('Delete field'));
    fireEvent.press(await screen.findByLabelText('Delete'));

    await waitFor(() => expect(server.listRequests(`DELETE /contact-fields/${field.id}`)).toHaveLength(1));
  });

  it('requires a choice', async () => {
    await submitChoiceField(' ');

    expect(await screen.findByText(/^Enter 1 to 50 choices/)).toBeOnTheScreen();
  });
});
