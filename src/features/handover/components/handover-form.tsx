import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { IconTile } from '@/components/display/icon-tile';
import { FormTextField } from '@/components/forms/form-text-field';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Row } from '@/components/layout/stack';
import { ListRow } from '@/components/lists/list-row';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { HandoverOffer } from '@/infrastructure/api/generated';
import { useHandoverForm } from '../hooks/use-handover-form.hook';
import { ColleagueField } from './colleague-field';
import { ConversationsField } from './conversations-field';

export function HandoverForm({ offer, header }: { offer: HandoverOffer; header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { form, submitForm } = useHandoverForm(offer);

  return (
    <Screen
      header={header}
      footer={
        <Row>
          <Button variant="secondary" label={t('handover.skip')} isFlexible onPress={() => navigation.goBack()} />
          <Button
            label={t('handover.title')}
            isLoading={form.formState.isSubmitting}
            isDisabled={offer.colleagueIds.length === 0}
            isFlexible
            onPress={submitForm}
          />
        </Row>
      }
    >
      <ScrollContent>
        <Card hasDividers>
          <ListRow
            title={t('handover.checkedOut')}
            subtitle={t('handover.summary', { count: offer.items.length })}
            leading={<IconTile icon="checkmark-circle" tone="success" />}
          />
        </Card>
        <ColleagueField control={form.control} colleagueIds={offer.colleagueIds} />
        <FormTextField
          control={form.control}
          name="note"
          label={t('handover.note')}
          placeholder={t('handover.notePlaceholder')}
          hint={t('handover.noteHint')}
          multiline
        />
        <ConversationsField control={form.control} offer={offer} />
      </ScrollContent>
    </Screen>
  );
}
