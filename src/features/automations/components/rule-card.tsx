import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/stack';
import type { AutomationRule } from '@/infrastructure/api/generated';
import { type CatalogueProps, getRuleAppearance } from '../catalogue';
import { summarizeRule } from '../texts/rule-texts';
import { useTextContext } from '../texts/text-context';
import { useStyles } from './rule-card.styles';

interface RuleCardProps extends CatalogueProps, PropsWithChildren {
  rule: AutomationRule;
  trailing: ReactNode;
  onPress: () => void;
}

/** A rule's name and summary. `children` go under the summary. */
export function RuleCard({ catalogue, rule, trailing, onPress, children }: RuleCardProps): ReactElement {
  const context = useTextContext(catalogue);
  const styles = useStyles();
  return (
    <Card hasDividers>
      <Touchable
        // An accessible container would hide the controls inside it from VoiceOver.
        accessible={false}
        role="none"
        feedback="highlight"
        onPress={() => onPress()}
        style={[styles.content, !children && styles.contentWithoutFooter]}
      >
        <Row gap="md">
          <IconTile {...getRuleAppearance(catalogue, rule)} size={36} />
          <Touchable onPress={() => onPress()} style={styles.title}>
            <AppText variant="heading" numberOfLines={2}>
              {rule.name}
            </AppText>
          </Touchable>
          {trailing}
        </Row>
        <AppText variant="bodySmall" color="textMuted" numberOfLines={5}>
          {summarizeRule(context, rule)}
        </AppText>
        {children}
      </Touchable>
    </Card>
  );
}
