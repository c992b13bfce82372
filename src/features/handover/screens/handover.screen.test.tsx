import { fireEvent, screen } from '@testing-library/react-native';
import { buildHandoverItem, buildHandoverOffer } from '@test/factories/handover.factory';
import { buildMember } from '@test/factories/member.factory';
import { buildPage } from '@test/factories/page.factory';
import { createErrorResponse } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server } from '@test/test-session';
import { HandoverScreen } from './handover.screen';

const colleagues = [buildMember({ name: 'Daniel Kim' }), buildMember({ name: 'Grace Adeyemi' })];
const items = [buildHandoverItem({ contactName: 'Tom Becker' }), buildHandoverItem({ contactName: 'Hiro Sato' })];

describe('HandoverScreen', () => {
  function submitAfterPressing(...rowTitles) {
    for (const title of rowTitles) fireEvent.press(screen.getByText(title));
    fireEvent.press(screen.getByLabelText('Hand over'));
  }

  beforeEach(async () => {
    server.respondTo('GET /members', buildPage([...colleagues, buildMember({ name: 'Priya Nair' })]));
    server.respondTo('GET /handover', buildHandoverOffer({ items, colleagueIds: colleagues.map(({ id }) => id) }));
    await renderScreen(HandoverScreen);
    await screen.findByText('Daniel Kim');
  });

  it('omits a colleague who is not checked in', () => {
    expect(screen.queryByText('Priya Nair')).toBeNull();
  });

  it('hands over only the checked conversations', async () => {
    server.respondTo('POST /handover', { reassignedCount: 1 });

    submitAfterPressing('Grace Adeyemi', 'Tom Becker');

    await screen.findByText('1 conversation handed over');
    expect(server.listRequests('POST /handover')).toMatchObject([
      { body: { assigneeId: colleagues[1].id, conversationIds: [items[1].conversationId] } },
    ]);
  });

  it('requires a colleague', async () => {
    submitAfterPressing();

    expect(await screen.findByText('Choose who takes over.')).toBeOnTheScreen();
  });

  it('requires a conversation', async () => {
    submitAfterPressing('Daniel Kim', 'Tom Becker', 'Hiro Sato');

    expect(await screen.findByText('Choose at least one conversation.')).toBeOnTheScreen();
  });

  it('keeps the note when the colleague has checked out', async () => {
    server.respondTo('POST /handover', createErrorResponse(409, 'colleague_not_checked_in'));
    fireEvent.changeText(screen.getByLabelText('Note'), 'Needs a date.');

    submitAfterPressing('Daniel Kim');

    await screen.findByText('That colleague is no longer checked in. Choose someone else.');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Needs a date.');
  });
});
