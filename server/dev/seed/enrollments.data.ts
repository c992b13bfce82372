import { LIFTING_COURSE } from './lifting-course.data.ts';
import type { MemberKey } from './members.data.ts';
import { RETURNS_COURSE } from './returns-course.data.ts';
import type { SampleCourse } from './sample-course.ts';
import { WELCOME_COURSE } from './welcome-course.data.ts';

export interface SampleAssignment {
  ageDays: number;
  dueInDays: number;
  progress: [memberKey: MemberKey, completedLessonCount: number, ageDays: number][];
}

export const SAMPLE_ASSIGNMENTS: { course: SampleCourse; assignments: SampleAssignment[] }[] = [
  {
    course: WELCOME_COURSE,
    assignments: [
      {
        ageDays: 96,
        dueInDays: 40,
        progress: [
          ['elena', 4, 94],
          ['maya', 4, 92],
          ['owen', 4, 88],
          ['priya', 4, 85],
          ['daniel', 4, 81],
          ['grace', 4, 77],
          ['jonas', 4, 72],
          ['leila', 4, 68],
          ['marek', 4, 63],
          ['ines', 4, 58],
        ],
      },
      { ageDays: 24, dueInDays: 14, progress: [['callum', 4, 17]] },
    ],
  },
  {
    course: LIFTING_COURSE,
    assignments: [
      {
        ageDays: 56,
        dueInDays: 21,
        progress: [
          ['owen', 3, 53],
          ['marek', 3, 48],
          ['daniel', 3, 43],
          ['ines', 3, 38],
        ],
      },
      {
        ageDays: 35,
        dueInDays: 30,
        progress: [
          ['maya', 3, 32],
          ['grace', 3, 26],
          ['elena', 3, 21],
          ['jonas', 1, 12],
        ],
      },
      { ageDays: 17, dueInDays: 14, progress: [['callum', 3, 13]] },
    ],
  },
  {
    course: RETURNS_COURSE,
    assignments: [
      {
        ageDays: 11,
        dueInDays: 14,
        progress: [
          ['grace', 4, 9],
          ['elena', 4, 6],
          ['leila', 4, 4],
          ['daniel', 4, 2],
          ['marek', 4, 1],
          ['maya', 3, 1],
          ['priya', 2, 3],
          ['jonas', 1, 5],
          ['callum', 0, 0],
        ],
      },
    ],
  },
];
