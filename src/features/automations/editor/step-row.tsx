import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { IconTile } from '@/components/display/icon-tile';
import { FieldError } from '@/components/forms/field-error';
import { ListRow } from '@/components/lists/list-row';
import type { AutomationProblem } from '@/infrastructure/api/generated';
import { type CatalogueProps, findEntry, getAppearance, type SectionName } from '../catalogue';
import { describeCondition, describeParams, getEntryLabel } from '../texts/rule-texts';
import { useTextContext } from '../texts/text-context';
import { formatExplanation } from '../texts/value-texts';
import { findStepError } from './draft-validation';
import { convertToCondition, type DraftStep, type RuleDraft } from './rule-draft';
import { useStyles } from './step-row.styles';

interface StepRowProps extends CatalogueProps {
  sectionName: SectionName;
  draft: RuleDraft;
  step: DraftStep;
  /** Of the saved rule. One shows for as long as the step keeps its reference. */
  problems: AutomationProblem[];
  onPress: () => void;
}

export function StepRow({ catalogue, sectionName, draft, step, problems, onPress }: StepRowProps): ReactElement {
  const context = useTextContext(catalogue);
  const styles = useStyles();
  const references = [step.type, ...Object.values(step.params).flat()];
  const problem = problems.find(({ reference }) => references.includes(reference));
  const errorMessage = problem
    ? formatExplanation(context, problem.explanation)
    : findStepError(context, draft, sectionName, step);

  return (
    <View>
      <ListRow
        leading={<IconTile {...getAppearance(findEntry(catalogue, sectionName, step.type))} size={36} />}
        title={getEntryLabel(context, sectionName, step.type)}
        subtitle={
          sectionName === 'conditions'
            ? describeCondition(context, convertToCondition(step))
            : describeParams(context, sectionName, step)
        }
        hasChevron={sectionName !== 'actions' || draft.actions.length === 1}
        onPress={onPress}
      />
      {errorMessage !== undefined && (
        <View style={styles.error}>
          <FieldError message={errorMessage} />
        </View>
      )}
    </View>
  );
}

export function AddStepRow({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable feedback="highlight" onPress={() => onPress()} style={styles.addRow}>
      <Icon name="add-circle" size={20} color="primary" />
      <AppText weight="semibold" color="primary" isFlexible>
        {label}
      </AppText>
    </Touchable>
  );
}
