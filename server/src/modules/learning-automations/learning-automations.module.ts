import type { ServerModule } from '../../infrastructure/server-module.ts';
import { defineNotifyAction } from '../company-automations/notify.action.ts';
import { hasRole } from '../members/members.policy.ts';
import { assignCourseAction } from './assign-course.action.ts';
import { courseSource } from './course-fields.ts';
import { courseCondition, courseTitleVariable, enrollmentSubject } from './enrollment.subject.ts';
import { enrollmentTriggers } from './enrollment.triggers.ts';
import { learningTemplates } from './learning.templates.ts';

const notifyAction = defineNotifyAction({
  recordType: 'enrollment',
  notificationType: 'automation_course',
  roles: { member: { label: { en: 'the colleague', es: 'esa persona' }, getMemberId: ({ memberId }) => memberId } },
  getTarget: ({ courseId, courseTitle, memberId, memberName }) => ({
    entityId: courseId,
    subject: `${memberName} · ${courseTitle}`,
    sourceId: memberId,
  }),
  canViewRecord: (member, { memberId }) => member.id === memberId || hasRole(member, 'manager'),
});

export const learningAutomationsModule: ServerModule = {
  automationDefinitions: {
    subjects: [enrollmentSubject],
    triggers: enrollmentTriggers,
    conditions: [courseCondition],
    actions: [assignCourseAction, notifyAction],
    variables: [courseTitleVariable],
    optionSources: [courseSource],
    templates: learningTemplates,
  },
};
