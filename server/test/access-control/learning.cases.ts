import {
  assignTestCourse,
  buildAttempt,
  buildQuizLesson,
  buildTextLesson,
  createTestCourse,
  getTestEnrollment,
  uploadVideoLesson,
} from '../factories/course.factory.ts';

async function createAdminCourse(owner, firstLesson = buildTextLesson()) {
  const course = await createTestCourse(owner.admin, [firstLesson, buildTextLesson()]);
  await assignTestCourse(owner, course, { memberIds: [owner.admin.id] });
  return course;
}

function createCourseCase(body?, buildFirstLesson?) {
  return async (owner) => {
    const course = await createAdminCourse(owner, await buildFirstLesson?.(owner.admin));
    const enrollment = await getTestEnrollment(owner.admin, course);
    return { params: { courseId: course.id, lessonId: course.lessons[0].id, enrollmentId: enrollment.id }, body };
  };
}

async function createListCase(owner) {
  return { privateText: (await createAdminCourse(owner)).id };
}

const quiz = buildQuizLesson();

export const accessCases = {
  listCourses: createListCase,
  createCourse: 'no_record_id',
  getCourse: createCourseCase(),
  getCourseSummary: createCourseCase(),
  updateCourse: createCourseCase({ title: 'Returns', description: '' }),
  deleteCourse: createCourseCase(),
  getLesson: createCourseCase(),
  getLessonSource: createCourseCase(),
  saveLesson: createCourseCase(buildTextLesson()),
  deleteLesson: createCourseCase(),
  reorderLessons: createCourseCase({ lessonIds: [] }),
  completeLesson: createCourseCase(),
  submitQuizAttempt: createCourseCase(buildAttempt(quiz, [[0]]), () => quiz),
  savePlaybackPosition: createCourseCase({ positionSec: 5 }, uploadVideoLesson),
  listOwnEnrollments: createListCase,
  getOwnEnrollmentCounts: 'no_record_id',
  listCourseEnrollments: createCourseCase(),
  assignCourse: (owner) => createCourseCase({ memberIds: [owner.member.id], teamIds: [], dueDate: null })(owner),
  updateEnrollment: createCourseCase({ dueDate: null }),
  deleteEnrollment: createCourseCase(),
};
