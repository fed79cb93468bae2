import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADII, SIZES, SPACING } from '@/constants/spacing';
import { useBackButton } from '@/hooks/core/useBackButton';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { LinkButton } from './LinkButton';
import type { LabelledAction } from './labelledAction';

const TALL_SNAP_POINTS = ['82%'];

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

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Dismiss"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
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
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);

  useBackButton(isOpen, onClose);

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

  function handleDismiss(): void {
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      topInset={insets.top + SPACING.sm}
      enableContentPanningGesture={canDragContent}
      enableDynamicSizing={!footer}
      snapPoints={footer ? TALL_SNAP_POINTS : undefined}
      stackBehavior="push"
      backdropComponent={SheetBackdrop}
      backgroundStyle={[
        styles.background,
        { backgroundColor: colors.background, borderColor: colors.divider },
      ]}
      handleIndicatorStyle={[styles.handle, { backgroundColor: colors.switchTrackOff }]}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: SPACING.xl + (footer ? 0 : insets.bottom) }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            {action ? (
              <LinkButton {...action} />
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
  background: { borderRadius: RADII.sheet, borderTopWidth: SIZES.border },
  handle: { width: SIZES.chip },
  content: { gap: SPACING.lg, paddingHorizontal: GUTTER },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
