import { createChoiceField } from '../automations/definitions/field.ts';
import type { OptionSource } from '../automations/definitions/registry.ts';
import { selectCategories } from '../ticket-categories/ticket-categories.repository.ts';

export const PRIORITY_LABELS = {
  low: { en: 'Low', es: 'Baja' },
  normal: { en: 'Normal', es: 'Normal' },
  high: { en: 'High', es: 'Alta' },
  urgent: { en: 'Urgent', es: 'Urgente' },
};

/** No transition leads back to `new`. */
export const TARGET_STATUS_LABELS = {
  in_progress: { en: 'In progress', es: 'En curso' },
  waiting: { en: 'Waiting', es: 'En espera' },
  resolved: { en: 'Resolved', es: 'Resuelta' },
  closed: { en: 'Closed', es: 'Cerrada' },
};

export const categorySource: OptionSource = {
  name: 'ticket_categories',
  deletionText: { en: 'Its category was deleted', es: 'Su categoría se eliminó' },
  listOptions: async (context) => (await selectCategories(context)).map(({ id, name }) => ({ value: id, label: name })),
};

export const categoryField = createChoiceField({ en: 'Category', es: 'Categoría' }, { source: categorySource.name });

export const priorityField = createChoiceField(
  { en: 'Priority', es: 'Prioridad' },
  { labels: PRIORITY_LABELS, defaultValue: 'normal' },
);
