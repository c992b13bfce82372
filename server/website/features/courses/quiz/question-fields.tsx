import { Group, Paper, Stack, Textarea } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoTrashOutline } from 'react-icons/io5';
import { RowMenu } from '../../../components/row-menu.tsx';
import type { QuestionSource } from '../../../generated/index.ts';
import { listMoveActions } from '../move-actions.ts';
import { OptionFields, type QuestionFieldsProps } from './option-fields.tsx';

export function QuestionFields(props: QuestionFieldsProps): ReactElement {
  const { form, questionIndex } = props;
  const { t } = useTranslation();
  const { questions } = form.values;
  const label = t('courses.quiz.question', { number: questionIndex + 1 });

  function replaceQuestions(newQuestions: QuestionSource[]): void {
    form.setFieldValue('questions', newQuestions);
    // Errors are stored by index, and would now point at other questions.
    form.clearErrors();
  }

  return (
    <Paper withBorder p="md" role="group" aria-label={label}>
      <Stack>
        <Group gap={4} wrap="nowrap" align="flex-end">
          <Textarea autosize flex={1} label={label} {...form.getInputProps(`questions.${questionIndex}.prompt`)} />
          {questions.length > 1 && (
            <RowMenu
              name={label}
              actions={[
                ...listMoveActions(t, questions, questionIndex, replaceQuestions),
                {
                  label: t('common.delete'),
                  icon: IoTrashOutline,
                  isDestructive: true,
                  onSelect: () => replaceQuestions(questions.toSpliced(questionIndex, 1)),
                },
              ]}
            />
          )}
        </Group>
        <OptionFields {...props} />
        <Textarea
          autosize
          label={t('courses.quiz.explanation')}
          {...form.getInputProps(`questions.${questionIndex}.explanation`)}
        />
      </Stack>
    </Paper>
  );
}
