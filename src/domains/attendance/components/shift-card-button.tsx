import type { ReactElement } from 'react';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Icon, type IconName } from '@/components/display/icon';
import { Spinner } from '@/components/states/spinner';
import { useStyles } from './shift-card.styles';

interface ShiftCardButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isWide?: boolean;
  isLoading?: boolean;
}

export function ShiftCardButton({ label, onPress, icon, isWide, isLoading }: ShiftCardButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={[styles.button, isWide && styles.wideButton]}
    >
      {isLoading ? <Spinner color="gradientStart" /> : icon && <Icon name={icon} size={19} color="gradientStart" />}
      <AppText variant="heading" color="gradientStart" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}
