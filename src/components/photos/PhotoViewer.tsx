import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { FlatList, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { CompactText } from '@/components/ui/CompactText';
import { IconButton } from '@/components/ui/IconButton';
import { type MenuAction, MenuButton } from '@/components/ui/MenuButton';
import { SheetProvider } from '@/components/ui/SheetProvider';
import { OVERLAY_COLORS } from '@/constants/colors';
import { SIZES, SPACING } from '@/constants/spacing';
import { useCloseOnBlur } from '@/hooks/core/useCloseOnBlur';
import { ColorSchemeProvider } from '@/lib/providers/ThemeProvider';
import { PhotoPage } from './PhotoPage';

interface PhotoViewerProps {
  /** What the photos show, such as the rink's name. */
  title: string;
  photoUrls: string[];
  initialIndex?: number;
  getMenuActions?: (photoUrl: string) => MenuAction[];
  onClose: () => void;
}

/** Shows photos full screen for as long as it is mounted. */
export function PhotoViewer({
  title,
  photoUrls,
  initialIndex = 0,
  getMenuActions,
  onClose,
}: PhotoViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  // A photo can be removed while the viewer is open.
  const photoIndex = Math.min(pageIndex, photoUrls.length - 1);
  const photoUrl = photoUrls[photoIndex];
  const menuActions = photoUrl && getMenuActions ? getMenuActions(photoUrl) : [];

  useCloseOnBlur(true, onClose);

  // The native modal would cover any screen or toast that the action opens.
  function closeBeforeAction(action: MenuAction): MenuAction {
    return {
      ...action,
      onPress(): void {
        onClose();
        action.onPress();
      },
    };
  }

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ColorSchemeProvider value="dark">
        <GestureHandlerRootView
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={styles.backdrop}
        >
          <SheetProvider>
            <StatusBar style="light" />
            <FlatList
              horizontal
              pagingEnabled
              scrollEnabled={!isZoomed}
              showsHorizontalScrollIndicator={false}
              data={photoUrls}
              initialScrollIndex={initialIndex}
              getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
              renderItem={({ item }) => (
                <PhotoPage
                  photoUrl={item}
                  description={title}
                  isZoomed={isZoomed}
                  onZoomChange={setIsZoomed}
                />
              )}
              onScroll={({ nativeEvent }) =>
                setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
              }
            />
            <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
              <IconButton icon="close" label="Close photo" onPress={onClose} />
              <View style={styles.title}>
                <CompactText>
                  <AppText role="heading" variant="rowTitle" align="center" numberOfLines={1}>
                    {title}
                  </AppText>
                  {photoUrls.length > 1 && (
                    <AppText variant="secondary" color="foregroundMuted" align="center">
                      {photoIndex + 1} of {photoUrls.length}
                    </AppText>
                  )}
                </CompactText>
              </View>
              <View style={styles.menu}>
                <MenuButton title="Photo" actions={menuActions.map(closeBeforeAction)} />
              </View>
            </View>
          </SheetProvider>
        </GestureHandlerRootView>
      </ColorSchemeProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: OVERLAY_COLORS.backdrop },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    backgroundColor: OVERLAY_COLORS.control,
  },
  title: { flex: 1 },
  menu: { width: SIZES.touchTarget },
});
