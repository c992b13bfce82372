import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildCourse, buildCourseSummary, buildEnrollment } from '@test/factories/course.factory';
import { buildMember, buildProfile } from '@test/factories/member.factory';
import { buildPage } from '@test/factories/page.factory';
import { createErrorResponse } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server } from '@test/test-session';
import { CourseScreen } from './course.screen';
import { CourseAssignmentScreen } from './course-assignment.screen';
import { CourseProgressScreen } from './course-progress.screen';
import { LearningScreen } from './learning.screen';

describe('the learning list', () => {
  it('marks a course that is past its due date', async () => {
    const enrollment = buildEnrollment({ dueDate: '2020-01-12', dueAt: '2020-01-12T23:59:59.999Z' });
    server.respondTo('GET /me/enrollments', buildPage([enrollment]));

    await renderScreen(LearningScreen);

    expect(await screen.findByRole('button', { name: /Handling returns/ })).toHaveTextContent(/Overdue/);
  });

  it("shows the selected filter's empty state", async () => {
    server.respondTo('GET /me/enrollments', ({ query }) =>
      buildPage(query.filter === 'to_do' ? [buildEnrollment()] : []),
    );
    await renderScreen(LearningScreen);

    fireEvent.press(screen.getByText('Completed'));

    expect(await screen.findByText('No finished courses yet')).toBeOnTheScreen();
  });

  it('hides the Team tab from an agent', async () => {
    server.respondTo('GET /me/enrollments', buildPage([]));
    await renderScreen(LearningScreen, { profile: buildProfile({ role: 'agent' }) });

    await screen.findByText('Nothing to learn right now');

    expect(screen.queryByText('Team')).toBeNull();
  });
});

describe('a course', () => {
  it('continues at the first unfinished lesson', async () => {
    const course = buildCourse();
    const enrollment = buildEnrollment({ status: 'in_progress', completedLessonIds: [course.lessons[0].id] });
    server.respondTo(`GET /courses/${course.id}`, { ...course, enrollment });
    const { navigationActions } = await renderScreen(CourseScreen, { params: { courseId: course.id } });

    fireEvent.press(await screen.findByText('Continue'));

    expect(navigationActions).toMatchObject([{ payload: { params: { lessonId: course.lessons[1].id } } }]);
  });

  it('shows the unavailable state for a deleted course', async () => {
    await renderScreen(CourseScreen, { params: { courseId: randomUUID() } });

    expect(await screen.findByText('This isn’t available')).toBeOnTheScreen();
  });
});

describe('team progress', () => {
  function renderProgress(course, enrollments) {
    server.respondTo(`GET /courses/${course.id}/summary`, course);
    server.respondTo(`GET /courses/${course.id}/enrollments`, buildPage(enrollments));
    return renderScreen(CourseProgressScreen, { params: { courseId: course.id } });
  }

  it('does not offer to assign an empty course', async () => {
    await renderProgress(buildCourseSummary({ lessonCount: 0 }), []);

    await screen.findByText('No lessons yet');

    expect(screen.queryByText('Assign course')).toBeNull();
  });

  it("removes a member's due date", async () => {
    const enrollment = buildEnrollment({ dueDate: '2100-01-12', dueAt: '2100-01-12T23:59:59.999Z' });
    server.respondTo(`PATCH /enrollments/${enrollment.id}`, enrollment);
    await renderProgress(buildCourseSummary(), [enrollment]);
    fireEvent.press(await screen.findByText('Jonas Meyer'));

    fireEvent.press(await screen.findByText('Remove the due date'));

    await screen.findByText('Due date saved');
    expect(server.listRequests(`PATCH /enrollments/${enrollment.id}`)).toMatchObject([{ body: { dueDate: null } }]);
  });
});

describe('assignment', () => {
  const courseId = randomUUID();

  async function renderAssignment() {
    const team = { id: randomUUID(), name: 'Workshop' };
    const members = ['Jonas Meyer', 'Owen Price'].map((name) =>
      buildMember({ id: randomUUID(), name, teamIds: [team.id] }),
    );
    server.respondTo('GET /teams', buildPage([team]));
    server.respondTo('GET /members', buildPage(members));
    await renderScreen(CourseAssignmentScreen, { params: { courseId } });
    await screen.findByText('Jonas Meyer');
  }

  it('counts a selected member of a selected team once', async () => {
    await renderAssignment();

    fireEvent.press(screen.getByText('Jonas Meyer'));
    fireEvent.press(await screen.findByText('Workshop'));

    expect(screen.getByText('Assign to 2 people')).toBeOnTheScreen();
  });

  it("checks a selected team's members", async () => {
    await renderAssignment();

    fireEvent.press(await screen.findByText('Workshop'));

    expect(screen.getByRole('checkbox', { name: /Owen Price/ })).toBeChecked();
  });

  it('excludes an unchecked member of a selected team', async () => {
    await renderAssignment();
    fireEvent.press(await screen.findByText('Workshop'));

    fireEvent.press(screen.getByText('Jonas Meyer'));

    expect(screen.getByText('Assign to 1 person')).toBeOnTheScreen();
  });

  it('requires a selection', async () => {
    await renderAssignment();

    await act(async () => fireEvent.press(screen.getByText('Assign')));

    expect(screen.getByText('Choose at least one person, or a team with people in it.')).toBeOnTheScreen();
  });

  it('keeps the selection after a refusal', async () => {
    server.respondTo(`POST /courses/${courseId}/enrollments`, createErrorResponse(400, 'due_date_invalid'));
    await renderAssignment();
    fireEvent.press(screen.getByText('Jonas Meyer'));

    fireEvent.press(screen.getByText('Assign to 1 person'));

    await screen.findByText('Choose today or a later day as the due date.');
    expect(screen.getByRole('checkbox', { name: /Jonas Meyer/ })).toBeChecked();
  });
});
