import { type PropsWithChildren, type ReactElement, type ReactNode, use } from 'react';
import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import { useStyles } from './screen.styles';
import { ScreenTopOffsetContext } from './screen-top-offset';
import { Column } from './stack';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** `surface` for lists, threads and forms; `screenBackground` behind cards. */
  background?: 'surface' | 'screenBackground';
  /** A bar that stays above the keyboard, for a form's primary action. */
  footer?: ReactNode;
}

/** Keeps its content clear of the status bar, the home indicator and the keyboard. */
export function Screen({ header, background = 'screenBackground', footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[background];
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(TabBarLayoutContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const topOffset = use(ScreenTopOffsetContext);

  return (
    // The open keyboard covers the bottom inset, so the offset subtracts it.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={topOffset - bottomInset}
      style={[styles.screen, { backgroundColor, paddingTop: insets.top }]}
    >
      {header}
      <Column isFlexible>{children}</Column>
      {Boolean(footer) && (
        <Column gap="sm" style={[styles.footer, styles.footerBackground]}>
          {footer}
        </Column>
      )}
      <Column style={[{ height: bottomInset }, Boolean(footer) && styles.footerBackground]} />
    </KeyboardAvoidingView>
  );
}
