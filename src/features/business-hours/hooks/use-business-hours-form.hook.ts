import { useState, useTransition } from 'react';
import isDeepEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '@/components/forms/use-discard-guard.hook';
import { showErrorToast, showToast } from '@/components/overlays/toast.store';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { BusinessHours } from '@/infrastructure/api/generated';
import { saveBusinessHours } from '../business-hours.service';

interface BusinessHoursForm {
  /** The edited fields. The others follow the server, so that a save keeps a colleague's change to them. */
  changes: Partial<BusinessHours>;
  changeHours: (changes: Partial<BusinessHours>) => void;
  intervalsError: string | undefined;
  canSave: boolean;
  isSaving: boolean;
  submitForm: () => void;
}

export function useBusinessHoursForm(savedHours: BusinessHours | undefined): BusinessHoursForm {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [changes, setChanges] = useState<Partial<BusinessHours>>({});
  const [isSaving, startSaving] = useTransition();
  const hours = savedHours && { ...savedHours, ...changes };
  const hasChanges = !isDeepEqual(hours, savedHours);
  const isNeverOpen = hours?.isAlwaysOpen === false && hours.intervals.length === 0;
  const { allowExit } = useDiscardGuard(hasChanges);

  async function saveHours(): Promise<void> {
    if (!hours) return;
    await saveBusinessHours(hours);
    showToast({ message: t('businessHours.saved') });
    allowExit();
    navigation.goBack();
  }

  return {
    changes,
    changeHours: (newChanges) => setChanges({ ...changes, ...newChanges }),
    intervalsError: isNeverOpen ? t('businessHours.openDayRequired') : undefined,
    canSave: hasChanges && !isNeverOpen,
    isSaving,
    submitForm: () => startSaving(() => saveHours().catch(showErrorToast)),
  };
}
