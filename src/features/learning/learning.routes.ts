import type { ScreenRoute } from '@/domains/routes/screen-route';
import { CourseScreen } from './screens/course.screen';
import { CourseAssignmentScreen } from './screens/course-assignment.screen';
import { CourseCompletionScreen } from './screens/course-completion.screen';
import { CourseProgressScreen } from './screens/course-progress.screen';
import { LearningScreen } from './screens/learning.screen';
import { LessonScreen } from './screens/lesson.screen';

export const learningRoutes: ScreenRoute[] = [
  { name: 'Learning', component: LearningScreen, access: 'member', path: 'learning' },
  { name: 'Course', component: CourseScreen, access: 'member', path: 'courses/:courseId' },
  { name: 'Lesson', component: LessonScreen, access: 'member', path: 'courses/:courseId/lessons/:lessonId' },
  { name: 'CourseCompletion', component: CourseCompletionScreen, access: 'member' },
  { name: 'CourseProgress', component: CourseProgressScreen, access: 'manager', path: 'courses/:courseId/progress' },
  { name: 'CourseAssignment', component: CourseAssignmentScreen, access: 'manager', path: 'courses/:courseId/assign' },
];
