import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/controls/button';
import { Chip } from '@/components/controls/chip';
import { ChipGroup } from '@/components/controls/chip-group';
import { Row } from '@/components/layout/stack';
import type { AutomationSubjectType } from '@/infrastructure/api/generated';
import { capitalizeText } from '@/infrastructure/i18n/capitalize-text';
import { type CatalogueProps, findEntry, type SectionName } from '../catalogue';
import { FieldInput } from '../fields/field-input';
import { localizeText, useTextContext } from '../texts/text-context';
import { findFieldError } from './draft-validation';
import { type DraftStep, listActiveFields, setParam } from './rule-draft';

interface StepFormProps extends CatalogueProps {
  sectionName: SectionName;
  subjectType: AutomationSubjectType | undefined;
  automationId: string | undefined;
  initialStep: DraftStep;
  onChange: (step: DraftStep) => void;
  onDiscard: () => void;
  onDone: () => void;
}

export function StepForm({
  catalogue,
  sectionName,
  subjectType,
  automationId,
  initialStep,
  onChange,
  onDiscard,
  onDone,
}: StepFormProps): ReactElement {
  const context = useTextContext(catalogue);
  const { t } = context;
  // A sheet renders its owner's state a frame late, which would move the cursor of a controlled input.
  const [step, setStep] = useState(initialStep);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const entry = findEntry(catalogue, sectionName, step.type);
  const fields = listActiveFields(entry, step);
  const errorMessages = fields.map((field) => findFieldError(t, subjectType, field, step.params[field.name]));

  function changeStep(changedStep: DraftStep): void {
    setStep(changedStep);
    onChange(changedStep);
  }

  function submitStep(): void {
    setIsSubmitted(true);
    if (errorMessages.some(Boolean)) return;
    Keyboard.dismiss();
    onDone();
  }

  return (
    <>
      {entry && entry.operators.length > 1 && (
        <ChipGroup>
          {entry.operators.map((operator) => (
            <Chip
              key={operator}
              label={capitalizeText(t(`automations.operators.${operator}`, { value: '' }).trim())}
              isSelected={operator === step.operator}
              onPress={() => changeStep({ ...step, operator })}
            />
          ))}
        </ChipGroup>
      )}
      {fields.map((field, index) => (
        <FieldInput
          key={field.name}
          {...{ context, field, subjectType, automationId }}
          label={localizeText(context, field.label) + (field.isOptional ? ` ${t('automations.fields.optional')}` : '')}
          value={step.params[field.name]}
          errorMessage={isSubmitted ? errorMessages[index] : undefined}
          onChange={(value) => changeStep(setParam(step, field.name, value))}
        />
      ))}
      <Row>
        <Button
          variant={sectionName === 'triggers' ? 'secondary' : 'destructive'}
          label={t(`automations.sections.${sectionName}.discard`)}
          isFlexible
          onPress={onDiscard}
        />
        <Button label={t('common.done')} isFlexible onPress={submitStep} />
      </Row>
    </>
  );
}
