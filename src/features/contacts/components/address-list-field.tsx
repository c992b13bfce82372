import type { ReactElement } from 'react';
import { type Control, useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { FormTextField } from '@/components/forms/form-text-field';
import { Column } from '@/components/layout/stack';
import { ActionSheet } from '@/components/overlays/action-sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { zContactAddressLabel } from '@/infrastructure/api/generated/zod.gen';
import { type ContactFormValues, EMPTY_ADDRESS } from '../contact-form-values';
import { useStyles } from './address-list-field.styles';

const MAX_ADDRESS_COUNT = 20;

const INPUT_PROPS = {
  phones: { keyboardType: 'phone-pad', maxLength: 40 },
  emails: { keyboardType: 'email-address', maxLength: 254, autoCapitalize: 'none', autoCorrect: false },
} as const;

const LABEL_ICONS = { mobile: 'phone-portrait-outline', work: 'briefcase-outline', home: 'home-outline' } as const;

interface AddressListFieldProps {
  control: Control<ContactFormValues>;
  listName: 'phones' | 'emails';
}

interface AddressInputProps extends AddressListFieldProps {
  index: number;
  label: string;
  onMakePrimary: () => void;
  onRemove: () => void;
}

function AddressInput({ control, listName, index, label, onMakePrimary, onRemove }: AddressInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useSheet();
  const { field: labelField } = useController({ control, name: `${listName}.${index}.label` });
  const menuLabel = t(`contactRecord.addressLabels.${labelField.value ?? 'none'}`);
  const labelActions = zContactAddressLabel.options.map((addressLabel) => ({
    icon: LABEL_ICONS[addressLabel],
    label: t(`contactRecord.addressLabels.${addressLabel}`),
    isHidden: addressLabel === 'mobile' && listName === 'emails',
    onPress: () => labelField.onChange(addressLabel),
  }));

  return (
    <>
      <FormTextField
        {...INPUT_PROPS[listName]}
        control={control}
        name={`${listName}.${index}.value`}
        label={label}
        autoComplete="off"
        trailing={
          <Touchable aria-label={`${menuLabel}, ${label}`} onPress={sheet.openSheet} style={styles.menuButton}>
            <AppText variant="caption" weight="semibold" color="primary">
              {menuLabel}
            </AppText>
            <Icon name="chevron-down" size={14} color="primary" />
          </Touchable>
        }
      />
      <ActionSheet
        {...sheet.controlProps}
        title={label}
        actions={[
          ...labelActions,
          {
            icon: 'star-outline',
            label: t('contactRecord.form.makePrimary'),
            isHidden: index === 0,
            onPress: onMakePrimary,
          },
          { icon: 'trash-outline', label: t('contactRecord.form.remove'), isDestructive: true, onPress: onRemove },
        ]}
      />
    </>
  );
}

export function AddressListField({ control, listName }: AddressListFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fields, append, move, remove } = useFieldArray({ control, name: listName });

  function getInputLabel(index: number): string {
    if (fields.length === 1) return t(`contacts.fields.${listName}`);
    return index === 0 ? t(`contacts.primaryAddress.${listName}`) : `${t(`contacts.fields.${listName}`)} ${index + 1}`;
  }

  return (
    <View>
      <Column gap="md">
        {fields.map(({ id }, index) => (
          <AddressInput
            key={id}
            control={control}
            listName={listName}
            index={index}
            label={getInputLabel(index)}
            onMakePrimary={() => move(index, 0)}
            onRemove={() => remove(index)}
          />
        ))}
      </Column>
      {fields.length < MAX_ADDRESS_COUNT && (
        <Touchable
          onPress={() => append(EMPTY_ADDRESS, { focusName: `${listName}.${fields.length}.value` })}
          style={styles.addButton}
        >
          <Icon name="add-circle" size={20} color="primary" />
          <AppText variant="bodySmall" weight="semibold" color="primary">
            {t(`contactRecord.form.add.${listName}`)}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
