import { z } from 'zod';
import { timestampSchema } from '../../infrastructure/http/common.schemas.ts';
import { pageQuerySchema } from '../../infrastructure/http/pagination.ts';

const MAX_SELECTED_COUNT = 1000;

export const enrollmentParamsSchema = z.object({ enrollmentId: z.uuid() });

const dueDateSchema = z.iso.date().nullable().meta({ description: "A calendar day in the company's time zone." });

export const enrollmentSchema = z
  .object({
    id: z.uuid(),
    courseId: z.uuid(),
    courseTitle: z.string(),
    lessonCount: z.int32(),
    memberId: z.uuid(),
    memberName: z.string(),
    status: z.enum(['assigned', 'in_progress', 'completed']).meta({ id: 'EnrollmentStatus' }),
    completedLessonIds: z.array(z.uuid()),
    progressPct: z.int32(),
    dueDate: dueDateSchema,
    dueAt: timestampSchema.nullable().meta({ description: 'The end of dueDate, from which it is overdue.' }),
    completedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Enrollment' });

export const enrollmentQuerySchema = pageQuerySchema.extend({
  filter: z
    .enum(['to_do', 'overdue', 'completed'])
    .meta({ id: 'EnrollmentFilter', description: '`to_do` includes the overdue enrollments.' })
    .default('to_do'),
});

export const enrollmentCountsSchema = z
  .object({ toDo: z.int32(), overdue: z.int32(), completed: z.int32() })
  .meta({ id: 'EnrollmentCounts' });

export const enrollmentChangesSchema = z.object({ dueDate: dueDateSchema });

export const courseAssignmentSchema = z
  .object({
    memberIds: z.array(z.uuid().toLowerCase()).max(MAX_SELECTED_COUNT),
    teamIds: z.array(z.uuid().toLowerCase()).max(MAX_SELECTED_COUNT),
    dueDate: dueDateSchema,
  })
  .refine(({ memberIds, teamIds }) => memberIds.length + teamIds.length > 0, {
    path: ['memberIds'],
    error: 'expected at least one member or team',
  })
  .meta({ id: 'CourseAssignment' });

export const courseAssignmentResultSchema = z.object({
  assignedCount: z.int32().meta({ description: 'The number of members who did not have the course yet.' }),
});

export type Enrollment = z.infer<typeof enrollmentSchema>;
export type EnrollmentQuery = z.infer<typeof enrollmentQuerySchema>;
export type EnrollmentCounts = z.infer<typeof enrollmentCountsSchema>;
export type CourseAssignment = z.infer<typeof courseAssignmentSchema>;
