import { act, renderHook } from '@testing-library/react-native';
import fc from 'fast-check';
import { createFakeThreadServer } from '@test/fake-thread-server';
import { clearQueries, listQueryControllers } from '@/infrastructure/cache/query-registry';
import { useThreadWindow } from './hooks/use-thread-window.hook';
import { applyThreadMessage, defineThreadQuery } from './thread-query';

const RUN_OPTIONS = {
  seed: Number(process.env.PROPERTY_SEED ?? 20270112),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 100),
};
const MICROTASK_FLUSH_COUNT = 50;

let server;
let thread;

function createQuery(anchorSequence?) {
  return defineThreadQuery({ key: 'thread', anchorSequence, dependsOn: [], fetchPage: server.fetchPage });
}

function openThread() {
  thread = renderHook(() => useThreadWindow(createQuery, undefined));
}

function removeItem(items, index) {
  return items.splice(index % items.length, 1)[0];
}

function applyEvent(message) {
  if (message) applyThreadMessage(createQuery(), message);
}

/** What the cache does on connect, on foreground and once a minute. */
function refetchObservedQueries() {
  for (const controller of listQueryControllers('')) if (controller.observerCount > 0) void controller.refetch();
}

// A send response takes the same path as a socket event, so a repeated event also stands for one.
const losslessActions = {
  appendMessage: () => server.appendMessages(1),
  appendBatch: (value) => server.appendMessages(value % 40),
  updateMessage: (value) => server.updateMessage(value % server.messages.length),
  // A read receipt changes many messages at once.
  deliverReadReceipt: () => {
    server.messages.forEach((_message, index) => server.updateMessage(index));
    server.pendingEvents.splice(-server.messages.length).forEach(applyEvent);
  },
  deliverEvent: (value) => applyEvent(removeItem(server.pendingEvents, value)),
  deliverEventsReversed: () => server.pendingEvents.splice(0).reverse().forEach(applyEvent),
  repeatEvent: (value) => applyEvent(server.pendingEvents[value % server.pendingEvents.length]),
  sendDelayedResponse: (value) => removeItem(server.pendingRequests, value)?.sendDelayedResponse(),
  sendCurrentResponse: (value) => removeItem(server.pendingRequests, value)?.sendCurrentResponse(),
  loadOlderItems: () => thread.result.current.listProps.onLoadOlderItems(),
  loadNewerItems: () =>
    thread.result.current.listProps.hasNewerItems && thread.result.current.listProps.onLoadNewerItems(),
  showLatestItems: () => thread.result.current.listProps.onShowLatestItems(),
  jumpToMessage: (value) => thread.result.current.jumpToMessage(1 + (value % server.messages.length)),
  refetchObservedQueries,
};

const allActions = {
  ...losslessActions,
  dropEvent: (value) => removeItem(server.pendingEvents, value),
  dropAllEvents: () => server.pendingEvents.splice(0),
  appendBatchWhileOffline: (value) => {
    server.appendMessages(value % 400);
    server.pendingEvents.splice(0);
  },
  dropResponse: (value) => removeItem(server.pendingRequests, value)?.dropResponse(),
};

async function runAction(action) {
  await act(async () => {
    action();
    // The cache chains promises and uses no timer here.
    for (let index = 0; index < MICROTASK_FLUSH_COUNT; index += 1) await Promise.resolve();
  });
}

async function runUntilIdle(action) {
  await runAction(action);
  while (server.pendingRequests.length > 0) await runAction(() => losslessActions.sendDelayedResponse(0));
}

async function loadWholeThread() {
  while (thread.result.current.listProps.hasNewerItems) await runUntilIdle(losslessActions.loadNewerItems);
  while (thread.result.current.listProps.hasOlderItems) await runUntilIdle(losslessActions.loadOlderItems);
  return thread.result.current.messages;
}

function createConvergenceProperty(actions, finalAction) {
  const stepArbitrary = fc.tuple(fc.constantFrom('reopenThread', ...Object.keys(actions)), fc.nat(999));
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });

  return fc
    .asyncProperty(fc.integer({ min: 1, max: 180 }), stepsArbitrary, async (initialMessageCount, steps) => {
      server = createFakeThreadServer(initialMessageCount);
      openThread();
      for (const [actionName, value] of steps) {
        if (actionName === 'reopenThread') {
          thread.unmount();
          openThread();
        }
        await runAction(() => actions[actionName]?.(value));
      }
      await runUntilIdle(finalAction);

      expect(await loadWholeThread()).toEqual([...server.messages].reverse());
    })
    .afterEach(() => {
      thread.unmount();
      clearQueries();
    });
}

describe("the cached thread converges to the server's", () => {
  it('without a refresh, when events and responses are repeated and reordered', async () => {
    await fc.assert(createConvergenceProperty(losslessActions, losslessActions.deliverEventsReversed), RUN_OPTIONS);
  });

  it('after one refresh, when they are also dropped', async () => {
    await fc.assert(createConvergenceProperty(allActions, refetchObservedQueries), RUN_OPTIONS);
  });
});

it('keeps the identity of a message that a refresh did not change', () => {
  server = createFakeThreadServer(1);
  const [message] = server.messages;

  const { items } = createQuery().mergeData({ items: [message] }, { items: [{ ...message }] });

  expect(items[0]).toBe(message);
});
