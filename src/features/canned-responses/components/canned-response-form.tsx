import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { IconButton } from '@/components/controls/icon-button';
import { FormTextField } from '@/components/forms/form-text-field';
import { SwitchRow } from '@/components/forms/switch-row';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useProfile } from '@/domains/session/session.store';
import type { CannedResponse } from '@/infrastructure/api/generated';
import { useCannedResponseForm } from '../hooks/use-canned-response-form.hook';
import { TemplateField } from './template-field';

/** Edits `response`, or creates one without it. */
export function CannedResponseForm({ response }: { response?: CannedResponse }): ReactElement {
  const { t } = useTranslation();
  const { member } = useProfile();
  const { form, submitForm, confirmDeletion } = useCannedResponseForm(response);
  const isAuthor = !response || response.authorId === member.id;

  return (
    <Screen
      background="surface"
      header={
        <DetailHeader
          title={response ? t('cannedResponses.edit') : t('cannedResponses.create')}
          actions={
            response && (
              <IconButton icon="trash-outline" label={t('common.delete')} onPress={() => void confirmDeletion()} />
            )
          }
        />
      }
      footer={<Button label={t('common.save')} isLoading={form.formState.isSubmitting} onPress={submitForm} />}
    >
      <ScrollContent>
        <FormTextField
          control={form.control}
          name="shortcut"
          label={t('cannedResponses.form.shortcut')}
          hint={t('cannedResponses.form.shortcutHint')}
          icon="flash-outline"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('body')}
        />
        <TemplateField control={form.control} />
        {isAuthor && (
          <Card hasDividers>
            <Controller
              control={form.control}
              name="isShared"
              render={({ field }) => (
                <SwitchRow
                  label={t('cannedResponses.form.share')}
                  description={t('cannedResponses.form.shareDescription')}
                  isOn={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </Card>
        )}
      </ScrollContent>
    </Screen>
  );
}
