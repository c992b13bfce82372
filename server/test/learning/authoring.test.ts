import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import {
  buildQuestion,
  buildQuizLesson,
  buildTextLesson,
  createCourseScenario,
  createTestCourse,
} from '../factories/course.factory.ts';

async function createAuthoringScenario(lessonTitles = []) {
  const { manager, admin } = await createTestCompany();
  const lessons = lessonTitles.map((title) => buildTextLesson(title));
  return { manager, admin, course: await createTestCourse(manager, lessons) };
}

function putNewLesson({ manager, course }, input) {
  return manager.client.put(`${course.path}/lessons/${randomUUID()}`, input);
}

async function listLessonTitles({ manager, course }) {
  return (await manager.client.get(course.path)).body.lessons.map(({ title }) => title);
}

describe('courses', () => {
  it('returns the first result when a creation is repeated', async () => {
    const { manager, course } = await createAuthoringScenario();

    const response = await manager.client.post('/courses', { id: course.id, title: 'Other', description: '' });

    expect(response.body.title).toBe('Handling returns');
  });

  it("returns 409 for the id of a colleague's course", async () => {
    const { admin, course } = await createAuthoringScenario();

    const response = await admin.client.post('/courses', { id: course.id, title: 'Other', description: '' });

    expect(response.body.code).toBe('id_conflict');
  });

  it('hides a course from a member who is not enrolled', async () => {
    const { company, course, lessons } = await createCourseScenario();

    for (const { path } of [course, ...lessons]) expect((await company.agent.client.get(path)).status).toBe(404);
  });

  it("removes a deleted course from its members' lists", async () => {
    const { manager, member, course } = await createCourseScenario();

    await manager.client.delete(course.path);

    expect((await member.client.get('/me/enrollments')).body.items).toEqual([]);
  });
});

describe('lessons', () => {
  it('keeps the position of a lesson that is saved again', async () => {
    const scenario = await createAuthoringScenario(['First', 'Second']);

    await scenario.manager.client.put(scenario.course.lessons[0].path, buildTextLesson('Introduction'));

    expect(await listLessonTitles(scenario)).toEqual(['Introduction', 'Second']);
  });

  it('puts the lessons that a new order omits last', async () => {
    const scenario = await createAuthoringScenario(['First', 'Second', 'Third']);
    const [first, , third] = scenario.course.lessons;

    await scenario.manager.client.put(`${scenario.course.path}/lesson-order`, { lessonIds: [third.id, first.id] });

    expect(await listLessonTitles(scenario)).toEqual(['Third', 'First', 'Second']);
  });

  it('refuses a 101st lesson', async () => {
    const scenario = await createAuthoringScenario(Array(100).fill('Lesson'));

    const response = await putNewLesson(scenario, buildTextLesson());

    expect(response.body.code).toBe('lesson_limit_reached');
  });

  it("refuses the id of another company's lesson", async () => {
    const [foreignLesson] = (await createAuthoringScenario(['Foreign'])).course.lessons;
    const { manager, course } = await createAuthoringScenario();

    const response = await manager.client.put(`${course.path}/lessons/${foreignLesson.id}`, buildTextLesson());

    expect(response.body.code).toBe('id_conflict');
  });

  it('refuses to delete the only lesson of a course that someone is taking', async () => {
    const { manager, lessons } = await createCourseScenario();

    const response = await manager.client.delete(lessons[0].path);

    expect(response.body.code).toBe('last_lesson');
  });

  it('stores only the known attributes of a text span', async () => {
    const lesson = buildTextLesson('Tags', { text: '<b>Oak</b>', isBold: true, style: 'color: red' });
    const { member, lessons } = await createCourseScenario({ lessons: [lesson] });

    const response = await member.client.get(lessons[0].path);

    expect(response.body.content.blocks[0].lines).toEqual([[{ text: '<b>Oak</b>', isBold: true }]]);
  });

  it('accepts a text that ends in half an emoji', async () => {
    const response = await putNewLesson(
      await createAuthoringScenario(),
      buildTextLesson('Cut', { text: 'Oak \ud83c' }),
    );

    expect(response.status).toBe(200);
  });

  const longBlock = { type: 'paragraph', lines: [[{ text: 'a'.repeat(25_001) }]] };
  const question = buildQuestion();

  it.each([
    ['a script link', buildTextLesson('Link', { text: 'Open', url: 'javascript:alert(1)' })],
    ['an unknown block type', { ...buildTextLesson(), content: { blocks: [{ ...longBlock, type: 'html' }] } }],
    ['no text', { ...buildTextLesson(), content: { blocks: [] } }],
    ['more than 50,000 characters', { ...buildTextLesson(), content: { blocks: [longBlock, longBlock] } }],
    ['a NUL character', buildTextLesson('NUL', { text: 'a\0' })],
    ['no questions', buildQuizLesson([])],
    ['a repeated question id', buildQuizLesson([question, question])],
    ['no correct option', buildQuizLesson([buildQuestion([])])],
    ['two correct single choices', buildQuizLesson([{ ...buildQuestion([0, 1]), isMultipleChoice: false }])],
    ['a pass mark above 100', buildQuizLesson([question], 101)],
  ])('returns 400 for a lesson with %s', async (_description, input) => {
    const response = await putNewLesson(await createAuthoringScenario(), input);

    expect(response.status).toBe(400);
  });
});
