import type { ServerModule } from '../../infrastructure/server-module.ts';
import { attendanceTemplates } from './attendance.templates.ts';
import { attendanceTriggers } from './attendance.triggers.ts';

export const attendanceAutomationsModule: ServerModule = {
  automationDefinitions: { triggers: attendanceTriggers, templates: attendanceTemplates },
};
