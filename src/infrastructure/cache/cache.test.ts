import { waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { loadPersistedCache } from './cache-persistence';
import { runMutation, updateQuery } from './optimistic-mutation';
import { clearQueries, getQueryController, invalidateQueries, observeQuery } from './query-registry';

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => (deferred.resolve = resolve));
  return deferred;
}

let query;

const getData = () => getQueryController(query).getData();

beforeEach(async () => {
  await loadPersistedCache(expect.getState().currentTestName);
  query = {
    key: 'sample',
    dependsOn: [{ resource: 'member', id: 'a' }],
    fetchData: jest.fn().mockResolvedValue({ data: 'first' }),
    persistSchema: z.string(),
  };
  observeQuery(query);
  await waitFor(() => expect(getData()).toBe('first'));
});

afterEach(clearQueries);

describe('cache', () => {
  it('coalesces a burst of invalidations into one request', async () => {
    query.fetchData.mockResolvedValue({ data: 'second' });

    for (let index = 0; index < 10; index += 1) invalidateQueries({ resource: 'member' });

    await waitFor(() => expect(getData()).toBe('second'));
    expect(query.fetchData).toHaveBeenCalledTimes(2);
  });

  it('keeps the data when a refetch fails', async () => {
    query.fetchData.mockRejectedValue(new Error('failure'));

    await getQueryController(query).refetch();

    expect(getData()).toBe('first');
  });

  it('restores persisted data after a restart', async () => {
    clearQueries();

    await loadPersistedCache(expect.getState().currentTestName);

    expect(getData()).toBe('first');
  });

  it('ignores persisted data that fails its schema', () => {
    clearQueries();

    query.persistSchema = z.number();

    expect(getData()).toBeUndefined();
  });

  describe('with a request in flight', () => {
    let response;
    let refetch;

    beforeEach(async () => {
      response = createDeferred();
      query.fetchData.mockReturnValue(response.promise);
      refetch = getQueryController(query).refetch();
      await waitFor(() => expect(query.fetchData).toHaveBeenCalledTimes(2));
    });

    it('drops the response after the session has changed', async () => {
      clearQueries();
      await loadPersistedCache('another-member');

      response.resolve({ data: 'late' });
      await refetch;

      expect(getData()).toBeUndefined();
    });

    it('keeps an optimistic update over the response', async () => {
      const optimisticUpdates = [updateQuery(query, () => 'optimistic')];
      void runMutation({ request: createDeferred().promise, changes: { resource: 'member' }, optimisticUpdates });

      response.resolve({ data: 'stale' });
      await refetch;

      expect(getData()).toBe('optimistic');
    });
  });
});
