import type { Context } from '../../infrastructure/context.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getCompanyRoom } from '../../infrastructure/realtime/rooms.ts';
import { selectSlaPolicies, upsertSlaPolicies } from './sla-policies.repository.ts';
import type { SlaPolicies } from './sla-policies.schemas.ts';

const DEFAULT_POLICIES: SlaPolicies = {
  low: { firstResponseTargetMinutes: 8 * 60, resolutionTargetMinutes: 40 * 60 },
  normal: { firstResponseTargetMinutes: 4 * 60, resolutionTargetMinutes: 24 * 60 },
  high: { firstResponseTargetMinutes: 60, resolutionTargetMinutes: 8 * 60 },
  urgent: { firstResponseTargetMinutes: 15, resolutionTargetMinutes: 4 * 60 },
};

export async function getSlaPolicies(context: Context): Promise<SlaPolicies> {
  return { ...DEFAULT_POLICIES, ...(await selectSlaPolicies(context)) };
}

/** Existing tickets keep their targets until their priority changes. */
export async function updateSlaPolicies(context: Context, policies: SlaPolicies): Promise<SlaPolicies> {
  await upsertSlaPolicies(context, policies);
  emitResourceChanged(context, getCompanyRoom(context.companyId), { resource: 'sla_policy' });
  return policies;
}
