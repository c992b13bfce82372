import type { ReactElement } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { Column, Row } from '@/components/layout/stack';
import { Sheet } from '@/components/overlays/sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { convertToEmailHeaders, emailHeaderValuesSchema } from '../email-headers-form';
import type { ReplyHeaders } from '../hooks/use-reply-headers.hook';
import { EmailHeaderFields } from './email-header-fields';
import { useStyles } from './reply-headers-bar.styles';

function ReplyHeadersForm({ to, headers, saveHeaders, onSaved }: ReplyHeaders & { onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { subject: headers.subject, cc: headers.cc.join(', ') },
    resolver: zodResolver(emailHeaderValuesSchema),
  });
  const submitForm = form.handleSubmit((values) => {
    saveHeaders(convertToEmailHeaders(values));
    onSaved();
  });

  return (
    <FormProvider {...form}>
      <AppText color="textMuted">{t('email.toLine', { address: to })}</AppText>
      <EmailHeaderFields />
      <Button label={t('email.saveHeaders')} onPress={() => void submitForm()} />
    </FormProvider>
  );
}

/** Stays visible while the agent types, because it names who receives the reply. */
export function ReplyHeadersBar(replyHeaders: ReplyHeaders): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openSheet, closeSheet, controlProps } = useSheet();
  const { subject, cc } = replyHeaders.headers;

  return (
    <>
      <Touchable feedback="highlight" accessibilityHint={t('email.editHeaders')} onPress={openSheet} style={styles.bar}>
        <Row>
          <Icon name="mail-outline" size={18} />
          <Column isFlexible>
            <AppText variant="bodySmall" weight="semibold" numberOfLines={1}>
              {subject || t('email.noSubject')}
            </AppText>
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {t('email.toLine', { address: replyHeaders.to })}
            </AppText>
            {cc.length > 0 && (
              <AppText variant="caption" color="textMuted" numberOfLines={2}>
                {t('email.ccLine', { addresses: cc.join(', ') })}
              </AppText>
            )}
          </Column>
          <AppText variant="bodySmall" weight="semibold" color="primary">
            {t('email.edit')}
          </AppText>
        </Row>
      </Touchable>
      <Sheet {...controlProps} title={t('email.headersTitle')}>
        <ReplyHeadersForm {...replyHeaders} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}
