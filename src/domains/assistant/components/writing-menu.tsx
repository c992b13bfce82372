import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/chip';
import { ChipGroup } from '@/components/controls/chip-group';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { ListRow } from '@/components/lists/list-row';
import type { WritingTask } from '@/infrastructure/api/generated';

const REWRITE_STYLES = ['friendly', 'formal', 'short'] as const;
const TRANSLATION_TARGETS = ['customer', 'en', 'es'] as const;

interface WritingMenuProps {
  draft: string;
  onSelect: (task: WritingTask) => void;
}

export function WritingMenu({ draft, onSelect }: WritingMenuProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Card hasDividers>
        <ListRow
          icon="create-outline"
          title={t('assistant.writing.draft')}
          subtitle={t('assistant.writing.draftHint')}
          onPress={() => onSelect({ type: 'draft' })}
        />
        <ListRow
          icon="reader-outline"
          title={t('assistant.writing.summarize')}
          subtitle={t('assistant.writing.summarizeHint')}
          onPress={() => onSelect({ type: 'summarize' })}
        />
      </Card>
      {draft !== '' && (
        <>
          <Section title={t('assistant.writing.rewrite')}>
            <ChipGroup>
              {REWRITE_STYLES.map((style) => (
                <Chip
                  key={style}
                  label={t(`assistant.writing.styles.${style}`)}
                  onPress={() => onSelect({ type: 'rewrite', text: draft, style })}
                />
              ))}
            </ChipGroup>
          </Section>
          <Section title={t('assistant.writing.translate')}>
            <ChipGroup>
              {TRANSLATION_TARGETS.map((target) => (
                <Chip
                  key={target}
                  label={t(`assistant.writing.targets.${target}`)}
                  onPress={() => onSelect({ type: 'translate', text: draft, target })}
                />
              ))}
            </ChipGroup>
          </Section>
        </>
      )}
    </>
  );
}
