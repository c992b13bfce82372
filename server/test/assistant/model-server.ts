import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { onTestFinished } from 'vitest';

/** Queue this reply to leave the request open until the client disconnects. */
export const NO_RESPONSE = Symbol('no response');

export function buildCompletion(message, choiceFields = {}) {
  return { body: { choices: [{ index: 0, message: { role: 'assistant', ...message }, ...choiceFields }] } };
}

function isJsonText(value) {
  try {
    return typeof value === 'string' && JSON.parse(value) !== undefined;
  } catch {
    return false;
  }
}

/** Applies the restrictions of llama.cpp, Ollama and vLLM together. */
function findRefusal({ messages, tools, ...options }) {
  const toolArguments = messages.flatMap(({ tool_calls = [] }) => tool_calls.map((call) => call.function.arguments));
  if (!toolArguments.every(isJsonText)) return 'arguments must be a string of valid JSON';
  if (messages.some(({ content, tool_calls }) => content === null && !tool_calls)) return 'content must not be null';
  if ('tool_choice' in options || 'n' in options) return 'unsupported option';
  return tools?.length === 0 ? 'tools must not be empty' : undefined;
}

/** An OpenAI-compatible server on loopback that answers with `replies`, in order. */
export async function startModelServer(replies) {
  const requests = [];

  function sendReply(request, response, body) {
    const record = { path: request.path, authorization: request.get('authorization'), body, isClosed: false };
    response.on('close', () => (record.isClosed = true));
    const reply = replies[requests.push(record) - 1];
    if (reply !== NO_RESPONSE) response.status(reply.status ?? 200).send(reply.body);
  }

  const app = express();
  app.post('/v1/chat/completions', express.json(), (request, response) => {
    const refusal = findRefusal(request.body);
    if (refusal) response.status(400).json({ error: { message: refusal } });
    else sendReply(request, response, request.body);
  });
  app.post(['/v1/audio/transcriptions', '/inference'], express.raw({ type: '*/*' }), async (request, response) => {
    const headers = { 'content-type': request.get('content-type') };
    sendReply(request, response, Object.fromEntries(await new Response(request.body, { headers }).formData()));
  });

  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  onTestFinished(() => {
    httpServer.close().closeAllConnections();
  });
  return { url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`, requests, listener: httpServer };
}
