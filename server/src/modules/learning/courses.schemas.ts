import { z } from 'zod';
import { nameSchema } from '../../infrastructure/http/common.schemas.ts';
import { enrollmentCountsSchema, enrollmentSchema } from './enrollments.schemas.ts';
import { lessonSummarySchema } from './lessons.schemas.ts';

export const courseParamsSchema = z.object({ courseId: z.uuid() });

export const courseInputSchema = z
  .object({ title: nameSchema, description: z.string().trim().max(500) })
  .meta({ id: 'CourseInput' });

export const newCourseSchema = courseInputSchema.extend({ id: z.uuid() }).meta({ id: 'NewCourse' });

export const courseSchema = newCourseSchema
  .extend({
    lessons: z.array(lessonSummarySchema),
    enrollment: enrollmentSchema.nullable().meta({ description: "The caller's own." }),
  })
  .meta({ id: 'Course' });

export const courseSummarySchema = newCourseSchema
  .extend({ lessonCount: z.int32(), enrollmentCounts: enrollmentCountsSchema })
  .meta({ id: 'CourseSummary' });

export type Course = z.infer<typeof courseSchema>;
export type CourseInput = z.infer<typeof courseInputSchema>;
export type NewCourse = z.infer<typeof newCourseSchema>;
export type CourseSummary = z.infer<typeof courseSummarySchema>;
