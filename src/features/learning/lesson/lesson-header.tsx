import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/display/app-text';
import { DetailHeader } from '@/components/layout/screen-header';
import { ProgressBar } from '@/components/states/progress-bar';
import { useStyles } from './lesson-header.styles';

export function LessonHeaderTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText variant="heading" numberOfLines={1}>
      {title}
    </AppText>
  );
}

interface LessonHeaderProps {
  title: string;
  /** The index of a lesson in its course, or of a question in its quiz. */
  stepIndex: number;
  stepCount: number;
}

export function LessonHeader({ title, stepIndex, stepCount }: LessonHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const position = t('learning.lesson.position', { number: stepIndex + 1, total: stepCount });
  return (
    <>
      <DetailHeader
        title={<LessonHeaderTitle title={title} />}
        actions={
          <AppText variant="caption" color="textMuted" style={styles.position}>
            {position}
          </AppText>
        }
      />
      <View style={styles.progress}>
        <ProgressBar percent={((stepIndex + 1) / stepCount) * 100} label={position} />
      </View>
    </>
  );
}
