import type { TFunction } from 'i18next';
import type { Document } from '@/infrastructure/api/generated';

/** "Sales › Contracts", or "Documents" for the root. */
export function formatLocation(t: TFunction, { folderPath }: Document): string {
  return folderPath.split('/').filter(Boolean).join(' › ') || t('documents.title');
}
