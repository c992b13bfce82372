import { z } from 'zod';

const MAX_SDP_LENGTH = 50_000;

const offerNumberSchema = z.int32().positive().meta({ description: 'The offer that the signal belongs to.' });

const iceCandidateSchema = z
  .object({
    candidate: z.string().max(1000),
    sdpMid: z.string().max(100).nullish(),
    sdpMLineIndex: z.int32().nullish(),
  })
  .meta({ id: 'IceCandidate' });

const descriptionShape = { offerNumber: offerNumberSchema, sdp: z.string().max(MAX_SDP_LENGTH) };

const callSignalSchema = z
  .union([
    z.object({ type: z.literal('offer'), ...descriptionShape }),
    z.object({ type: z.literal('answer'), ...descriptionShape }),
    z.object({ type: z.literal('candidate'), offerNumber: offerNumberSchema, candidate: iceCandidateSchema }),
    z.object({ type: z.literal('restart') }).meta({ description: 'Asks the offering peer for an ICE restart.' }),
  ])
  .meta({ id: 'CallSignal' });

export const callSignalEnvelopeSchema = z
  .object({ roomName: z.string().max(100), fromPeerId: z.uuid(), toPeerId: z.uuid(), signal: callSignalSchema })
  .meta({ id: 'CallSignalEnvelope' });

export type CallSignalEnvelope = z.infer<typeof callSignalEnvelopeSchema>;
