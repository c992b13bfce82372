import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet, type SheetControlProps } from '@/components/overlays/sheet';
import { type TemplateReply, useTemplateForm } from '../hooks/use-template-form.hook';
import { formatIdentifier } from '../template-text';
import { TemplateForm } from './template-form';
import { TemplateList } from './template-list';

interface TemplateSheetProps extends SheetControlProps {
  channelId: string;
  submitLabel?: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit: (reply: TemplateReply) => Promise<void> | void;
}

/** Picks an approved template and its values. They are held outside the sheet, so dismissing it loses nothing. */
export function TemplateSheet({ channelId, submitLabel, onSubmit, ...controlProps }: TemplateSheetProps): ReactElement {
  const { t } = useTranslation();
  const { template, ...formState } = useTemplateForm(async (reply) => {
    await onSubmit(reply);
    controlProps.onClose();
  });

  return (
    <Sheet {...controlProps} title={template ? formatIdentifier(template.name) : t('whatsapp.templates.choose')}>
      {template ? (
        <TemplateForm {...formState} template={template} submitLabel={submitLabel ?? t('whatsapp.templates.send')} />
      ) : (
        <TemplateList channelId={channelId} onSelect={formState.selectTemplate} />
      )}
    </Sheet>
  );
}
