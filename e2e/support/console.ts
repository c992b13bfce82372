const expectedErrorsByContext = new WeakMap();

const REQUEST_FAILURE_PATTERN = /^(Failed to load resource: net::ERR_|WebSocket connection to .* failed)/;

/** Appends every console error, console warning and uncaught exception in the context's pages to `problems`. */
export function collectConsoleProblems(context, problems) {
  const expectedPatterns = [];
  expectedErrorsByContext.set(context, expectedPatterns);
  context.on('weberror', (webError) => problems.push(`Uncaught ${webError.error().stack}`));
  context.on('console', (message) => {
    if (!['error', 'warning'].includes(message.type())) return;
    if (expectedPatterns.some((pattern) => pattern.test(message.text()))) return;
    problems.push(`${message.type()}: ${message.text()} (${message.location().url})`);
  });
}

/** Accepts the line that Chromium logs for a response with `statusCode`. Call it before provoking that response. */
export function allowErrorStatus(page, statusCode) {
  const pattern = new RegExp(`^Failed to load resource: the server responded with a status of ${statusCode} `);
  expectedErrorsByContext.get(page.context()).push(pattern);
}

/** Accepts the lines that Chromium logs for requests without a response. Call it before cutting a connection. */
export function allowRequestFailures(page) {
  expectedErrorsByContext.get(page.context()).push(REQUEST_FAILURE_PATTERN);
}
