import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { buildAttachment, buildFileDownload } from '@test/factories/attachment.factory';
import { CONNECTED_CALL } from '@test/factories/call.factory';
import { buildCourse, buildEnrollment } from '@test/factories/course.factory';
import { DROPPED_CONNECTION } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server, setOnline } from '@test/test-session';
import { closeCurrentCall, openCurrentCall } from '@/domains/calls/current-call.store';
import { LessonScreen } from './lesson.screen';

const NETWORK_ERROR_TEXT = 'Couldn’t reach Kontor. Check your connection and try again.';
const course = buildCourse();
const lessonPath = `/courses/${course.id}/lessons/${course.lessons[0].id}`;

function renderLesson(lesson, courseOverrides = {}) {
  server.respondTo(`GET /courses/${course.id}`, { ...course, ...courseOverrides });
  server.respondTo(`GET ${lessonPath}`, { title: 'Our promise', ...lesson });
  return renderScreen(LessonScreen, { params: { courseId: course.id, lessonId: course.lessons[0].id } });
}

describe('a text lesson', () => {
  const lesson = { type: 'text', content: { blocks: [{ type: 'paragraph', lines: [[{ text: '<b>Oak</b>' }]] }] } };

  it('shows markup as text', async () => {
    await renderLesson(lesson);

    expect(await screen.findByText('<b>Oak</b>')).toBeOnTheScreen();
  });

  it.each([
    ['in_progress', 'Lesson'],
    ['completed', 'CourseCompletion'],
  ])('that leaves the course %s leads to %s', async (status, expectedRouteName) => {
    server.respondTo(`POST ${lessonPath}/complete`, buildEnrollment({ status }));
    const { navigationActions } = await renderLesson(lesson);

    fireEvent.press(await screen.findByText('Mark as done'));

    await waitFor(() => expect(navigationActions).toMatchObject([{ payload: { name: expectedRouteName } }]));
  });

  it('stays open when its completion cannot be saved', async () => {
    server.respondTo(`POST ${lessonPath}/complete`, DROPPED_CONNECTION);
    const { navigationActions } = await renderLesson(lesson);

    fireEvent.press(await screen.findByText('Mark as done'));

    await screen.findByText(NETWORK_ERROR_TEXT);
    expect(navigationActions).toEqual([]);
  });

  it("saves nothing in a manager's preview", async () => {
    const { navigationActions } = await renderLesson(lesson, { enrollment: null });

    fireEvent.press(await screen.findByText('Next lesson'));

    await waitFor(() => expect(navigationActions).toHaveLength(1));
    expect(server.listRequests(`POST ${lessonPath}/complete`)).toEqual([]);
  });
});

describe('a video lesson', () => {
  beforeEach(closeCurrentCall);

  async function renderVideo(positionSec) {
    const player = Object.assign(new EventEmitter(), { currentTime: 0, duration: 60 });
    const content = buildAttachment({ kind: 'video' });
    useVideoPlayer.mockReturnValue(player);
    server.respondTo(`GET /files/${content.storageKey}`, buildFileDownload());
    await renderLesson({ type: 'video', content, positionSec });
    await waitFor(() => expect(player.listenerCount('timeUpdate')).toBe(1));
    return { player, emitEvent: (name, event?) => act(() => player.emit(name, event)) };
  }

  function waitForSavedPositions(expectedPositions) {
    const listPositions = () => server.listRequests(`PUT ${lessonPath}/position`).map(({ body }) => body.positionSec);
    return waitFor(() => expect(listPositions()).toEqual(expectedPositions));
  }

  it.each([
    [25, 25],
    [59, 0],
  ])('that stopped at %i of 60 seconds resumes at %i', async (positionSec, expectedTime) => {
    const { player, emitEvent } = await renderVideo(positionSec);

    emitEvent('statusChange', { status: 'readyToPlay' });

    expect(player.currentTime).toBe(expectedTime);
  });

  it('saves no position before the video has loaded', async () => {
    const { emitEvent } = await renderVideo(25);

    emitEvent('timeUpdate', { currentTime: 0 });
    emitEvent('statusChange', { status: 'readyToPlay' });
    emitEvent('timeUpdate', { currentTime: 31 });

    await waitForSavedPositions([31]);
  });

  it('saves the position when the screen closes', async () => {
    const { emitEvent } = await renderVideo(25);
    emitEvent('statusChange', { status: 'readyToPlay' });
    emitEvent('timeUpdate', { currentTime: 27.5 });

    screen.unmount();

    await waitForSavedPositions([27]);
  });

  it('releases its player when a call starts', async () => {
    const { player } = await renderVideo(0);

    act(() => openCurrentCall(CONNECTED_CALL));

    expect(player.listenerCount('timeUpdate')).toBe(0);
  });

  it('is done when it plays to its end', async () => {
    server.respondTo(`POST ${lessonPath}/complete`, buildEnrollment());
    const { emitEvent } = await renderVideo(0);

    emitEvent('playToEnd');

    await waitFor(() => expect(server.listRequests(`POST ${lessonPath}/complete`)).toHaveLength(1));
  });

  it('offers a retry when playback fails', async () => {
    const { emitEvent } = await renderVideo(0);

    emitEvent('statusChange', { status: 'error' });

    expect(screen.getByText('Retry')).toBeOnTheScreen();
  });
});

describe('a quiz', () => {
  const options = ['Oak', 'Ash'].map((text) => ({ id: randomUUID(), text }));
  const question = { id: randomUUID(), prompt: 'Which wood?', isMultipleChoice: false, options };
  const failedResult = {
    score: 0,
    passMark: 80,
    isPassed: false,
    wrongAnswers: [{ questionId: question.id, explanation: '' }],
    enrollment: course.enrollment,
  };

  async function submitQuiz({ isMultipleChoice = false, response = failedResult } = {}) {
    server.respondTo(`POST ${lessonPath}/attempts`, response);
    await renderLesson({ type: 'quiz', passMark: 80, content: { questions: [{ ...question, isMultipleChoice }] } });
    for (const label of ['Oak', 'Ash', 'Check answers']) fireEvent.press(await screen.findByText(label));
  }

  it.each([
    [false, 'You chose: Ash'],
    [true, 'You chose: Oak; Ash'],
  ])('with isMultipleChoice %s reports "%s"', async (isMultipleChoice, expectedText) => {
    await submitQuiz({ isMultipleChoice });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('starts another attempt without a selection', async () => {
    await submitQuiz();

    fireEvent.press(await screen.findByText('Try again'));

    expect(screen.getByLabelText('Check answers')).toBeDisabled();
  });

  it('explains a restart that an edit of the quiz causes', async () => {
    const lesson = { type: 'quiz', title: 'Woods', passMark: 80, content: { questions: [question] } };
    await renderLesson(lesson);
    fireEvent.press(await screen.findByText('Oak'));

    const editedQuestion = { ...question, options: [...options, { id: randomUUID(), text: 'Elm' }] };
    server.respondTo(`GET ${lessonPath}`, { ...lesson, content: { questions: [editedQuestion] } });
    setOnline(false);
    setOnline(true);

    expect(await screen.findByText('This quiz was just changed. Please take it again.')).toBeOnTheScreen();
  });

  it('keeps the answers when the attempt cannot be sent', async () => {
    await submitQuiz({ response: DROPPED_CONNECTION });

    await screen.findByText(NETWORK_ERROR_TEXT);

    expect(screen.getByRole('radio', { name: /Ash/ })).toBeChecked();
  });
});
