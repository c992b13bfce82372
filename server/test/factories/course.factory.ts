import { randomUUID } from 'node:crypto';
import { createTestCompany } from './company.factory.ts';
import { uploadTestFile } from './file.factory.ts';

// An MP4 file's first box, which is all that type detection reads.
const MP4_CONTENT = Buffer.from('\0\0\0\x18ftypisom\0\0\0\0isommp41');

export function buildTextLesson(title = 'Our returns promise', span = { text: 'Returns are free for 30 days.' }) {
  return { type: 'text', title, content: { blocks: [{ type: 'paragraph', lines: [[span]] }] } };
}

/** The options at `correctIndexes` are the correct ones of three. */
export function buildQuestion(correctIndexes = [0]) {
  return {
    id: randomUUID(),
    prompt: 'What do you offer first?',
    isMultipleChoice: correctIndexes.length > 1,
    explanation: 'Most marks can be repaired at home.',
    options: ['A repair', 'A refund', 'A discount'].map((text, index) => ({
      id: randomUUID(),
      text,
      isCorrect: correctIndexes.includes(index),
    })),
  };
}

export function buildQuizLesson(questions = [buildQuestion()], passMark = 100) {
  return { type: 'quiz', title: 'Check what you learned', passMark, content: { questions } };
}

export async function uploadVideoLesson(uploader) {
  const storageKey = await uploadTestFile(uploader, { content: MP4_CONTENT, name: 'Tour.mp4', durationSec: 90 });
  return { type: 'video', title: 'Inspecting a return', content: { storageKey } };
}

export async function addTestLesson(author, course, input = buildTextLesson()) {
  const id = randomUUID();
  const path = `${course.path}/lessons/${id}`;
  const { body, ok } = await author.client.put(path, input);
  if (!ok) throw new Error(`PUT ${path} failed: ${body.message}`);
  return { ...body, id, path };
}

export async function createTestCourse(author, lessonInputs = [buildTextLesson()], title = 'Handling returns') {
  const { body } = await author.client.post('/courses', { id: randomUUID(), title, description: '' });
  const course = { ...body, path: `/courses/${body.id}` };
  for (const input of lessonInputs) course.lessons.push(await addTestLesson(author, course, input));
  return course;
}

export function assignTestCourse({ manager, member }, course, overrides = {}) {
  const assignment = { memberIds: [member.id], teamIds: [], dueDate: null, ...overrides };
  return manager.client.post(`${course.path}/enrollments`, assignment);
}

export async function getTestEnrollment(member, course) {
  return (await member.client.get(course.path)).body.enrollment;
}

/** Creates a course by the company's manager and assigns it to the company's member. */
export async function createAssignedCourse(company, { lessons = undefined, dueDate = null, title = undefined } = {}) {
  const course = await createTestCourse(company.manager, lessons, title);
  await assignTestCourse(company, course, { dueDate });
  return course;
}

export async function createCourseScenario(options = {}) {
  const company = await createTestCompany();
  const course = await createAssignedCourse(company, options);
  return { company, course, manager: company.manager, member: company.member, lessons: course.lessons };
}

export async function completeTestLessons(member, lessons) {
  for (const { path } of lessons) await member.client.post(`${path}/complete`);
}

/** `selections` holds, for each question, the indexes of the selected options. */
export function buildAttempt(quiz, selections) {
  const answers = quiz.content.questions.map(({ id, options }, questionIndex) => ({
    questionId: id,
    optionIds: selections[questionIndex].map((index) => options[index].id),
  }));
  return { answers };
}
