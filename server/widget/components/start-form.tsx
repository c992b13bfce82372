import type { VNode } from 'preact';
import { useContext, useState } from 'preact/hooks';
import { getErrorCode } from '../api-client.ts';
import { createWebchatSession } from '../generated/index.ts';
import { zCreateWebchatSessionBody } from '../generated/zod.gen.ts';
import { GreetingContext } from '../greeting-context.ts';
import { texts } from '../translations/locale.ts';
import { TextField } from './text-field.tsx';

interface StartFormProps {
  widgetKey: string;
  onStart: (token: string) => void;
}

export function StartForm({ widgetKey, onStart }: StartFormProps): VNode {
  const greeting = useContext(GreetingContext);
  const [name, setName] = useState('');
  const [email, setEmail] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [submitError, setSubmitError] = useState<string | null>(null);

  const validation = zCreateWebchatSessionBody.safeParse({
    widgetKey,
    name: name.trim(),
    email: email.trim() || undefined,
  });
  const invalidFields = hasSubmitted && validation.error ? validation.error.issues.map(({ path }) => path[0]) : [];
  const nameError = name.trim() === '' ? texts.nameRequired : texts.nameTooLong;

  async function submitForm(event: Event): Promise<void> {
    event.preventDefault();
    setHasSubmitted(true);
    if (!validation.success || isSubmitting) return;

    setIsSubmitting(true);
    setSubmitError(null);
    try {
      const { data: session } = await createWebchatSession({ body: validation.data });
      onStart(session.token);
    } catch (error) {
      setSubmitError(getErrorCode(error) === 'rate_limited' ? texts.rateLimited : texts.startFailed);
      setIsSubmitting(false);
    }
  }

  return (
    <form class="start-form" onSubmit={(event) => void submitForm(event)}>
      <div>
        <h3>{greeting}</h3>
        <p class="introduction">{texts.introduction}</p>
      </div>
      <TextField
        name="name"
        label={texts.nameLabel}
        value={name}
        error={invalidFields.includes('name') ? nameError : undefined}
        hasAutofocus
        onChange={setName}
      />
      <TextField
        name="email"
        label={texts.emailLabel}
        value={email}
        error={invalidFields.includes('email') ? texts.invalidEmail : undefined}
        onChange={setEmail}
      />
      {submitError && (
        <p class="error" role="alert">
          {submitError}
        </p>
      )}
      <button type="submit" class="primary-button" aria-disabled={isSubmitting}>
        {isSubmitting && <span class="spinner" />}
        {texts.startChat}
      </button>
    </form>
  );
}
