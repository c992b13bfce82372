import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAttachment, buildUpload } from '@test/factories/attachment.factory';
import { buildConversation, buildCustomerMessage } from '@test/factories/conversation.factory';
import { buildPage } from '@test/factories/page.factory';
import { renderScreen } from '@test/render-screen';
import { adapters, server, setOnline } from '@test/test-session';
import { getReplyDraftKey } from '@/domains/conversations/reply-draft-key';
import { attachPickedFiles } from '@/domains/attachments/draft-files.store';
import { createOutboxService } from '@/infrastructure/outbox/outbox.service';
import { replyOutboxKind } from '../replies.service';
import { ConversationScreen } from './conversation.screen';

const conversation = buildConversation();
const conversationId = conversation.id;
const messagesPath = `/conversations/${conversationId}/messages`;
const attachment = buildAttachment();

async function renderConversation() {
  const services = [createOutboxService([replyOutboxKind])];
  const result = await renderScreen(ConversationScreen, { params: { conversationId }, services });
  await screen.findByText('Lobby plan.pdf');
  return result;
}

async function sendQuote() {
  const pickedFile = { uri: 'file:///picked', name: 'Quote.pdf', mime: 'application/pdf', kind: 'pdf' };
  await act(() => attachPickedFiles(getReplyDraftKey(conversationId), [pickedFile]));
  fireEvent.changeText(screen.getByLabelText('Reply on web chat'), 'Here it is');
  fireEvent.press(screen.getByLabelText('Send'));
}

function stallUploadAt(fraction) {
  adapters.fileTransfer.uploadDocument.mockImplementationOnce((_path, _url, { onProgress, signal }) => {
    onProgress(fraction);
    return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  });
}

beforeEach(() => {
  server.respondTo(`GET /conversations/${conversationId}`, conversation);
  server.respondTo(
    `GET ${messagesPath}`,
    buildPage([buildCustomerMessage({ conversationId, attachments: [attachment] })]),
  );
  server.respondTo('POST /uploads', buildUpload);
  server.respondTo(`POST ${messagesPath}`, ({ body }) =>
    buildCustomerMessage({ ...body, conversationId, sequence: 2, direction: 'out' }),
  );
});

describe('attachments in a conversation', () => {
  it("opens a customer's file in the viewer", async () => {
    const { navigationActions } = await renderConversation();

    fireEvent.press(screen.getByLabelText('Open Lobby plan.pdf'));

    expect(navigationActions).toMatchObject([{ payload: { name: 'AttachmentViewer', params: { file: attachment } } }]);
  });

  it("sends the upload's storage key with the reply", async () => {
    await renderConversation();

    await sendQuote();

    await screen.findByLabelText('Sent');
    const [upload] = server.listRequests('POST /uploads');
    expect(server.listRequests(`POST ${messagesPath}`)).toMatchObject([{ body: { storageKeys: [upload.body.id] } }]);
  });

  it('deletes the local copy once the reply is sent', async () => {
    await renderConversation();

    await sendQuote();

    await waitFor(() => expect(adapters.fileTransfer.documentPaths.size).toBe(0));
  });

  it('moves a cancelled reply back into the composer', async () => {
    await renderConversation();
    stallUploadAt(0.64);
    await sendQuote();
    await screen.findByText('Uploading · 64%');

    fireEvent.press(screen.getByLabelText('Cancel upload'));

    expect(await screen.findByDisplayValue('Here it is')).toBeOnTheScreen();
    expect(screen.getByLabelText('Remove Quote.pdf')).toBeOnTheScreen();
    expect(adapters.fileTransfer.documentPaths.size).toBe(1);
  });

  it('sends on Retry after a refused upload', async () => {
    await renderConversation();
    adapters.fileTransfer.uploadDocument.mockResolvedValueOnce({ status: 404 });
    await sendQuote();

    fireEvent.press(await screen.findByText('Retry'));

    expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  });

  it('keeps the file of a queued reply across a restart', async () => {
    await renderConversation();
    setOnline(false);
    await sendQuote();
    await screen.findByText('Waiting to upload');
    screen.unmount();

    await renderConversation();

    expect(screen.getByText('Quote.pdf')).toBeOnTheScreen();
    expect(adapters.fileTransfer.documentPaths.size).toBe(1);
  });
});
