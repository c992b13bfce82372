import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { IconTile } from '@/components/display/icon-tile';
import { Column } from '@/components/layout/stack';
import type { ContactImport, ContactImportOutcome } from '@/infrastructure/api/generated';
import { zContactImportOutcome } from '@/infrastructure/api/generated/zod.gen';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { useStyles } from './outcome-tabs.styles';

const OUTCOME_APPEARANCE = {
  created: { icon: 'person-add', tone: 'success' },
  updated: { icon: 'refresh', tone: 'primary' },
  unchanged: { icon: 'remove', tone: 'neutral' },
  rejected: { icon: 'alert-circle', tone: 'danger' },
} as const;

interface OutcomeTabsProps {
  counts: ContactImport['outcomeCounts'];
  selectedOutcome: ContactImportOutcome;
  onSelect: (outcome: ContactImportOutcome) => void;
}

export function OutcomeTabs({ counts, selectedOutcome, onSelect }: OutcomeTabsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  return (
    <View role="tablist" style={styles.grid}>
      {zContactImportOutcome.options.map((outcome) => (
        <Touchable
          key={outcome}
          role="tab"
          aria-label={`${t(`contactImport.outcomes.${outcome}`)}: ${formatNumber(counts[outcome])}`}
          aria-selected={outcome === selectedOutcome}
          style={[styles.tab, outcome === selectedOutcome && styles.selectedTab]}
          onPress={() => {
            playSelectionHaptic();
            onSelect(outcome);
          }}
        >
          <IconTile {...OUTCOME_APPEARANCE[outcome]} size={36} />
          <Column isFlexible>
            <AppText variant="title">{formatNumber(counts[outcome])}</AppText>
            <AppText variant="caption" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
              {t(`contactImport.outcomes.${outcome}`)}
            </AppText>
          </Column>
        </Touchable>
      ))}
    </View>
  );
}
