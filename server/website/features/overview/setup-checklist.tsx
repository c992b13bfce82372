import { Badge, Box, Button, Group, Progress, Text, ThemeIcon } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmark } from 'react-icons/io5';
import { Link } from 'react-router';
import { Section } from '../../components/section.tsx';
import type { CompanyOverview } from '../../generated/index.ts';
import classes from './overview.module.css';

interface SetupStep {
  key: 'channel' | 'members' | 'teams' | 'conversation' | 'reply';
  isDone: boolean;
  /** Absent for a step that is taken in the app. */
  path?: string;
}

function listSetupSteps(overview: CompanyOverview): SetupStep[] {
  return [
    { key: 'channel', path: '/channels', isDone: overview.channelCount > overview.brokenChannelCount },
    { key: 'members', path: '/members', isDone: overview.activeMemberCount + overview.pendingInvitationCount > 1 },
    { key: 'teams', path: '/teams', isDone: overview.teamCount > 0 },
    { key: 'conversation', path: '/channels', isDone: overview.hasConversation },
    { key: 'reply', isDone: overview.hasReply },
  ];
}

function StepAction({ step, isNext }: { step: SetupStep; isNext: boolean }): ReactElement {
  const { t } = useTranslation();
  const label = t(`overview.steps.${step.key}.action`);

  if (step.isDone) return <Badge color="success">{t('overview.done')}</Badge>;
  if (!step.path) return <Badge color="neutral">{label}</Badge>;
  return (
    <Button component={Link} to={step.path} variant={isNext ? 'filled' : 'light'}>
      {label}
    </Button>
  );
}

export function SetupChecklist({ overview }: { overview: CompanyOverview }): ReactElement {
  const { t } = useTranslation();
  const steps = listSetupSteps(overview);
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  const nextStep = steps.find(({ isDone }) => !isDone);
  const progressText = t('overview.progress', { doneCount, stepCount: steps.length });

  return (
    <Section title={t(nextStep ? 'overview.checklist' : 'overview.checklistDone')} description={progressText}>
      <Progress color="var(--kontor-success)" aria-label={progressText} value={(doneCount / steps.length) * 100} />
      <ol className={classes.steps}>
        {steps.map((step, index) => (
          <Group key={step.key} component="li" wrap="nowrap" align="flex-start" className={classes.step}>
            <ThemeIcon
              variant="light"
              color={step.isDone ? 'success' : 'primary'}
              size={36}
              mt={3}
              radius="xl"
              fw={600}
            >
              {step.isDone ? <IoCheckmark size={20} /> : index + 1}
            </ThemeIcon>
            <Group flex={1} gap="xs">
              <Box flex="1 1 240px">
                <Text fw={600}>{t(`overview.steps.${step.key}.title`)}</Text>
                <Text size="sm" c="dimmed">
                  {t(`overview.steps.${step.key}.description`)}
                </Text>
              </Box>
              <StepAction step={step} isNext={step === nextStep} />
            </Group>
          </Group>
        ))}
      </ol>
    </Section>
  );
}
