import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
} from 'react';
import { Keyboard, StyleSheet, type Text, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '@/constants/spacing';
import { useBackButton } from '@/hooks/core/useBackButton';
import { useCloseOnBlur } from '@/hooks/core/useCloseOnBlur';
import { useServices } from '@/lib/providers/ServicesProvider';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { LinkButton } from './LinkButton';
import type { LabelledAction } from './labelledAction';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetParts';
import { SheetContainer } from './SheetProvider';

const TALL_SNAP_POINTS = ['88%'];

interface SheetProps extends PropsWithChildren {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Replaces the close button in the header. */
  action?: LabelledAction;
  /** A fixed `ActionBar`. With one the sheet is tall; without, it fits its content. */
  footer?: ReactNode;
  /** False when the content has vertical gestures of its own, such as a picker wheel. */
  canDragContent?: boolean;
}

export function Sheet({
  title,
  isOpen,
  onClose,
  action,
  footer,
  canDragContent = true,
  children,
}: SheetProps): ReactElement {
  const { focusScreenReader } = useServices();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const sheetRef = useRef<BottomSheetModal>(null);
  const titleRef = useRef<Text>(null);
  const isPresented = useRef(false);

  useBackButton(isOpen, onClose);
  useCloseOnBlur(isOpen, onClose);

  useEffect(() => {
    if (isOpen === isPresented.current) return;
    isPresented.current = isOpen;
    if (isOpen) {
      Keyboard.dismiss();
      sheetRef.current?.present();
    } else {
      sheetRef.current?.dismiss();
    }
  }, [isOpen]);

  function focusTitle(snapIndex: number): void {
    if (snapIndex === 0 && titleRef.current) focusScreenReader(titleRef.current);
  }

  function handleDismiss(): void {
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      // With `topInset` instead, an open sheet is misplaced after the window is resized.
      maxDynamicContentSize={windowHeight - insets.top - SPACING.sm}
      enableContentPanningGesture={canDragContent}
      enableDynamicSizing={!footer}
      snapPoints={footer ? TALL_SNAP_POINTS : undefined}
      stackBehavior="push"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      containerComponent={SheetContainer}
      handleComponent={SheetHandle}
      onChange={focusTitle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <View
          // A collapsed view would never receive VoiceOver's escape gesture.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: SPACING.xl + (footer ? 0 : insets.bottom) }]}
        >
          <View style={styles.header}>
            <AppText ref={titleRef} role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            {action ? (
              <LinkButton {...action} style={styles.action} />
            ) : (
              <IconButton icon="close" label="Close" variant="filled" onPress={onClose} />
            )}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
      {footer}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: GUTTER },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  // The padding centers the first line on the button beside it.
  title: { flex: 1, paddingVertical: SPACING.sm },
  action: { alignItems: 'flex-end' },
});
