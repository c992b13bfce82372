const DEFAULT_PAGE_SIZE = 30;

/** A thread in memory whose events and responses wait in arrays until the test delivers them. */
export function createFakeThreadServer(initialMessageCount) {
  /** Oldest first. */
  const messages = [];
  const pendingEvents = [];
  const pendingRequests = [];

  function appendMessages(count) {
    for (let index = 0; index < count; index += 1) {
      const sequence = messages.length + 1;
      messages.push({ id: `message-${sequence}`, sequence, version: 1 });
      pendingEvents.push(messages.at(-1));
    }
  }

  function updateMessage(index) {
    messages[index] = { ...messages[index], version: messages[index].version + 1 };
    pendingEvents.push(messages[index]);
  }

  function readPage({ cursor = Infinity, limit = DEFAULT_PAGE_SIZE, maxSequence = Infinity }) {
    const matches = messages.filter(({ sequence }) => sequence < Number(cursor) && sequence <= maxSequence).reverse();
    const items = matches.slice(0, limit);
    return { data: { items, nextCursor: matches.length > limit ? String(items.at(-1).sequence) : null } };
  }

  function fetchPage(pageQuery) {
    const responseAtRequestTime = readPage(pageQuery);
    return new Promise((resolve, reject) => {
      pendingRequests.push({
        sendDelayedResponse: () => resolve(responseAtRequestTime),
        sendCurrentResponse: () => resolve(readPage(pageQuery)),
        dropResponse: () => reject(new Error('The response was dropped.')),
      });
    });
  }

  appendMessages(initialMessageCount);
  pendingEvents.length = 0;
  return { messages, pendingEvents, pendingRequests, appendMessages, updateMessage, fetchPage };
}
