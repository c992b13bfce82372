import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { Card } from '@/components/layout/card';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Section } from '@/components/layout/section';
import { Column, Row } from '@/components/layout/stack';
import type { QuizAnswer, QuizQuestion, QuizResult } from '@/infrastructure/api/generated';
import { useStyles } from './quiz-review.styles';
import { ScoreRing } from './score-ring';

export interface GradedAttempt {
  questions: QuizQuestion[];
  answers: QuizAnswer[];
  result: QuizResult;
}

interface WrongAnswerCardProps {
  question: QuizQuestion;
  answers: QuizAnswer[];
  explanation: string;
}

function WrongAnswerCard({ question, answers, explanation }: WrongAnswerCardProps): ReactElement {
  const { t } = useTranslation();
  const selectedIds = answers.find(({ questionId }) => questionId === question.id)?.optionIds ?? [];
  const selectedTexts = question.options.filter(({ id }) => selectedIds.includes(id)).map(({ text }) => text);
  return (
    <Card>
      <AppText weight="semibold">{question.prompt}</AppText>
      <Row align="flex-start">
        <Icon name="close-circle" size={20} color="danger" />
        <AppText variant="bodySmall" color="danger" isFlexible>
          {t('learning.quiz.yourAnswer', { answer: selectedTexts.join('; ') })}
        </AppText>
      </Row>
      {explanation !== '' && (
        <Row align="flex-start">
          <Icon name="bulb-outline" size={20} />
          <AppText variant="bodySmall" color="textMuted" isFlexible>
            {explanation}
          </AppText>
        </Row>
      )}
    </Card>
  );
}

export function QuizReview({ questions, answers, result }: GradedAttempt): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { score, passMark, isPassed, wrongAnswers } = result;
  const total = questions.length;
  return (
    <ScrollContent>
      <Column gap="sm" style={styles.result}>
        <ScoreRing score={score} tone={isPassed ? 'success' : 'danger'} />
        <AppText variant="screenTitle" role="heading" isCentered>
          {t(isPassed ? 'learning.quiz.passed' : 'learning.quiz.failed')}
        </AppText>
        <AppText color="textMuted" isCentered>
          {t('learning.quiz.summary', { correctCount: total - wrongAnswers.length, total, passMark })}
        </AppText>
      </Column>
      {wrongAnswers.length > 0 && (
        <Section title={t('learning.quiz.wrongAnswers')}>
          {wrongAnswers.map(({ questionId, explanation }) => {
            const question = questions.find(({ id }) => id === questionId);
            if (!question) return null;
            return <WrongAnswerCard key={questionId} question={question} answers={answers} explanation={explanation} />;
          })}
        </Section>
      )}
    </ScrollContent>
  );
}
