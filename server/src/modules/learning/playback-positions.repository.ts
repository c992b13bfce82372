import type { Context } from '../../infrastructure/context.ts';

export async function selectPositionSec(context: Context, enrollmentId: string, lessonId: string): Promise<number> {
  const position = await context.database
    .selectFrom('playbackPositions')
    .select('positionSec')
    .where('companyId', '=', context.companyId)
    .where('enrollmentId', '=', enrollmentId)
    .where('lessonId', '=', lessonId)
    .executeTakeFirst();
  return position?.positionSec ?? 0;
}

export async function upsertPosition(
  context: Context,
  values: { enrollmentId: string; lessonId: string; positionSec: number },
): Promise<void> {
  await context.database
    .insertInto('playbackPositions')
    .values({ ...values, companyId: context.companyId })
    .onConflict((conflict) =>
      conflict.columns(['enrollmentId', 'lessonId']).doUpdateSet({ positionSec: values.positionSec }),
    )
    .execute();
}

export async function deleteLessonPositions(context: Context, lessonId: string): Promise<void> {
  await context.database
    .deleteFrom('playbackPositions')
    .where('companyId', '=', context.companyId)
    .where('lessonId', '=', lessonId)
    .execute();
}
