import type { TFunction } from 'i18next';
import { createFieldValidator } from '../../components/field-validator.ts';
import { zCourseInput } from '../../generated/zod.gen.ts';

/** Courses and lessons have the same rule for their titles. */
export function createTitleValidator(t: TFunction): (value: unknown) => string | null {
  return createFieldValidator(zCourseInput.shape.title, t('courses.errors.title'));
}
