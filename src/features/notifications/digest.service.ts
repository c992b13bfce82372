import { type DigestSettings, getDigestSettings, updateDigestSettings } from '@/infrastructure/api/generated';
import { zDigestSettings } from '@/infrastructure/api/generated/zod.gen';
import { runMutation, updateQuery } from '@/infrastructure/cache/optimistic-mutation';
import type { Query } from '@/infrastructure/cache/query';

export const digestSettingsQuery: Query<DigestSettings> = {
  key: 'digest-settings',
  dependsOn: [{ resource: 'notification_prefs' }],
  fetchData: () => getDigestSettings(),
  persistSchema: zDigestSettings,
};

export async function saveDigestSettings(settings: DigestSettings): Promise<void> {
  await runMutation({
    request: updateDigestSettings({ body: settings }),
    changes: { resource: 'notification_prefs' },
    optimisticUpdates: [updateQuery(digestSettingsQuery, () => settings)],
  });
}
