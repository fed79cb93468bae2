import { type ReactElement, useDeferredValue, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { GUTTER, SPACING } from '@/constants/spacing';
import { useTheme } from '@/lib/providers/ThemeProvider';

interface SearchPageProps {
  title: string;
  searchLabel: string;
  onClose: () => void;
  renderResults: (text: string) => ReactElement;
}

function SearchPage({ title, searchLabel, onClose, renderResults }: SearchPageProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');
  const deferredText = useDeferredValue(text.trim());

  return (
    <View style={[styles.page, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" variant="filled" onPress={onClose} />
        </View>
        <SearchField label={searchLabel} value={text} onChangeText={setText} autoFocus />
      </View>
      {renderResults(deferredText)}
    </View>
  );
}

interface SearchModalProps extends SearchPageProps {
  isOpen: boolean;
}

/** A full-screen search, which starts empty each time it opens. */
export function SearchModal({ isOpen, ...pageProps }: SearchModalProps): ReactElement {
  return (
    <Modal
      visible={isOpen}
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={pageProps.onClose}
    >
      <SearchPage {...pageProps} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
