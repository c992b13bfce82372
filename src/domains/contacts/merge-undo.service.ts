import { t } from 'i18next';
import { undoContactMerge } from '@/infrastructure/api/generated';
import { runContactAction } from './contact-action.service';

export async function undoMerge(mergeId: string): Promise<void> {
  await runContactAction(undoContactMerge({ path: { mergeId } }), t('contacts.mergeUndone'));
}
