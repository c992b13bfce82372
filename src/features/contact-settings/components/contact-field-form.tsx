import { type ReactElement, useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/controls/button';
import { IconButton } from '@/components/controls/icon-button';
import { SegmentedControl } from '@/components/controls/segmented-control';
import { FormTextField } from '@/components/forms/form-text-field';
import { useDiscardGuard } from '@/components/forms/use-discard-guard.hook';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { showErrorToast } from '@/components/overlays/toast.store';
import { Banner } from '@/components/states/banner';
import { createNameInputSchema } from '@/domains/contacts/contact-input-schemas';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { ContactField } from '@/infrastructure/api/generated';
import { zContactFieldType, zNewContactField } from '@/infrastructure/api/generated/zod.gen';
import { getErrorText, parseRequestError } from '@/infrastructure/api/request-error';
import { confirmAndDeleteField, saveContactField } from '../contact-settings.service';

interface ContactFieldFormProps {
  title: string;
  /** Undefined for a new field. */
  field: ContactField | undefined;
}

type FieldFormValues = Pick<ContactField, 'name' | 'type'> & { choiceLines: string };

function parseChoices({ type, choiceLines }: FieldFormValues): string[] {
  return type === 'choice'
    ? choiceLines
        .split('\n')
        .map((line) => line.trim())
        .filter(Boolean)
    : [];
}

function hasValidChoices(values: FieldFormValues): boolean {
  const choices = parseChoices(values);
  return values.type !== 'choice' || (choices.length > 0 && zNewContactField.shape.choices.safeParse(choices).success);
}

export function ContactFieldForm({ title, field }: ContactFieldFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [id] = useState(() => field?.id ?? randomUUID());
  const { control, formState, handleSubmit, setError } = useForm<FieldFormValues>({
    defaultValues: {
      name: field?.name ?? '',
      type: field?.type ?? 'text',
      choiceLines: field?.choices.join('\n') ?? '',
    },
    resolver: zodResolver(
      z
        .object({ name: createNameInputSchema(), type: zContactFieldType, choiceLines: z.string() })
        .refine(hasValidChoices, { path: ['choiceLines'], error: t('contactSettings.fields.invalidChoices') }),
    ),
  });
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;
  const { allowExit } = useDiscardGuard(formState.isDirty);

  function leaveForm(): void {
    allowExit();
    navigation.goBack();
  }

  async function submitField(values: FieldFormValues): Promise<void> {
    await saveContactField({ id, name: values.name, type: values.type, choices: parseChoices(values) }, !field);
    leaveForm();
  }

  function showSaveError(error: unknown): void {
    if (parseRequestError(error).code !== 'contact_field_name_conflict') return showErrorToast(error);
    setError('name', { message: getErrorText(error) }, { shouldFocus: true });
  }

  async function removeField(existingField: ContactField): Promise<void> {
    if (await confirmAndDeleteField(existingField)) leaveForm();
  }

  const deleteButton = field && (
    <IconButton
      icon="trash-outline"
      label={t('contactSettings.fields.delete')}
      onPress={() => void removeField(field).catch(showErrorToast)}
    />
  );

  return (
    <Screen
      background="surface"
      header={<DetailHeader title={title} actions={deleteButton} />}
      footer={
        <Button
          label={t('common.save')}
          isLoading={formState.isSubmitting}
          onPress={() => void handleSubmit(submitField)().catch(showSaveError)}
        />
      }
    >
      <ScrollContent>
        <FormTextField
          control={control}
          name="name"
          label={t('contacts.fields.name')}
          maxLength={Number(zNewContactField.shape.name.maxLength)}
          returnKeyType="done"
        />
        {field ? (
          <Banner
            isRounded
            icon="lock-closed-outline"
            message={t('contactSettings.fields.fixedType', { type: t(`contactSettings.fields.types.${type}`) })}
          />
        ) : (
          <SegmentedControl
            options={zContactFieldType.options.map((value) => ({
              value,
              label: t(`contactSettings.fields.types.${value}`),
            }))}
            selectedValue={type}
            onSelect={setType}
          />
        )}
        {type === 'choice' && (
          <FormTextField
            multiline
            control={control}
            name="choiceLines"
            label={t('contactSettings.fields.choices')}
            hint={t('contactSettings.fields.choicesHint')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
