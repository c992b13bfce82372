import { type ReactElement, useState } from 'react';
import { Chip } from '@/components/controls/chip';
import { ChipGroup } from '@/components/controls/chip-group';
import { SearchField } from '@/components/forms/search-field';
import { Sheet } from '@/components/overlays/sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { Banner } from '@/components/states/banner';
import { MemberPicker } from '@/domains/members/components/member-picker';
import { TagPickerSheet } from '@/domains/tags/components/tag-picker-sheet';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { capitalizeText } from '@/infrastructure/i18n/capitalize-text';
import { matchesSearchText } from '@/infrastructure/i18n/search-text';
import { listOptions } from '../catalogue';
import { localizeText } from '../texts/text-context';
import { FieldFrame, PickerField } from './field-frame';
import type { FieldProps } from './field-props';

const MAX_VISIBLE_OPTION_COUNT = 16;

/** In the options' order. Leaves out the values of deleted records, so that the next change drops them. */
function listSelectedValues({ context, field, value }: FieldProps): string[] {
  const optionValues = listOptions(context.catalogue, field).map((option) => option.value);
  return optionValues.filter((optionValue) => [value].flat().includes(optionValue));
}

function TagInput(props: FieldProps): ReactElement {
  const { field, onChange } = props;
  const { openSheet, controlProps } = useSheet();
  return (
    <>
      <PickerField {...props} icon="pricetag-outline" onPress={openSheet} />
      <TagPickerSheet
        {...controlProps}
        selectedTagIds={listSelectedValues(props)}
        isSingleChoice={!field.isMultiple}
        onSave={(tagIds) => onChange(field.isMultiple ? tagIds : tagIds[0])}
      />
    </>
  );
}

function MemberInput(props: FieldProps): ReactElement {
  const { field, label, onChange } = props;
  const { openSheet, closeSheet, controlProps } = useSheet();
  return (
    <>
      <PickerField {...props} icon="person-outline" onPress={openSheet} />
      <Sheet {...controlProps} title={label}>
        <MemberPicker
          minimumRole={field.source === 'agents' ? 'agent' : 'member'}
          selectedMemberId={listSelectedValues(props)[0]}
          onSelect={(member) => {
            closeSheet();
            onChange(member?.id);
          }}
        />
      </Sheet>
    </>
  );
}

function OptionChips(props: FieldProps): ReactElement {
  const { context, field, onChange } = props;
  const [searchText, setSearchText] = useState('');
  const selectedValues = listSelectedValues(props);
  const options = listOptions(context.catalogue, field)
    .filter(({ value, isUnavailable }) => !isUnavailable || selectedValues.includes(value))
    .map(({ value, label }) => ({ value, label: capitalizeText(localizeText(context, label)) }));
  const visibleOptions = options
    .filter(({ label }) => matchesSearchText(label, searchText))
    .filter(({ value }, index) => index < MAX_VISIBLE_OPTION_COUNT || selectedValues.includes(value));

  function toggleValue(value: string): void {
    playSelectionHaptic();
    const otherValues = selectedValues.filter((selectedValue) => selectedValue !== value);
    const toggledValues = selectedValues.includes(value) ? otherValues : [...otherValues, value];
    onChange(field.isMultiple ? listSelectedValues({ ...props, value: toggledValues }) : value);
  }

  return (
    <FieldFrame {...props}>
      {options.length === 0 && (
        <Banner icon="information-circle" message={context.t('automations.fields.noOptions')} isRounded />
      )}
      {options.length > MAX_VISIBLE_OPTION_COUNT && (
        <SearchField
          placeholder={context.t('automations.fields.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <ChipGroup>
        {visibleOptions.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selectionRole={field.isMultiple ? 'checkbox' : 'radio'}
            isSelected={selectedValues.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

export function ChoiceInput(props: FieldProps): ReactElement {
  const { source, isMultiple, options = [] } = props.field;
  if (source === 'tags') return <TagInput {...props} />;
  const isOneMember = (source === 'members' || source === 'agents') && !isMultiple && options.length === 0;
  return isOneMember ? <MemberInput {...props} /> : <OptionChips {...props} />;
}
