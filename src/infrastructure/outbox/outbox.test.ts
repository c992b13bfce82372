import { waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { z } from 'zod';
import { buildProfile } from '@test/factories/member.factory';
import { createErrorResponse, DROPPED_CONNECTION } from '@test/fake-server';
import { server, setOnline, startTestSession } from '@test/test-session';
import { createOutboxService, enqueueOutboxEntry, retryOutboxEntry } from './outbox.service';
import { useOutboxStore } from './outbox.store';

const ROUTE = 'POST /samples';
const kind = {
  name: 'sample',
  payloadSchema: z.string(),
  sendEntry: ({ id, payload }) => axios.post(`${server.url}/samples`, { id, text: payload }),
};
const services = [createOutboxService([kind])];

const getEntries = () => useOutboxStore.getState().entries;
const listSentTexts = () => server.listRequests(ROUTE).map(({ body }) => body.text);
const enqueueText = (text) => enqueueOutboxEntry(kind, 'thread', text);
const waitUntilEmpty = () => waitFor(() => expect(getEntries()).toEqual([]));
const waitUntilFailed = () => waitFor(() => expect(getEntries()[0].state).toBe('failed'));

beforeEach(async () => {
  server.respondTo(ROUTE);
  await startTestSession({ services });
});

describe('outbox', () => {
  it('sends entries queued offline in order after a restart', async () => {
    setOnline(false);
    await enqueueText('first');
    await enqueueText('second');
    await startTestSession({ services });

    setOnline(true);

    await waitUntilEmpty();
    expect(listSentTexts()).toEqual(['first', 'second']);
  });

  it('repeats the same id after a lost response', async () => {
    server.respondTo(ROUTE, jest.fn().mockReturnValueOnce(DROPPED_CONNECTION));

    await enqueueText('hello');

    await waitUntilEmpty();
    const [firstRequest, secondRequest] = server.listRequests(ROUTE);
    expect(secondRequest.body.id).toBe(firstRequest.body.id);
  });

  it('marks an entry failed after three server errors', async () => {
    server.respondTo(ROUTE, createErrorResponse(500, 'internal_error'));

    await enqueueText('hello');

    await waitUntilFailed();
    expect(server.listRequests(ROUTE)).toHaveLength(3);
  });

  it('marks an entry failed at the first refusal', async () => {
    server.respondTo(ROUTE, createErrorResponse(400, 'invalid_input'));

    await enqueueText('hello');

    await waitUntilFailed();
    expect(server.listRequests(ROUTE)).toHaveLength(1);
  });

  it('sends the entries behind a failed one', async () => {
    server.respondTo(ROUTE, jest.fn().mockReturnValueOnce(createErrorResponse(400, 'invalid_input')));

    await enqueueText('refused');
    await enqueueText('accepted');

    await waitFor(() => expect(getEntries()).toMatchObject([{ payload: 'refused', state: 'failed' }]));
  });

  it('sends a failed entry again on retry', async () => {
    server.respondTo(ROUTE, jest.fn().mockReturnValueOnce(createErrorResponse(400, 'invalid_input')));
    await enqueueText('hello');
    await waitUntilFailed();

    await retryOutboxEntry(getEntries()[0]);

    await waitUntilEmpty();
    expect(listSentTexts()).toEqual(['hello', 'hello']);
  });

  it("does not load another member's entries", async () => {
    setOnline(false);
    await enqueueText('hello');
    const profile = buildProfile();
    profile.member.id = '00000000-0000-4000-8000-0000000000a2';

    await startTestSession({ profile, services });

    expect(getEntries()).toEqual([]);
  });
});
