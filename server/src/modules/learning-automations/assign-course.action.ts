import type { Context } from '../../infrastructure/context.ts';
import { defineAction, DONE, skipAction } from '../automations/definitions/action.ts';
import { createChoiceField } from '../automations/definitions/field.ts';
import { selectCurrentCompany } from '../companies/companies.repository.ts';
import { getCourseRow } from '../learning/courses.service.ts';
import { findEnrollment } from '../learning/enrollment-view.repository.ts';
import { assignCourse } from '../learning/enrollments.service.ts';
import { addDaysToDate, getLocalDate } from '../shifts/company-days.ts';
import { courseField } from './course-fields.ts';

const DUE_IN_DAYS_LABELS = {
  '3': { en: 'In 3 days', es: 'En 3 días' },
  '7': { en: 'In 1 week', es: 'En 1 semana' },
  '14': { en: 'In 2 weeks', es: 'En 2 semanas' },
  '30': { en: 'In 30 days', es: 'En 30 días' },
  '90': { en: 'In 90 days', es: 'En 90 días' },
  none: { en: 'No due date', es: 'Sin fecha límite' },
};

const ALREADY_ENROLLED = skipAction({ en: 'They already have this course', es: 'Ya tiene este curso' });
const COURSE_EMPTY = skipAction({ en: 'The course has no lessons yet', es: 'El curso aún no tiene lecciones' });
const MEMBER_INACTIVE = skipAction({ en: 'Their account isn’t active', es: 'Su cuenta no está activa' });

async function getFutureDate(context: Context, dayCount: number): Promise<string> {
  const { timeZone } = await selectCurrentCompany(context);
  return addDaysToDate(getLocalDate(timeZone, context.clock.now()), dayCount);
}

export const assignCourseAction = defineAction({
  type: 'member.assign_course',
  recordType: 'member',
  icon: 'school',
  label: { en: 'Assign a course', es: 'Asignar un curso' },
  summary: { en: 'assign the course {{courseId}}', es: 'asigna el curso {{courseId}}' },
  fields: {
    courseId: courseField,
    dueInDays: createChoiceField({ en: 'Due', es: 'Vence' }, { labels: DUE_IN_DAYS_LABELS, defaultValue: '14' }),
  },
  execute: async (context, { record: member, params: { courseId, dueInDays } }) => {
    if (member.status !== 'active') return MEMBER_INACTIVE;
    if ((await getCourseRow(context, courseId)).lessonCount === 0) return COURSE_EMPTY;
    if (await findEnrollment(context, { courseId, memberId: member.id })) return ALREADY_ENROLLED;

    const dueDate = dueInDays === 'none' ? null : await getFutureDate(context, Number(dueInDays));
    await assignCourse(context, courseId, { memberIds: [member.id], teamIds: [], dueDate });
    return DONE;
  },
});
