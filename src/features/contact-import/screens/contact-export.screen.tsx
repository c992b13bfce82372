import { type ReactElement, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { showErrorToast } from '@/components/overlays/toast.store';
import { HintCard } from '../components/hint-card';
import { IntroCard } from '../components/intro-card';
import { shareContactExport } from '../contact-import.service';

export function ContactExportScreen(): ReactElement {
  const { t } = useTranslation();
  const [isExporting, startExport] = useTransition();
  return (
    <Screen
      header={<DetailHeader title={t('contactImport.export.title')} />}
      footer={
        <Button
          icon="share-outline"
          label={t('contactImport.export.action')}
          isLoading={isExporting}
          onPress={() => startExport(() => shareContactExport().catch(showErrorToast))}
        />
      }
    >
      <ScrollContent>
        <IntroCard
          icon="document-text"
          title={t('contactImport.export.heading')}
          message={t('contactImport.export.message')}
        />
        <HintCard hints={['fields', 'roundTrip', 'privacy']} />
      </ScrollContent>
    </Screen>
  );
}
