import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/controls/icon-button';
import { AppText } from '@/components/display/app-text';
import { Column, Row } from '@/components/layout/stack';
import type { CurrentCall } from '@/domains/calls/current-call.store';
import { useStyles } from './call-header.styles';
import { CallStatusText } from './call-status-text';

interface CallHeaderProps {
  call: CurrentCall;
  /** Set when video or the grid replaces the name in the middle of the screen. */
  hasTitle: boolean;
  onMinimize: () => void;
}

export function CallHeader({ call, hasTitle, onMinimize }: CallHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Row style={[styles.header, { marginTop: insets.top }]}>
      <Column style={styles.side}>
        {call.outcome === null && (
          <IconButton icon="chevron-down" variant="tinted" label={t('calls.minimize')} onPress={onMinimize} />
        )}
      </Column>
      <Column isFlexible align="center">
        {hasTitle ? (
          <Column style={styles.titleBox}>
            <AppText variant="heading" role="heading" numberOfLines={1} isCentered>
              {call.target.title}
            </AppText>
            <CallStatusText call={call} isCompact />
          </Column>
        ) : (
          <AppText variant="bodySmall" weight="medium" color="textMuted">
            {t(`calls.kinds.${call.localVideo ? 'video' : call.kind}`)}
          </AppText>
        )}
      </Column>
      <Column style={styles.side} />
    </Row>
  );
}
