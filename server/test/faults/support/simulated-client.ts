import { setTimeout as sleep } from 'node:timers/promises';
import { io } from 'socket.io-client';
import { EMPTY_THREAD, hasSequenceGap, mergeLatestPage, mergeMessages } from '../../../widget/thread.ts';

const RETRY_DELAY_MS = 200;
const HANDSHAKE_RETRY_INTERVAL_MS = 2000;
const REFETCH_INTERVAL_MS = 60_000;
/** A thread of the workload fits in one page. */
const PAGE_SIZE = 100;

/** A client's copy of one thread, merged by the widget's code. A skipped sequence triggers a refetch. */
class ThreadReplica {
  #thread = EMPTY_THREAD;
  #client;
  #path;

  constructor(client, path) {
    this.#client = client;
    this.#path = path;
  }

  get messages() {
    return this.#thread.messages;
  }

  applyMessage(message) {
    const hadGap = hasSequenceGap(this.#thread);
    this.#thread = mergeMessages(this.#thread, [message]);
    if (!hadGap && hasSequenceGap(this.#thread)) void this.refetchMessages();
  }

  async refetchMessages() {
    const page = await this.#client.sendRequest('GET', `${this.#path}?limit=${PAGE_SIZE}`);
    if (page) this.#thread = mergeLatestPage(this.#thread, page);
  }

  /** Returns the server's acknowledgement. */
  async sendMessage(values) {
    const message = await this.#client.sendRequest('POST', this.#path, values);
    this.applyMessage(message);
    return message;
  }
}

/** Follows "Synchronization" in docs/architecture.md: it refetches on every connection and once a minute. */
export class SimulatedClient {
  socket;
  #baseUrl;
  #getToken;
  #replicas = [];
  #timers;
  #isClosed = false;

  constructor(baseUrl, namespace, getToken) {
    this.#baseUrl = baseUrl;
    this.#getToken = getToken;
    const refetchThreads = () => this.#replicas.forEach((replica) => void replica.refetchMessages());
    const auth = async (sendHandshake) => sendHandshake({ token: await getToken() });
    this.socket = io(baseUrl + namespace, { auth, transports: ['websocket'], forceNew: true });
    this.socket.on('connect', refetchThreads);
    this.#timers = [
      setInterval(refetchThreads, REFETCH_INTERVAL_MS),
      // Socket.IO reconnects by itself after a network failure, but not after a refused handshake.
      setInterval(() => this.socket.active || this.socket.connect(), HANDSHAKE_RETRY_INTERVAL_MS),
    ];
  }

  openThread(messagesPath) {
    const replica = new ThreadReplica(this, messagesPath);
    this.#replicas.push(replica);
    void replica.refetchMessages();
    return replica;
  }

  /** Repeats the request after a lost connection or a 5xx. Returns its body, or undefined once the client is closed. */
  async sendRequest(method, path, body?) {
    while (!this.#isClosed) {
      const response = await this.#fetchJson(method, path, body).catch(() => undefined);
      if (response?.status === 200) return response.body;
      if (response?.status < 500) throw new Error(`${method} ${path} was refused with ${response.body.code}.`);
      await sleep(RETRY_DELAY_MS);
    }
    return undefined;
  }

  close() {
    this.#isClosed = true;
    this.#timers.forEach(clearInterval);
    this.socket.close();
  }

  async #fetchJson(method, path, body) {
    const headers = { authorization: `Bearer ${await this.#getToken()}`, 'content-type': 'application/json' };
    const response = await fetch(this.#baseUrl + path, { method, headers, body: JSON.stringify(body) });
    return { status: response.status, body: await response.json() };
  }
}
