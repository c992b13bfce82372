import { createChoiceField } from '../automations/definitions/field.ts';
import type { OptionSource } from '../automations/definitions/registry.ts';
import { selectCourseTitles } from '../learning/courses.repository.ts';

export const courseSource: OptionSource = {
  name: 'courses',
  deletionText: { en: 'Its course was deleted', es: 'Su curso se eliminó' },
  listOptions: async (context) =>
    (await selectCourseTitles(context)).map(({ id, title }) => ({ value: id, label: title })),
};

export const courseField = createChoiceField({ en: 'Course', es: 'Curso' }, { source: courseSource.name });
