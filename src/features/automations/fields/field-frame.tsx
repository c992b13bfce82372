import type { PropsWithChildren, ReactElement } from 'react';
import { AppText } from '@/components/display/app-text';
import type { IconName } from '@/components/display/icon';
import { FieldError } from '@/components/forms/field-error';
import { Card } from '@/components/layout/card';
import { Column } from '@/components/layout/stack';
import { ListRow } from '@/components/lists/list-row';
import { capitalizeText } from '@/infrastructure/i18n/capitalize-text';
import { localizeText } from '../texts/text-context';
import { formatValue } from '../texts/value-texts';
import type { FieldProps } from './field-props';

/** The label, hint and error of an input that is not a text field. */
export function FieldFrame({
  context,
  field,
  label,
  errorMessage,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="bodySmall" weight="semibold">
        {label}
      </AppText>
      {children}
      <FieldError message={errorMessage} />
      {field.hint && (
        <AppText variant="caption" color="textMuted">
          {localizeText(context, field.hint)}
        </AppText>
      )}
    </Column>
  );
}

/** Shows the value in a row that opens a sheet. */
export function PickerField({
  icon,
  onPress,
  ...props
}: FieldProps & { icon: IconName; onPress: () => void }): ReactElement {
  const { context, field, value } = props;
  const title = value === undefined ? context.t('automations.fields.choose') : formatValue(context, field, value);
  return (
    <FieldFrame {...props}>
      <Card hasDividers>
        <ListRow icon={icon} title={capitalizeText(title)} hasChevron onPress={onPress} />
      </Card>
    </FieldFrame>
  );
}
