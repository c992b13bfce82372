import { acquireAdvisoryLock } from '../../infrastructure/database/advisory-lock.repository.ts';
import { createChoiceType, defineCondition } from '../automations/definitions/condition.ts';
import type { SubjectDefinition } from '../automations/definitions/subject.ts';
import { defineVariable } from '../automations/definitions/variable.ts';
import { findEnrollment } from '../learning/enrollment-view.repository.ts';
import type { Enrollment } from '../learning/enrollments.schemas.ts';
import { findMember } from '../members/members.repository.ts';
import { courseSource } from './course-fields.ts';
import { searchEnrollmentIds, selectEnrollments } from './enrollment-state.repository.ts';

declare module '../automations/definitions/subject.ts' {
  interface AutomationRecords {
    enrollment: Enrollment;
  }
}

export const enrollmentSubject: SubjectDefinition = {
  type: 'enrollment',
  icon: 'school',
  tone: 'success',
  label: { en: 'Assigned course', es: 'Curso asignado' },
  singularName: { en: 'assigned course', es: 'curso asignado' },
  pluralName: { en: 'assigned courses', es: 'cursos asignados' },
  searchPrompt: { en: 'Check by colleague or course', es: 'Comprobar por persona o curso' },
  relatedRecordTypes: ['member'],
  // Not a row lock: an action may lock a course, which must precede the locks on its enrollments.
  lockRecords: (context, id) => acquireAdvisoryLock(context, `enrollment-automations:${id}`),
  findState: async (context, { id }) => {
    const enrollment = await findEnrollment(context, { id });
    const member = enrollment && (await findMember(context, enrollment.memberId));
    return member && { records: { enrollment, member } };
  },
  listSummaries: async (context, ids) =>
    (await selectEnrollments(context, ids)).map(({ id, memberName, courseTitle }) => ({
      id,
      title: memberName,
      subtitle: { en: courseTitle, es: courseTitle },
    })),
  searchIds: searchEnrollmentIds,
};

export const courseCondition = defineCondition({
  type: 'enrollment.course',
  recordType: 'enrollment',
  icon: 'school',
  label: { en: 'Course', es: 'Curso' },
  summary: { en: 'the course', es: 'el curso' },
  valueType: createChoiceType({ source: courseSource.name }),
  getValue: ({ courseId }) => courseId,
});

export const courseTitleVariable = defineVariable({
  name: 'course.title',
  recordType: 'enrollment',
  label: { en: 'Course title', es: 'Título del curso' },
  getValue: ({ courseTitle }) => courseTitle,
});
