import { fireEvent, screen } from '@testing-library/react-native';
import { buildContact, buildContactOverview } from '@test/factories/contact.factory';
import { renderScreen } from '@test/render-screen';
import { server } from '@test/test-session';
import { ContactMergeScreen } from './contact-merge.screen';

const target = buildContact({ name: 'Thomas Becker', version: 3 });
const source = buildContact({ name: 'Tom Becker', org: 'Becker Joinery' });

function renderMerge(sourceResponse = source) {
  server.respondTo(`GET /contacts/${target.id}`, target);
  server.respondTo(`GET /contacts/${source.id}`, sourceResponse);
  for (const { id } of [target, source]) server.respondTo(`GET /contacts/${id}/overview`, buildContactOverview());
  server.respondTo('POST /contact-merges');
  return renderScreen(ContactMergeScreen, { params: { targetId: target.id, sourceId: source.id } });
}

describe('ContactMergeScreen', () => {
  it('asks only about the fields that both contacts have filled differently', async () => {
    await renderMerge();

    const headings = await screen.findAllByText(/ to keep$/);

    expect(headings.map(({ props }) => props.children)).toEqual(['Name to keep']);
  });

  it('sends the chosen fields with the versions that were compared', async () => {
    await renderMerge();

    fireEvent.press(await screen.findByRole('radio', { name: 'Tom Becker' }));
    fireEvent.press(screen.getByLabelText('Merge'));

    await screen.findByText('Contacts merged');
    expect(server.listRequests('POST /contact-merges')).toMatchObject([
      { body: { sourceFields: ['name'], targetVersion: 3, sourceVersion: 1 } },
    ]);
  });

  it('says when a colleague has merged the two already', async () => {
    await renderMerge(target);

    expect(await screen.findByText('Already merged')).toBeOnTheScreen();
  });
});
