import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '@/components/controls/segmented-control';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { useHasRole } from '@/domains/session/session.store';
import { OwnCourses } from '../components/own-courses';
import { TeamCourses } from '../team/team-courses';
import { useStyles } from './learning.styles';

const TABS = ['own', 'team'] as const;

export function LearningScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isManager = useHasRole('manager');
  const [tab, setTab] = useState<(typeof TABS)[number]>('own');

  return (
    <Screen header={<DetailHeader title={t('learning.title')} />}>
      {isManager && (
        <View style={styles.tabs}>
          <SegmentedControl
            options={TABS.map((value) => ({ value, label: t(`learning.tabs.${value}`) }))}
            selectedValue={tab}
            onSelect={setTab}
          />
        </View>
      )}
      {isManager && tab === 'team' ? <TeamCourses /> : <OwnCourses />}
    </Screen>
  );
}
