import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { ScrollContent } from '@/components/layout/scroll-content';
import { ProgressBar } from '@/components/states/progress-bar';
import type { ContactImport } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { IntroCard } from './intro-card';

export function ImportProgress({ contactImport }: { contactImport: ContactImport }): ReactElement {
  const { status, rowCount, processedRowCount } = contactImport;
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const phase = status === 'importing' ? 'importing' : 'previewing';
  const title = t(`contactImport.progress.${phase}.title`);
  return (
    <ScrollContent>
      <IntroCard
        icon={phase === 'importing' ? 'people' : 'search'}
        title={title}
        message={t(`contactImport.progress.${phase}.message`)}
      >
        <ProgressBar percent={(100 * processedRowCount) / Math.max(rowCount, processedRowCount, 1)} label={title} />
        <AppText variant="bodySmall" weight="semibold" isCentered>
          {t('contactImport.progress.rows', {
            count: rowCount,
            processed: formatNumber(processedRowCount),
            total: formatNumber(rowCount),
          })}
        </AppText>
      </IntroCard>
    </ScrollContent>
  );
}
