import { act, renderHook, waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { loadPersistedCache } from './cache-persistence';
import { runMutation, updateQuery } from './optimistic-mutation';
import { definePaginatedQuery } from './paginated-query';
import {
  clearQueries,
  getQueryController,
  handleRemoteChange,
  invalidateQueries,
  observeQuery,
  pollQueries,
  purgeStaleData,
} from './query-registry';
import { usePaginatedQuery } from './use-paginated-query.hook';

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

  it('rejects a purge when an observed query keeps its old data', async () => {
    query.fetchData.mockRejectedValue(new Error('failure'));

    await expect(purgeStaleData()).rejects.toThrow('The refetch of query "sample" failed.');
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

describe('a paginated list', () => {
  let listQuery;

  async function fetchPage({ cursor = '0', limit = 100 }) {
    const items = Array.from({ length: limit }, (_value, index) => ({ id: String(Number(cursor) + index) }));
    return { data: { items, nextCursor: String(Number(cursor) + limit) } };
  }

  async function loadList(itemCount) {
    listQuery = definePaginatedQuery({
      key: 'list',
      dependsOn: [{ resource: 'conversation' }],
      fetchPage: jest.fn(fetchPage),
    });
    const { result } = renderHook(() => usePaginatedQuery(listQuery));
    await waitFor(() => expect(result.current.data).toBeDefined());
    while (result.current.data.items.length < itemCount) await act(() => result.current.loadNextPage());
    listQuery.fetchPage.mockClear();
    return result;
  }

  it.each([
    { itemCount: 130, expectedRequestCount: 2 },
    { itemCount: 230, expectedRequestCount: 0 },
  ])('polls $itemCount items with $expectedRequestCount requests', async ({ itemCount, expectedRequestCount }) => {
    await loadList(itemCount);

    pollQueries();
    await act(() => getQueryController(listQuery).enqueueRequest(async () => null));

    expect(listQuery.fetchPage).toHaveBeenCalledTimes(expectedRequestCount);
  });

  it('has only its first page after a reset', async () => {
    const result = await loadList(230);

    await act(() => result.current.resetToFirstPage());

    expect(result.current.data.items).toHaveLength(30);
  });

  it('ignores a reset while it has a second observer', async () => {
    const result = await loadList(230);
    observeQuery(listQuery);

    await act(() => result.current.resetToFirstPage());

    expect(result.current.data.items).toHaveLength(230);
  });

  it('keeps its pages when the reset fails', async () => {
    const result = await loadList(230);
    listQuery.fetchPage.mockRejectedValue(new Error('failure'));

    await act(() => result.current.resetToFirstPage());

    expect(result.current.data.items).toHaveLength(230);
  });

  describe('after a change', () => {
    const change = { resource: 'conversation' };
    const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

    beforeEach(() => jest.useFakeTimers());
    afterEach(() => jest.useRealTimers());

    it.each([
      { itemCount: 30, expectedRequestCount: 10 },
      { itemCount: 230, expectedRequestCount: 3 },
    ])(
      'refetches $itemCount items with $expectedRequestCount requests for one remote change a second',
      async ({ itemCount, expectedRequestCount }) => {
        await loadList(itemCount);

        for (let elapsedSec = 0; elapsedSec < 10; elapsedSec += 1) {
          handleRemoteChange(change);
          await advanceTime(1000);
        }

        expect(listQuery.fetchPage).toHaveBeenCalledTimes(expectedRequestCount);
      },
    );

    it('shows a remote change on the last page of a long list within 10 seconds', async () => {
      const result = await loadList(230);
      listQuery.fetchPage.mockImplementation(async (pageQuery) => {
        const { data } = await fetchPage(pageQuery);
        return { data: { ...data, items: data.items.map((item) => ({ ...item, isChanged: true })) } };
      });

      handleRemoteChange(change);
      await advanceTime(10_000);

      expect(result.current.data.items.at(-1)).toEqual({ id: '229', isChanged: true });
    });

    it("refetches a long list at once after the member's own mutation", async () => {
      await loadList(230);

      await runMutation({ request: Promise.resolve({ data: null }), changes: change });
      await advanceTime(100);

      expect(listQuery.fetchPage).toHaveBeenCalledTimes(3);
    });

    it('skips the deferred refetch when another refetch precedes it', async () => {
      const result = await loadList(230);
      handleRemoteChange(change);

      await act(() => result.current.refetch());
      await advanceTime(10_000);

      expect(listQuery.fetchPage).toHaveBeenCalledTimes(3);
    });
  });
});
