import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { OptionSheet } from '@/components/overlays/option-sheet';
import { showErrorToast, showToast } from '@/components/overlays/toast.store';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { Automation } from '@/infrastructure/api/generated';
import { setAutomationEnabled } from '../automations.service';

interface EditorMenuProps {
  automation: Automation;
  onRename: () => void;
  onDelete: () => Promise<void>;
}

export function EditorMenu({ automation: { id, enabled }, onRename, onDelete }: EditorMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openSheet, controlProps } = useSheet();

  async function toggleAutomation(): Promise<void> {
    await setAutomationEnabled(id, !enabled);
    showToast({ message: t(enabled ? 'automations.menu.disabled' : 'automations.menu.enabled') });
  }

  const handlers = {
    toggle: (): void => void toggleAutomation().catch(showErrorToast),
    history: (): void => navigation.navigate('AutomationHistory', { automationId: id }),
    rename: onRename,
    duplicate: (): void => navigation.push('AutomationEditor', { copiedAutomationId: id }),
    delete: (): void => void onDelete().catch(showErrorToast),
  };

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={openSheet} />
      <OptionSheet
        {...controlProps}
        options={[
          {
            value: 'toggle',
            label: t(enabled ? 'automations.menu.disable' : 'automations.menu.enable'),
            icon: 'power-outline',
          },
          { value: 'history', label: t('automations.tabs.history'), icon: 'time-outline' },
          { value: 'rename', label: t('automations.menu.rename'), icon: 'pencil-outline' },
          { value: 'duplicate', label: t('automations.menu.duplicate'), icon: 'copy-outline' },
          { value: 'delete', label: t('common.delete'), icon: 'trash-outline', isDestructive: true },
        ]}
        onSelect={(value) => handlers[value]()}
      />
    </>
  );
}
