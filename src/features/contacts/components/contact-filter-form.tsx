import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/controls/segmented-control';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { ListRow } from '@/components/lists/list-row';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import type { ContactListFilter } from '@/domains/contacts/contact-queries';
import { TagPickerSheet } from '@/domains/tags/components/tag-picker-sheet';
import { useTags } from '@/domains/tags/use-tags.hook';
import { zContactSort } from '@/infrastructure/api/generated/zod.gen';
import { OwnerRow } from './owner-row';

const STAGE_OPTIONS = ['all', 'lead', 'customer'] as const;

interface ContactFilterFormProps {
  filter: ContactListFilter;
  onChange: (filter: ContactListFilter) => void;
}

export function ContactFilterForm({ filter, onChange }: ContactFilterFormProps): ReactElement {
  const { t } = useTranslation();
  const tagSheet = useSheet();
  const selectedTagIds = filter.tagId ? [filter.tagId] : [];
  const [tag] = useTags(selectedTagIds);

  return (
    <>
      <Section title={t('contactRecord.filter.sortBy')}>
        <SegmentedControl
          options={zContactSort.options.map((value) => ({ value, label: t(`contactRecord.filter.sorts.${value}`) }))}
          selectedValue={filter.sort ?? 'name'}
          onSelect={(sort) => onChange({ ...filter, sort })}
        />
      </Section>
      <Section title={t('contacts.fields.stage')}>
        <SegmentedControl
          options={STAGE_OPTIONS.map((value) => ({ value, label: t(`contactRecord.filter.presets.${value}`) }))}
          selectedValue={filter.stage ?? 'all'}
          onSelect={(stage) => onChange({ ...filter, stage: stage === 'all' ? undefined : stage })}
        />
      </Section>
      <Card hasDividers>
        <ListRow
          icon="pricetag-outline"
          title={t('contactRecord.tag')}
          value={tag?.name ?? t('contactRecord.filter.anyTag')}
          hasChevron
          onPress={tagSheet.openSheet}
        />
        <OwnerRow
          ownerId={filter.ownerId ?? null}
          noneLabel={t('contactRecord.filter.anyOwner')}
          onChange={(ownerId) => onChange({ ...filter, ownerId: ownerId ?? undefined })}
        />
      </Card>
      <TagPickerSheet
        {...tagSheet.controlProps}
        isSingleChoice
        canCreate={false}
        selectedTagIds={selectedTagIds}
        onSave={([tagId]) => onChange({ ...filter, tagId })}
      />
    </>
  );
}
