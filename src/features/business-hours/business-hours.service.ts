import {
  type BusinessHours,
  type BusinessHoursSettings,
  getBusinessHours,
  updateBusinessHours,
} from '@/infrastructure/api/generated';
import { zBusinessHours } from '@/infrastructure/api/generated/zod.gen';
import { runMutation } from '@/infrastructure/cache/optimistic-mutation';
import type { Query } from '@/infrastructure/cache/query';
import { getQueryController } from '@/infrastructure/cache/query-registry';

export const businessHoursQuery: Query<BusinessHours> = {
  key: 'business-hours',
  dependsOn: [{ resource: 'business_hours' }],
  fetchData: () => getBusinessHours(),
  persistSchema: zBusinessHours,
};

export async function saveBusinessHours(settings: BusinessHoursSettings): Promise<void> {
  const request = updateBusinessHours({ body: settings });
  const savedHours = await runMutation({ request, changes: { resource: 'business_hours' } });
  getQueryController(businessHoursQuery).updateData(() => savedHours);
}
