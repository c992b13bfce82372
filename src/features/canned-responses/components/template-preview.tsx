import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { Column } from '@/components/layout/stack';
import { renderTemplate } from '@/domains/canned-responses/template-variables';
import { useProfile } from '@/domains/session/session.store';
import { useStyles } from './template-preview.styles';

export function TemplatePreview({ template }: { template: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const profile = useProfile();
  const recipient = {
    name: t('cannedResponses.form.sampleContactName'),
    org: t('cannedResponses.form.sampleContactOrg'),
  };

  return (
    <Column gap="xs" style={styles.preview}>
      <AppText variant="caption" weight="semibold" color="primary">
        {t('cannedResponses.form.preview')}
      </AppText>
      <AppText>{renderTemplate(template, recipient, profile)}</AppText>
    </Column>
  );
}
