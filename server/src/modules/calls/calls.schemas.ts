import { z } from 'zod';
import { timestampSchema } from '../../infrastructure/http/common.schemas.ts';

const callKindSchema = z.enum(['audio', 'video']).meta({ id: 'CallKind' });

const callEndReasonSchema = z
  .enum(['completed', 'no_answer', 'cancelled', 'declined', 'busy'])
  .meta({ id: 'CallEndReason' });

export const callPeerSchema = z
  .object({
    peerId: z.uuid().toLowerCase().meta({ description: 'Chosen by a device each time that it joins a call.' }),
    isMuted: z.boolean(),
    isCameraOn: z.boolean(),
  })
  .meta({ id: 'CallPeer' });

export const newCallSchema = callPeerSchema.extend({ id: z.uuid(), threadId: z.uuid(), kind: callKindSchema });

const callParticipantSchema = callPeerSchema
  .extend({ memberId: z.uuid(), name: z.string() })
  .meta({ id: 'CallParticipant' });

export const callSchema = z
  .object({
    id: z.uuid(),
    threadId: z.uuid(),
    groupName: z.string().nullable().meta({ description: 'Null in a direct thread.' }),
    roomName: z.string().meta({ description: 'Names the call in `call:signal`.' }),
    kind: callKindSchema,
    startedBy: z.uuid(),
    callerName: z.string(),
    state: z.enum(['ringing', 'active', 'ended', 'missed']),
    endReason: callEndReasonSchema.nullable(),
    version: z.int32().meta({ description: 'Increases with every change.' }),
    participants: z.array(callParticipantSchema).meta({ description: 'Who is in the call now, in order of joining.' }),
    ringingMemberIds: z.array(z.uuid()),
    startedAt: timestampSchema,
    answeredAt: timestampSchema.nullable(),
    endedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Call' });

const iceServerSchema = z
  .object({ urls: z.array(z.string()), username: z.string().optional(), credential: z.string().optional() })
  .meta({ id: 'IceServer' });

export const callAccessSchema = z
  .object({
    call: callSchema,
    iceServers: z.array(iceServerSchema).meta({ description: 'Empty unless the member is in the call.' }),
  })
  .meta({ id: 'CallAccess' });

export const callSummarySchema = z
  .object({
    kind: callKindSchema,
    endReason: callEndReasonSchema,
    durationSec: z.int32().meta({ description: 'From the first answer to the end; 0 without an answer.' }),
  })
  .meta({ id: 'CallSummary' });

export type Call = z.infer<typeof callSchema>;
export type CallAccess = z.infer<typeof callAccessSchema>;
export type CallEndReason = z.infer<typeof callEndReasonSchema>;
export type CallPeer = z.infer<typeof callPeerSchema>;
export type CallSummary = z.infer<typeof callSummarySchema>;
export type IceServer = z.infer<typeof iceServerSchema>;
export type NewCall = z.infer<typeof newCallSchema>;
