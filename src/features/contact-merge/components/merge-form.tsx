import { type ReactElement, type ReactNode, useState, useTransition } from 'react';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Section } from '@/components/layout/section';
import { ListRow } from '@/components/lists/list-row';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { type MergePair, saveMerge } from '../contact-merge.service';
import { useDifferingFields } from '../hooks/use-differing-fields.hook';
import { CombinedRecords } from './combined-records';
import { MergeCandidates } from './merge-candidates';

interface MergeFormProps {
  header: ReactNode;
  pair: MergePair;
  onMerged: () => void;
}

function ChoiceRow(props: { title: string; isSelected: boolean; onPress: () => void }): ReactElement {
  return <ListRow {...props} trailing={!props.isSelected && <Icon name="ellipse-outline" />} />;
}

export function MergeForm({ header, pair, onMerged }: MergeFormProps): ReactElement {
  const { target, source } = pair;
  const { t } = useTranslation();
  const differingFields = useDifferingFields(pair);
  const [id] = useState(randomUUID);
  const [sourceFields, setSourceFields] = useState(
    source.stage === 'customer' && target.stage === 'lead' ? ['stage'] : [],
  );
  const [isMerging, startMerging] = useTransition();

  function chooseSide(fieldKey: string, side: keyof MergePair): void {
    playSelectionHaptic();
    const otherFields = sourceFields.filter((key) => key !== fieldKey);
    setSourceFields(side === 'source' ? [...otherFields, fieldKey] : otherFields);
  }

  async function submitMerge(): Promise<void> {
    const versions = { targetVersion: target.version, sourceVersion: source.version };
    if (await saveMerge({ ...versions, id, targetId: target.id, sourceId: source.id, sourceFields })) onMerged();
  }

  return (
    <Screen
      header={header}
      footer={
        <Button label={t('contactMerge.merge')} isLoading={isMerging} onPress={() => startMerging(submitMerge)} />
      }
    >
      <ScrollContent>
        <MergeCandidates {...pair} />
        {differingFields.map(({ key, label, sourceText, targetText }) => (
          <Section key={key} title={t('contactMerge.fieldToKeep', { label })}>
            <Card hasDividers>
              <ChoiceRow
                title={sourceText}
                isSelected={sourceFields.includes(key)}
                onPress={() => chooseSide(key, 'source')}
              />
              <ChoiceRow
                title={targetText}
                isSelected={!sourceFields.includes(key)}
                onPress={() => chooseSide(key, 'target')}
              />
            </Card>
          </Section>
        ))}
        <CombinedRecords {...pair} />
        <AppText variant="caption" color="textMuted" isCentered>
          {t('contactMerge.undoHint')}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
