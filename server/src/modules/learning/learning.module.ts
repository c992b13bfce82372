import { defineSubscriber } from '../../infrastructure/events/subscriber.ts';
import { handleJob } from '../../infrastructure/jobs/job.ts';
import type { ServerModule } from '../../infrastructure/server-module.ts';
import { courseLimitsSchema } from './course-limits.schemas.ts';
import * as courseRoutes from './courses.routes.ts';
import { enrollmentTimerJob } from './due-dates.service.ts';
import { notifyAssignedMember, runEnrollmentTimer } from './enrollment-notifications.service.ts';
import * as enrollmentRoutes from './enrollments.routes.ts';
import * as lessonRoutes from './lessons.routes.ts';
import { canDownloadLessonVideo } from './lessons.service.ts';

export const learningModule: ServerModule = {
  routes: [...Object.values(courseRoutes), ...Object.values(lessonRoutes), ...Object.values(enrollmentRoutes)],
  publishedSchemas: { CourseLimits: courseLimitsSchema },
  downloadPolicies: [{ holderType: 'lesson', canDownload: canDownloadLessonVideo }],
  jobHandlers: [
    handleJob(enrollmentTimerJob, (context, { enrollmentId }) => runEnrollmentTimer(context, enrollmentId)),
  ],
  subscribers: [
    defineSubscriber({
      name: 'learning.notify_assigned_member',
      eventTypes: ['enrollment.created'],
      handler: notifyAssignedMember,
    }),
  ],
};
