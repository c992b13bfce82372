import { zCourseLimits } from '../../generated/zod.gen.ts';

/** The server publishes each limit as its field's default value. */
export const COURSE_LIMITS = zCourseLimits.parse({});
