import { type PropsWithChildren, type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, TRANSITION_DURATION_MS } from '@/styles/tokens';
import { AppText } from '../display/app-text';
import { useStyles } from './sheet.styles';
import { IsInsideSheetContext } from './sheet-context';
import { hideToast } from './toast.store';
import { useSheetContainer } from './use-sheet-container.hook';

const ANIMATION_CONFIG = { duration: TRANSITION_DURATION_MS };
const DISMISSAL_TIMEOUT_MS = 1000;

export interface SheetControlProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet; the owner then sets `isOpen` to false. */
  onClose: () => void;
}

interface SheetProps extends SheetControlProps, PropsWithChildren {
  title?: string;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.close')}
    />
  );
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

/** One presentation, from opening to hidden. Once it has begun to close, it cannot reopen. */
function PresentedSheet({
  isOpen,
  onClose,
  title,
  children,
  onHidden,
}: SheetProps & { onHidden: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const containerComponent = useSheetContainer();

  // The library never completes a dismissal that precedes the opening animation.
  const [phase, setPhase] = useState<'measuring' | 'visible' | 'closing'>('measuring');
  if (phase === 'visible' && !isOpen) setPhase('closing');
  const isInteractive = isOpen && phase !== 'closing';

  useEffect(() => {
    if (phase === 'measuring') {
      // Both would cover the sheet.
      Keyboard.dismiss();
      hideToast();
      modalRef.current?.present();
    }
    if (phase === 'closing') modalRef.current?.dismiss();
  }, [phase]);

  const handleBackPress = useEffectEvent(() => {
    if (isInteractive) onClose();
    return isInteractive;
  });
  useEffect(() => {
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => backSubscription.remove();
  }, []);

  // The library calls the `onDismiss` of the render in which the animation began, whose props may be stale.
  const [isDismissed, setIsDismissed] = useState(false);
  const reportDismissal = useEffectEvent(() => {
    if (isInteractive) onClose();
    onHidden();
  });
  useEffect(() => {
    if (isDismissed) reportDismissal();
  }, [isDismissed]);

  // The library reports no dismissal when a keyboard or size change cancels the closing animation.
  useEffect(() => {
    if (phase !== 'closing') return;
    const timer = setTimeout(() => setIsDismissed(true), DISMISSAL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  function markVisible(): void {
    setPhase((currentPhase) => (currentPhase === 'measuring' ? 'visible' : currentPhase));
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onAnimate={markVisible}
      onChange={markVisible}
      onDismiss={() => setIsDismissed(true)}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.xl}
      animationConfigs={ANIMATION_CONFIG}
      containerComponent={containerComponent}
      backdropComponent={SheetBackdrop}
      handleComponent={SheetHandle}
      backgroundComponent={null}
      style={styles.sheet}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title ?? t('common.options')}
          onAccessibilityEscape={onClose}
          style={[styles.content, !isInteractive && styles.inert, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {title !== undefined && (
            <AppText variant="title" role="heading">
              {title}
            </AppText>
          )}
          <IsInsideSheetContext value>{children}</IsInsideSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A bottom sheet as tall as its content. The content is mounted only while it shows, so its state starts anew. */
export function Sheet(props: SheetProps): ReactElement | null {
  const [{ isMounted, hiddenCount }, setPresentation] = useState({ isMounted: props.isOpen, hiddenCount: 0 });
  if (props.isOpen && !isMounted) setPresentation({ isMounted: true, hiddenCount });
  if (!isMounted) return null;

  // The key starts a new presentation for a sheet that was reopened while it was closing.
  return (
    <PresentedSheet
      {...props}
      key={hiddenCount}
      onHidden={() => setPresentation({ isMounted: false, hiddenCount: hiddenCount + 1 })}
    />
  );
}
