import type { ReactElement } from 'react';
import { Touchable } from '@/components/controls/touchable';
import { Icon, type IconName } from '@/components/display/icon';
import { useStyles } from './camera.styles';

interface CameraButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function CameraButton({ icon, label, onPress }: CameraButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.roundButton}>
      <Icon name={icon} color="onFill" />
    </Touchable>
  );
}
