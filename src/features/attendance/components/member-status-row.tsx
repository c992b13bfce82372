import type { ReactElement } from 'react';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Avatar } from '@/components/display/avatar';
import { Pill } from '@/components/display/pill';
import { Column, Row } from '@/components/layout/stack';
import type { Tone } from '@/styles/theme';
import { useStyles } from './member-status-row.styles';

interface MemberStatusRowProps {
  memberId: string;
  name: string;
  detail: string;
  status: { label: string; tone: Tone };
  onPress: () => void;
}

/** The pill moves under the texts when the row is too narrow for both. */
export function MemberStatusRow({ memberId, name, detail, status, onPress }: MemberStatusRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable feedback="highlight" onPress={() => onPress()} style={styles.row}>
      <Avatar id={memberId} name={name} size={40} />
      <Row gap="xs" isFlexible style={styles.content}>
        <Column style={styles.texts}>
          <AppText weight="semibold" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="bodySmall" color="textMuted">
            {detail}
          </AppText>
        </Column>
        <Column>
          <Pill {...status} />
        </Column>
      </Row>
    </Touchable>
  );
}
