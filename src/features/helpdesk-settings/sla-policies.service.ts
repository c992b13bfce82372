import { slaPoliciesQuery } from '@/domains/tickets/tickets.service';
import { type SlaPolicies, type SlaPolicy, updateSlaPolicies } from '@/infrastructure/api/generated';
import { runMutation, updateQuery } from '@/infrastructure/cache/optimistic-mutation';

const TARGET_HOURS = [1, 2, 4, 8, 16, 24, 40, 72, 120, 168];
const TARGET_CHOICES_MINUTES = [5, 15, 30, ...TARGET_HOURS.map((hours) => hours * 60)];

export type TargetName = keyof SlaPolicy;

/** The first response is never due after the resolution. */
export function listTargetChoices(policy: SlaPolicy, targetName: TargetName): number[] {
  return TARGET_CHOICES_MINUTES.filter((minutes) => {
    const changedPolicy = { ...policy, [targetName]: minutes };
    return changedPolicy.firstResponseTargetMinutes <= changedPolicy.resolutionTargetMinutes;
  });
}

export async function saveSlaPolicies(policies: SlaPolicies): Promise<void> {
  await runMutation({
    request: updateSlaPolicies({ body: policies }),
    changes: { resource: 'sla_policy' },
    optimisticUpdates: [updateQuery(slaPoliciesQuery, () => policies)],
  });
}
