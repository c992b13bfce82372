import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { addDays, format, subDays } from 'date-fns';
import { createReadContext, SYSTEM_ACTOR } from '../../src/infrastructure/context.ts';
import { storeFile } from '../../src/modules/files/uploads.service.ts';
import { type CourseRow, insertCourse } from '../../src/modules/learning/courses.repository.ts';
import { getCourseRow } from '../../src/modules/learning/courses.service.ts';
import { assignCourse } from '../../src/modules/learning/enrollments.service.ts';
import { saveLesson } from '../../src/modules/learning/lesson-editing.service.ts';
import type { LessonInput } from '../../src/modules/learning/lessons.schemas.ts';
import { addCompletedLesson } from '../../src/modules/learning/progress.service.ts';
import { SAMPLE_ASSIGNMENTS, type SampleAssignment } from './enrollments.data.ts';
import type { SampleCourse, SampleVideo } from './sample-course.ts';
import { runAsMemberAt, runAsSystemAt, type Seed } from './seed-context.ts';

const COURSE_AGE_DAYS = 100;

type SeededCourse = CourseRow & { lessonIds: string[] };

async function storeVideoLesson(seed: Seed, { title, fileName, durationSec }: SampleVideo): Promise<LessonInput> {
  const context = createReadContext(seed.runtime, { companyId: seed.company.id, actor: SYSTEM_ACTOR });
  const content = await readFile(new URL(`assets/${fileName}`, import.meta.url));
  const { storageKey } = await storeFile(context, { name: fileName, mime: 'video/mp4', durationSec }, content);
  return { type: 'video', title, content: { storageKey } };
}

async function seedCourse(seed: Seed, { lessons, ...details }: SampleCourse): Promise<SeededCourse> {
  const courseId = randomUUID();
  const inputsById = new Map<string, LessonInput>();
  for (const lesson of lessons) {
    inputsById.set(randomUUID(), 'fileName' in lesson ? await storeVideoLesson(seed, lesson) : lesson);
  }

  return runAsSystemAt(seed, seed.company.id, subDays(seed.runtime.clock.now(), COURSE_AGE_DAYS), async (context) => {
    await insertCourse(context, { ...details, id: courseId });
    for (const [lessonId, input] of inputsById) await saveLesson(context, { courseId, lessonId }, input);
    return { ...(await getCourseRow(context, courseId)), lessonIds: [...inputsById.keys()] };
  });
}

async function seedAssignment(seed: Seed, course: SeededCourse, sample: SampleAssignment): Promise<void> {
  const now = seed.runtime.clock.now();
  const assignedAt = subDays(now, sample.ageDays);
  const assignment = {
    memberIds: sample.progress.map(([memberKey]) => seed.members[memberKey].id),
    teamIds: [],
    dueDate: format(addDays(assignedAt, sample.dueInDays), 'yyyy-MM-dd'),
  };
  await runAsMemberAt(seed, seed.members.maya, assignedAt, (context) => assignCourse(context, course.id, assignment));

  for (const [memberKey, lessonCount, ageDays] of sample.progress) {
    await runAsMemberAt(seed, seed.members[memberKey], subDays(now, ageDays), async (context) => {
      for (const lessonId of course.lessonIds.slice(0, lessonCount))
        await addCompletedLesson(context, course, lessonId);
    });
  }
}

export async function seedCourses(seed: Seed): Promise<void> {
  for (const sample of SAMPLE_ASSIGNMENTS) {
    const course = await seedCourse(seed, sample.course);
    for (const assignment of sample.assignments) await seedAssignment(seed, course, assignment);
  }
}
