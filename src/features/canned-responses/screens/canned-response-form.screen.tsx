import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Banner } from '@/components/states/banner';
import { ErrorView } from '@/components/states/error-view';
import { ListSkeleton } from '@/components/states/list-skeleton';
import { QueryView } from '@/components/states/query-view';
import { cannedResponsesQuery } from '@/domains/canned-responses/canned-responses.service';
import type { ScreenProps } from '@/domains/routes/route-params';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { CannedResponseForm } from '../components/canned-response-form';
import { TemplatePreview } from '../components/template-preview';

function ExistingResponse({ cannedResponseId }: { cannedResponseId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(cannedResponsesQuery);
  const listedResponse = query.data?.find(({ id }) => id === cannedResponseId);
  // The last loaded version stays, so that the form keeps its text when the response is deleted.
  const [response, setResponse] = useState(listedResponse);
  if (listedResponse && listedResponse !== response) setResponse(listedResponse);

  if (response?.canEdit) return <CannedResponseForm response={response} />;

  const errorTitle = t('cannedResponses.loadError');
  return (
    <Screen background="surface" header={<DetailHeader title={response && `/${response.shortcut}`} />}>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />} errorTitle={errorTitle}>
        {() =>
          response ? (
            <ScrollContent>
              <TemplatePreview template={response.body} />
              <Banner icon="lock-closed-outline" message={t('cannedResponses.form.readOnly')} isRounded />
            </ScrollContent>
          ) : (
            <ErrorView title={errorTitle} error={{ code: 'not_found' }} onRetry={query.refetch} />
          )
        }
      </QueryView>
    </Screen>
  );
}

export function CannedResponseFormScreen({ route }: ScreenProps<'CannedResponseForm'>): ReactElement {
  const cannedResponseId = route.params?.cannedResponseId;
  if (!cannedResponseId) return <CannedResponseForm />;
  return <ExistingResponse key={cannedResponseId} cannedResponseId={cannedResponseId} />;
}
