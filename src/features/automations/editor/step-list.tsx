import { type ReactElement, useState } from 'react';
import { Card } from '@/components/layout/card';
import { moveItem } from '@/components/lists/list-order';
import { ReorderableList } from '@/components/lists/reorderable-list';
import { Sheet } from '@/components/overlays/sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import type { Automation, AutomationCatalogueEntry } from '@/infrastructure/api/generated';
import { type CatalogueProps, findSubjectType, type SectionName } from '../catalogue';
import { getEntryLabel } from '../texts/rule-texts';
import { useTextContext } from '../texts/text-context';
import { EntryPicker } from './entry-picker';
import { createDraftStep, type DraftStep, type RuleDraft } from './rule-draft';
import { StepForm } from './step-form';
import { AddStepRow, StepRow } from './step-row';

interface StepListProps extends CatalogueProps {
  sectionName: SectionName;
  draft: RuleDraft;
  automation: Automation | undefined;
  onChange: (changes: Partial<RuleDraft>) => void;
}

/** The steps of one section. Its sheets change the draft at once, so dismissing one loses nothing. */
export function StepList({ catalogue, sectionName, draft, automation, onChange }: StepListProps): ReactElement {
  const context = useTextContext(catalogue);
  const { t } = context;
  const pickerSheet = useSheet();
  const formSheet = useSheet();
  const [formTarget, setFormTarget] = useState<{ index: number; step: DraftStep }>();
  const steps = draft[sectionName];
  const isTrigger = sectionName === 'triggers';
  const subjectType = findSubjectType(catalogue, draft.triggers[0]?.type);
  const maxStepCount = { triggers: 1, conditions: catalogue.maxConditionCount, actions: catalogue.maxActionCount }[
    sectionName
  ];

  function replaceStep(index: number, ...newSteps: DraftStep[]): void {
    onChange({ [sectionName]: [...steps.slice(0, index), ...newSteps, ...steps.slice(index + 1)] });
  }

  function openForm(index: number, step: DraftStep): void {
    setFormTarget({ index, step });
    formSheet.openSheet();
  }

  function addStep(entry: AutomationCatalogueEntry): void {
    const index = isTrigger ? 0 : steps.length;
    const step = createDraftStep(entry);
    pickerSheet.closeSheet();
    replaceStep(index, step);
    if (entry.fields.length > 0) openForm(index, step);
  }

  /** A rule always keeps a trigger, so discarding one offers the others. */
  function discardStep(index: number): void {
    formSheet.closeSheet();
    if (isTrigger) pickerSheet.openSheet();
    else replaceStep(index);
  }

  function renderStep(step: DraftStep, index: number): ReactElement {
    const isFixedTrigger = catalogue.triggers.some(
      ({ type, fields }) => isTrigger && type === step.type && fields.length === 0,
    );
    return (
      <StepRow
        key={index}
        {...{ catalogue, sectionName, draft, step }}
        problems={automation?.problems ?? []}
        onPress={() => (isFixedTrigger ? pickerSheet.openSheet() : openForm(index, step))}
      />
    );
  }

  return (
    <>
      <Card hasDividers>
        {sectionName === 'actions' && steps.length > 0 ? (
          <ReorderableList
            items={steps}
            getLabel={({ type }) => getEntryLabel(context, sectionName, type)}
            renderItem={renderStep}
            onMove={(fromIndex, toIndex) => onChange({ actions: moveItem(steps, fromIndex, toIndex) })}
          />
        ) : (
          steps.map(renderStep)
        )}
        {steps.length < maxStepCount && (
          <AddStepRow label={t(`automations.sections.${sectionName}.add`)} onPress={pickerSheet.openSheet} />
        )}
      </Card>
      <Sheet {...pickerSheet.controlProps} title={t(`automations.sections.${sectionName}.pick`)}>
        <EntryPicker
          catalogue={catalogue}
          entries={catalogue[sectionName].filter(
            ({ subjectTypes }) => isTrigger || subjectTypes.includes(subjectType?.type ?? ''),
          )}
          onSelect={addStep}
        />
      </Sheet>
      {formTarget && (
        <Sheet {...formSheet.controlProps} title={getEntryLabel(context, sectionName, formTarget.step.type)}>
          <StepForm
            key={`${formTarget.index}:${formTarget.step.type}`}
            {...{ catalogue, sectionName, subjectType }}
            automationId={automation?.id}
            initialStep={formTarget.step}
            onChange={(step) => replaceStep(formTarget.index, step)}
            onDiscard={() => discardStep(formTarget.index)}
            onDone={formSheet.closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}
