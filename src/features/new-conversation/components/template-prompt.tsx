import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { Banner } from '@/components/states/banner';
import { TemplateSheet } from '@/domains/whatsapp/components/template-sheet';
import type { NewReply } from '@/infrastructure/api/generated';

interface TemplatePromptProps {
  channelId: string;
  onSubmit: (message: Omit<NewReply, 'id'>) => Promise<void>;
}

export function TemplatePrompt(props: TemplatePromptProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet, controlProps } = useSheet();
  return (
    <>
      <Banner isRounded icon="information-circle" message={t('newConversation.templateOnly')} />
      <Button label={t('newConversation.chooseTemplate')} onPress={openSheet} />
      <TemplateSheet {...controlProps} {...props} />
    </>
  );
}
