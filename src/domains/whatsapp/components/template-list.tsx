import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { Pill } from '@/components/display/pill';
import { SearchField } from '@/components/forms/search-field';
import { Card } from '@/components/layout/card';
import { Column } from '@/components/layout/stack';
import { ListRow } from '@/components/lists/list-row';
import { EmptyState } from '@/components/states/empty-state';
import { ListSkeleton } from '@/components/states/list-skeleton';
import { QueryView } from '@/components/states/query-view';
import type { WhatsappTemplate } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { matchesSearchText } from '@/infrastructure/i18n/search-text';
import { parseFormattingMarks } from '../formatting-marks';
import { fillTemplate, formatIdentifier } from '../template-text';
import { createTemplatesQuery } from '../templates.service';

const MIN_SEARCHABLE_COUNT = 8;

interface TemplateListProps {
  channelId: string;
  onSelect: (template: WhatsappTemplate) => void;
}

export function TemplateList({ channelId, onSelect }: TemplateListProps): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(createTemplatesQuery(channelId));
  const [searchText, setSearchText] = useState('');
  const matchingTemplates = (query.data?.items ?? []).filter(({ name, text }) =>
    matchesSearchText(`${formatIdentifier(name)} ${text}`, searchText),
  );

  if (query.data?.items.length === 0) {
    return (
      <EmptyState
        icon="reader-outline"
        title={t('whatsapp.templates.empty.title')}
        message={t('whatsapp.templates.empty.message')}
      />
    );
  }

  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />} errorTitle={t('whatsapp.templates.loadError')}>
      {({ items }) => (
        <>
          {items.length >= MIN_SEARCHABLE_COUNT && (
            <SearchField placeholder={t('whatsapp.templates.search')} value={searchText} onChangeText={setSearchText} />
          )}
          <Card hasDividers>
            {matchingTemplates.map((template) => (
              <ListRow
                key={`${template.name}:${template.language}`}
                title={formatIdentifier(template.name)}
                subtitle={parseFormattingMarks(fillTemplate(template)).text.replace(/\n+/g, ' · ')}
                trailing={
                  <Column>
                    <Pill label={template.language.replace('_', '-').toUpperCase()} />
                  </Column>
                }
                hasChevron
                onPress={() => onSelect(template)}
              />
            ))}
            {matchingTemplates.length === 0 && (
              <ListRow icon="search-outline" title={t('whatsapp.templates.noMatches')} />
            )}
          </Card>
          <AppText variant="caption" color="textMuted" isCentered>
            {t('whatsapp.templates.textOnly')}
          </AppText>
        </>
      )}
    </QueryView>
  );
}
