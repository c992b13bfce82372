import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/chip';
import { ChipGroup } from '@/components/controls/chip-group';
import { AppText } from '@/components/display/app-text';
import type { Tag } from '@/infrastructure/api/generated';

const MAX_VISIBLE_COUNT = 50;

interface TagOptionsProps {
  tags: Tag[];
  selectedTagIds: string[];
  onToggle: (tag: Tag) => void;
}

export function TagOptions({ tags, selectedTagIds, onToggle }: TagOptionsProps): ReactElement {
  const { t } = useTranslation();
  const visibleTags = tags.filter(({ id }, index) => index < MAX_VISIBLE_COUNT || selectedTagIds.includes(id));
  return (
    <>
      <ChipGroup>
        {visibleTags.map((tag) => (
          <Chip
            key={tag.id}
            label={tag.name}
            icon={selectedTagIds.includes(tag.id) ? 'checkmark' : 'pricetag'}
            iconColor={tag.tone}
            selectionRole="checkbox"
            isSelected={selectedTagIds.includes(tag.id)}
            onPress={() => onToggle(tag)}
          />
        ))}
      </ChipGroup>
      {visibleTags.length < tags.length && (
        <AppText variant="caption" color="textMuted" isCentered>
          {t('tags.searchForMore')}
        </AppText>
      )}
    </>
  );
}
