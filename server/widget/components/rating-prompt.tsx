import type { VNode } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { getRatingRequest, type RatingRequest } from '../generated/index.ts';
import type { VisitorSocket } from '../hooks/use-visitor-socket.hook.ts';
import { texts } from '../translations/locale.ts';
import { RatingForm } from './rating-form.tsx';

export function RatingPrompt({ token, socket }: { token: string; socket: VisitorSocket }): VNode | null {
  const [{ state }, setRatingRequest] = useState<RatingRequest>({ state: 'not_requested' });

  useEffect(() => {
    // A failure needs no message: the next connection asks again.
    function loadRatingRequest(): void {
      getRatingRequest({ auth: token }).then(
        ({ data }) => setRatingRequest(data),
        () => undefined,
      );
    }
    socket.on('connect', loadRatingRequest).on('rating:changed', setRatingRequest);
    return () => socket.off('connect', loadRatingRequest).off('rating:changed', setRatingRequest);
  }, [token, socket]);

  if (state === 'not_requested') return null;
  if (state === 'requested') return <RatingForm token={token} onDone={setRatingRequest} />;
  return (
    <div class="rating">
      <h3>{texts.ratingThanks}</h3>
      <p class="rating-hint">{texts.ratingThanksHint}</p>
    </div>
  );
}
