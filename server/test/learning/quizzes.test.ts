import { describe, expect, it } from 'vitest';
import { buildAttempt, buildQuestion, buildQuizLesson, createCourseScenario } from '../factories/course.factory.ts';

async function createQuizScenario(questions?, passMark?) {
  const scenario = await createCourseScenario({ lessons: [buildQuizLesson(questions, passMark)] });
  return { ...scenario, quiz: scenario.lessons[0] };
}

async function submitAttempt(member, quiz, selections) {
  return (await member.client.post(`${quiz.path}/attempts`, buildAttempt(quiz, selections))).body;
}

describe('quizzes', () => {
  it('sends a member nothing that reveals the answers', async () => {
    const { member, quiz } = await createQuizScenario();

    const response = await member.client.get(quiz.path);

    expect(response.text).toContain('A repair');
    expect(response.text).not.toMatch(/isCorrect|explanation/);
  });

  it.each([
    [50, 'completed'],
    [51, 'assigned'],
  ])('with the pass mark %i, a score of 50 leaves the course %s', async (passMark, status) => {
    const { member, quiz } = await createQuizScenario([buildQuestion(), buildQuestion()], passMark);

    const result = await submitAttempt(member, quiz, [[0], [1]]);

    expect(result).toMatchObject({ score: 50, enrollment: { status } });
  });

  it.each([
    [[2, 0], 100],
    [[0], 0],
    [[0, 1, 2], 0],
  ])('scores the selection %j of the correct options 0 and 2 as %i', async (selection, expectedScore) => {
    const { member, quiz } = await createQuizScenario([buildQuestion([0, 2])]);

    const result = await submitAttempt(member, quiz, [selection]);

    expect(result.score).toBe(expectedScore);
  });

  it('explains the wrong answers', async () => {
    const questions = [buildQuestion(), buildQuestion()];
    const { member, quiz } = await createQuizScenario(questions);

    const result = await submitAttempt(member, quiz, [[0], [1]]);

    expect(result.wrongAnswers).toEqual([
      { questionId: questions[1].id, explanation: 'Most marks can be repaired at home.' },
    ]);
  });

  it('keeps a passed quiz completed after a failed attempt', async () => {
    const { member, quiz } = await createQuizScenario();
    await submitAttempt(member, quiz, [[0]]);

    const result = await submitAttempt(member, quiz, [[1]]);

    expect(result.enrollment.completedLessonIds).toEqual([quiz.id]);
  });

  it('refuses to complete a quiz without an attempt', async () => {
    const { member, quiz } = await createQuizScenario();

    const response = await member.client.post(`${quiz.path}/complete`);

    expect(response.status).toBe(400);
  });

  it('returns 409 when the questions were replaced during the attempt', async () => {
    const { manager, member, quiz } = await createQuizScenario();
    await manager.client.put(quiz.path, buildQuizLesson());

    const result = await submitAttempt(member, quiz, [[0]]);

    expect(result.code).toBe('quiz_changed');
  });

  it("grades a manager's preview without an enrollment", async () => {
    const { manager, quiz } = await createQuizScenario();

    const result = await submitAttempt(manager, quiz, [[0]]);

    expect(result).toMatchObject({ isPassed: true, enrollment: null });
  });
});
