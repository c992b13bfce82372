import { Checkbox, Paper, Radio, Stack, Switch, Text } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuestionSource } from '../../../generated/index.ts';

/** Submits nothing, so that an author's own enrollment is not affected. */
export function QuizPreview({ questions }: { questions: QuestionSource[] }): ReactElement {
  const { t } = useTranslation();
  const [isShowingAnswers, setIsShowingAnswers] = useState(false);

  return (
    <Stack gap="lg">
      <Switch
        label={t('courses.preview.showAnswers')}
        checked={isShowingAnswers}
        onChange={(event) => setIsShowingAnswers(event.currentTarget.checked)}
      />
      {questions.map(({ id: questionId, prompt, isMultipleChoice, options }) => {
        const ChoiceInput = isMultipleChoice ? Checkbox : Radio;
        return (
          <Stack key={`${questionId}:${String(isShowingAnswers)}`} gap="xs" role="group" aria-label={prompt}>
            <Text fw={700} size="lg">
              {prompt}
            </Text>
            <Text size="sm" c="dimmed">
              {t(isMultipleChoice ? 'courses.preview.chooseAll' : 'courses.preview.chooseOne')}
            </Text>
            {options.map(({ id, text, isCorrect }) => (
              <Paper key={id} withBorder p="sm">
                <ChoiceInput name={questionId} label={text} defaultChecked={isShowingAnswers && isCorrect} />
              </Paper>
            ))}
          </Stack>
        );
      })}
    </Stack>
  );
}
