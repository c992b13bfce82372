import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createMemberClient } from './api';
import { getButton, signIn } from './app';

/** Creates the direct chat of two members, or a group of more. */
export async function createCallThread(company, [creatorKey, ...otherKeys]) {
  const client = await createMemberClient(company, creatorKey);
  const memberIds = otherKeys.map((memberKey) => company.members[memberKey].id);
  return memberIds.length === 1
    ? client.put(`/chat/direct-threads/${memberIds[0]}`)
    : client.post('/chat/threads', { id: randomUUID(), name: 'Showroom team', memberIds });
}

/** Keeps every peer connection and captured track of the page, which behave as usual. */
function observeWebRtc() {
  Object.assign(window, { peerConnections: [], capturedTracks: [] });
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super(configuration);
      window.peerConnections.push(this);
    }
  };
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints);
    window.capturedTracks.push(...stream.getTracks());
    return stream;
  };
}

export async function openCallThread(page, company, memberKey, thread) {
  await page.addInitScript(observeWebRtc);
  await signIn(page, company, memberKey, `/chat/threads/${thread.id}`);
  await getButton(page, 'Start a video call').waitFor();
}

export function waitUntilConnected(page) {
  return expect(page.getByText(/^Connected · /)).toBeVisible({ timeout: 45_000 });
}

/** Returns what each open connection has received: decoded video frames and audio samples, and audio energy. */
function readReceivedMedia(page) {
  return page.evaluate(() => {
    const openConnections = window.peerConnections.filter(({ connectionState }) => connectionState !== 'closed');
    return Promise.all(
      openConnections.map(async (connection) => {
        const reports = [...(await connection.getStats()).values()].filter(({ type }) => type === 'inbound-rtp');
        const audioReport = reports.find(({ kind }) => kind === 'audio');
        return {
          video: reports.find(({ kind }) => kind === 'video')?.framesDecoded ?? 0,
          audio: audioReport?.totalAudioEnergy ?? 0,
          audioSamples: audioReport ? audioReport.totalSamplesReceived - audioReport.concealedSamples : 0,
        };
      }),
    );
  });
}

/** Waits until new "audio", "audioSamples" or "video" arrives from each of `peerCount` peers. */
export async function expectIncomingMedia(page, kind, peerCount = 1) {
  const initialTotals = await readReceivedMedia(page);
  const countSendingPeers = async () =>
    (await readReceivedMedia(page)).filter((totals, index) => totals[kind] > (initialTotals[index]?.[kind] ?? 0))
      .length;
  await expect.poll(countSendingPeers, { timeout: 45_000 }).toBe(peerCount);
}

export function countLiveTracks(page) {
  return page.evaluate(() => window.capturedTracks.filter(({ readyState }) => readyState === 'live').length);
}

/** Joins the thread's call, or starts one, as a member without a page. */
export async function joinCallWithoutMedia(company, memberKey, thread, kind = 'audio') {
  const peer = { peerId: randomUUID(), isMuted: false, isCameraOn: false };
  return (await createMemberClient(company, memberKey)).post('/calls', {
    ...peer,
    id: randomUUID(),
    threadId: thread.id,
    kind,
  });
}
