import type { AutomationField, AutomationSubjectType, AutomationValue } from '@/infrastructure/api/generated';
import type { TextContext } from '../texts/text-context';

/** The props of every kind of field's input. */
export interface FieldProps {
  context: TextContext;
  field: AutomationField;
  subjectType: AutomationSubjectType | undefined;
  /** Undefined until the rule has been saved. */
  automationId: string | undefined;
  label: string;
  value: AutomationValue | undefined;
  errorMessage: string | undefined;
  onChange: (value: AutomationValue | undefined) => void;
}
