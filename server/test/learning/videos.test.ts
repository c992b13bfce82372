import { describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createAssignedCourse, uploadVideoLesson } from '../factories/course.factory.ts';
import { countStoredObjects, uploadTestFile } from '../factories/file.factory.ts';
import { runDueJobs } from '../support/jobs.ts';

async function createVideoScenario() {
  const company = await createTestCompany();
  const course = await createAssignedCourse(company, { lessons: [await uploadVideoLesson(company.manager)] });
  const [video] = course.lessons;
  await company.member.client.put(`${video.path}/position`, { positionSec: 42 });
  return { ...company, company, course, video };
}

async function getPositionSec(member, video) {
  return (await member.client.get(video.path)).body.positionSec;
}

describe('video lessons', () => {
  it.each([
    ['member', 200],
    ['admin', 200],
    ['agent', 404],
  ])("answers the %s's download of the member's video with %i", async (role, expectedStatus) => {
    const { company, video } = await createVideoScenario();

    const response = await company[role].client.get(`/files/${video.content.storageKey}`);

    expect(response.status).toBe(expectedStatus);
  });

  it('returns the saved position with the lesson', async () => {
    const { member, video } = await createVideoScenario();

    expect(await getPositionSec(member, video)).toBe(42);
  });

  it('keeps the position when a colleague of the uploader renames the lesson', async () => {
    const { admin, member, video } = await createVideoScenario();

    await admin.client.put(video.path, { ...video, title: 'Renamed' });

    expect((await member.client.get(video.path)).body).toMatchObject({ title: 'Renamed', positionSec: 42 });
  });

  it('resets the position when the video is replaced', async () => {
    const { manager, member, video } = await createVideoScenario();

    await manager.client.put(video.path, await uploadVideoLesson(manager));

    expect(await getPositionSec(member, video)).toBe(0);
  });

  it('refuses a file that is not a video', async () => {
    const { manager, video } = await createVideoScenario();
    const content = { storageKey: await uploadTestFile(manager) };

    const response = await manager.client.put(video.path, { ...video, content });

    expect(response.body.code).toBe('lesson_video_unsupported');
  });

  it('deletes the stored video with its course', async () => {
    const { company, manager, course } = await createVideoScenario();

    await manager.client.delete(course.path);
    await runDueJobs();

    expect(await countStoredObjects(company)).toBe(0);
  });
});
