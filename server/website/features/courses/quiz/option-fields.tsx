import {
  Button,
  Checkbox,
  CloseButton,
  Group,
  Input,
  Radio,
  SegmentedControl,
  Stack,
  Text,
  TextInput,
} from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd } from 'react-icons/io5';
import type { OptionSource, QuestionSource } from '../../../generated/index.ts';
import { COURSE_LIMITS } from '../course-limits.ts';
import { createOption, type QuizForm } from './quiz-form.ts';

export interface QuestionFieldsProps {
  form: QuizForm;
  question: QuestionSource;
  questionIndex: number;
}

export function OptionFields({ form, question, questionIndex }: QuestionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { options, isMultipleChoice } = question;
  const optionsPath = `questions.${questionIndex}.options`;
  const CorrectnessInput = isMultipleChoice ? Checkbox : Radio;

  function markCorrectOptions(isCorrect: (option: OptionSource) => boolean): void {
    form.setFieldValue(
      optionsPath,
      options.map((option) => ({ ...option, isCorrect: isCorrect(option) })),
    );
  }

  function toggleOption(toggledId: string): void {
    markCorrectOptions(({ id, isCorrect }) => (id === toggledId ? !isCorrect : isMultipleChoice && isCorrect));
  }

  function changeChoiceMode(mode: string): void {
    form.setFieldValue(`questions.${questionIndex}.isMultipleChoice`, mode === 'multiple');
    const firstCorrectOption = options.find(({ isCorrect }) => isCorrect);
    if (mode === 'single') markCorrectOptions((option) => option === firstCorrectOption);
  }

  return (
    // With `data-path`, the form can focus the group when it has no correct option.
    <Stack gap="xs" data-path={optionsPath} tabIndex={-1}>
      <Group justify="space-between" gap="xs">
        <Text size="sm" c="dimmed">
          {t('courses.quiz.answersHint')}
        </Text>
        <SegmentedControl
          size="sm"
          value={isMultipleChoice ? 'multiple' : 'single'}
          data={[
            { value: 'single', label: t('courses.quiz.single') },
            { value: 'multiple', label: t('courses.quiz.multiple') },
          ]}
          onChange={changeChoiceMode}
        />
      </Group>
      {options.map(({ id, isCorrect }, index) => (
        <Group key={id} gap="xs" wrap="nowrap" align="flex-start">
          <CorrectnessInput
            size="md"
            mt={10}
            color="success"
            name={question.id}
            aria-label={t('courses.quiz.correctAnswer', { number: index + 1 })}
            checked={isCorrect}
            onChange={() => toggleOption(id)}
          />
          <TextInput
            flex={1}
            aria-label={t('courses.quiz.answer', { number: index + 1 })}
            placeholder={t('courses.quiz.answer', { number: index + 1 })}
            {...form.getInputProps(`${optionsPath}.${index}.text`)}
          />
          {options.length > COURSE_LIMITS.minOptionCount && (
            <CloseButton
              size={44}
              iconSize={20}
              aria-label={t('courses.quiz.removeAnswer', { number: index + 1 })}
              onClick={() => form.removeListItem(optionsPath, index)}
            />
          )}
        </Group>
      ))}
      {form.errors[optionsPath] && <Input.Error role="alert">{form.errors[optionsPath]}</Input.Error>}
      <Group>
        <Button
          variant="subtle"
          size="sm"
          leftSection={<IoAdd size={18} />}
          disabled={options.length >= COURSE_LIMITS.maxOptionCount}
          onClick={() => form.insertListItem(optionsPath, createOption())}
        >
          {t('courses.quiz.addAnswer')}
        </Button>
      </Group>
    </Stack>
  );
}
