import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { v4 as createUuid } from 'uuid';
import { getErrorCode } from '../api-client.ts';
import { type RatingRequest, submitRating } from '../generated/index.ts';
import { zSubmitRatingBody } from '../generated/zod.gen.ts';
import { texts } from '../translations/locale.ts';
import { Icon } from './icon.tsx';

const SCORES = [1, 2, 3, 4, 5];

interface RatingFormProps {
  token: string;
  onDone: (ratingRequest: RatingRequest) => void;
}

export function RatingForm({ token, onDone }: RatingFormProps): VNode {
  const [id] = useState(() => createUuid());
  const [score, setScore] = useState(0);
  const [comment, setComment] = useState('');
  const [submitState, setSubmitState] = useState<'idle' | 'submitting' | 'failed'>('idle');
  const isCommentValid = zSubmitRatingBody.shape.comment.safeParse(comment).success;

  async function submitForm(event: Event): Promise<void> {
    event.preventDefault();
    if (score === 0 || !isCommentValid || submitState === 'submitting') return;
    setSubmitState('submitting');
    try {
      await submitRating({ auth: token, body: { id, score, comment } });
      onDone({ state: 'submitted' });
    } catch (error) {
      if (getErrorCode(error) === 'rating_not_requested') onDone({ state: 'not_requested' });
      else setSubmitState('failed');
    }
  }

  return (
    <form class="rating" onSubmit={(event) => void submitForm(event)}>
      <h3 id="rating-title">{texts.ratingQuestion}</h3>
      <div class="rating-stars" role="radiogroup" aria-labelledby="rating-title">
        {SCORES.map((value) => (
          <label key={value} class={value <= score ? 'rating-star filled' : 'rating-star'}>
            <input
              type="radio"
              name="score"
              aria-label={texts.formatScore(value)}
              checked={value === score}
              onChange={() => setScore(value)}
            />
            <Icon name="star" />
          </label>
        ))}
      </div>
      <p class="rating-hint">{texts.scoreDescriptions[score - 1] ?? texts.ratingHint}</p>
      {score > 0 && (
        <>
          <textarea
            rows={2}
            dir="auto"
            aria-label={texts.ratingComment}
            placeholder={texts.ratingComment}
            value={comment}
            onInput={(event) => setComment(event.currentTarget.value)}
          />
          {(!isCommentValid || submitState === 'failed') && (
            <p class="error" role="alert">
              {isCommentValid ? texts.ratingFailed : texts.ratingCommentTooLong}
            </p>
          )}
          <button type="submit" class="primary-button" aria-disabled={submitState === 'submitting'}>
            {submitState === 'submitting' && <span class="spinner" />}
            {texts.sendRating}
          </button>
        </>
      )}
    </form>
  );
}
