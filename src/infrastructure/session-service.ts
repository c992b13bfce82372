export type Cleanup = () => void;

/** Something that runs while a member is signed in. It starts when called, and returns how to stop it. */
export type SessionService = (memberId: string) => Cleanup | Promise<Cleanup>;

export function combineCleanups(...cleanups: Cleanup[]): Cleanup {
  return () => {
    for (const cleanup of cleanups) cleanup();
  };
}
