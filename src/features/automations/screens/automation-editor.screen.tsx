import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ErrorView } from '@/components/states/error-view';
import type { ScreenProps } from '@/domains/routes/route-params';
import { zAutomationRule } from '@/infrastructure/api/generated/zod.gen';
import type { RequestError } from '@/infrastructure/api/request-error';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { automationsQuery, catalogueQuery } from '../automations.service';
import type { CatalogueProps } from '../catalogue';
import { CardListSkeleton } from '../components/card-list';
import { RuleEditor } from '../editor/rule-editor';
import { useTextContext } from '../texts/text-context';

const MAX_NAME_LENGTH = Number(zAutomationRule.shape.name.maxLength);

function EditorFallback({
  error,
  refetch,
}: {
  error: RequestError | undefined;
  refetch: () => Promise<void>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<DetailHeader />}>
      {error ? <ErrorView title={t('automations.loadError')} error={error} onRetry={refetch} /> : <CardListSkeleton />}
    </Screen>
  );
}

function StoredRuleEditor({
  catalogue,
  automationId,
  isCopy,
}: CatalogueProps & { automationId: string; isCopy: boolean }): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(automationsQuery);
  const listedAutomation = query.data?.find(({ id }) => id === automationId);
  // The last loaded version stays, so that the editor keeps its draft when the automation is deleted.
  const [automation, setAutomation] = useState(listedAutomation);
  if (listedAutomation && listedAutomation !== automation) setAutomation(listedAutomation);

  if (!automation) return <EditorFallback {...query} error={query.error ?? (query.data && { code: 'not_found' })} />;
  if (!isCopy) return <RuleEditor catalogue={catalogue} initialRule={automation} automation={automation} />;
  const name = t('automations.editor.copyName', { name: automation.name }).slice(0, MAX_NAME_LENGTH);
  return <RuleEditor catalogue={catalogue} initialRule={{ ...automation, name }} />;
}

function NewRuleEditor({ catalogue, templateKey }: CatalogueProps & { templateKey: string | undefined }): ReactElement {
  const { language } = useTextContext(catalogue);
  const template = catalogue.templates.find(({ key }) => key === templateKey);
  return <RuleEditor catalogue={catalogue} initialRule={template?.rule[language]} />;
}

export function AutomationEditorScreen({ route }: ScreenProps<'AutomationEditor'>): ReactElement {
  const { automationId, copiedAutomationId, templateKey } = route.params ?? {};
  const query = useQuery(catalogueQuery);
  const storedId = automationId ?? copiedAutomationId;

  if (!query.data) return <EditorFallback {...query} />;
  if (!storedId) return <NewRuleEditor catalogue={query.data} templateKey={templateKey} />;
  return <StoredRuleEditor key={storedId} catalogue={query.data} automationId={storedId} isCopy={!automationId} />;
}
