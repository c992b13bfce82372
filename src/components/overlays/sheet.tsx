import { type PropsWithChildren, type ReactElement, useEffect, useRef, useState } from 'react';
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

const ANIMATION_CONFIG = { duration: TRANSITION_DURATION_MS };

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

function PresentedSheet({
  isOpen,
  onClose,
  title,
  children,
  onHidden,
}: SheetProps & { onHidden: () => void }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    if (!isOpen) return modalRef.current?.dismiss();

    Keyboard.dismiss();
    modalRef.current?.present();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modalRef.current?.dismiss();
      return true;
    });
    return () => backSubscription.remove();
  }, [isOpen]);

  function handleDismiss(): void {
    if (isOpen) onClose();
    onHidden();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.xl}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={SheetBackdrop}
      handleComponent={SheetHandle}
      backgroundComponent={null}
      style={styles.sheet}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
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
  const [isMounted, setIsMounted] = useState(props.isOpen);
  if (props.isOpen && !isMounted) setIsMounted(true);
  return isMounted ? <PresentedSheet {...props} onHidden={() => setIsMounted(false)} /> : null;
}
