import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { LinkButton } from '@/components/ui/LinkButton';
import { SPACING } from '@/constants/spacing';

const COLLAPSED_LINE_COUNT = 6;
/** A longer text fills more than `COLLAPSED_LINE_COUNT` lines on the widest phone. */
const MAX_UNCOLLAPSED_LENGTH = 360;

interface ReviewBodyProps {
  text: string;
  isSelectable?: boolean;
}

/** The text of a review or reply. A long one shows its first lines until the user asks for the rest. */
export function ReviewBody({ text, isSelectable = false }: ReviewBodyProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && text.length > MAX_UNCOLLAPSED_LENGTH;
  return (
    <View>
      <AppText
        selectable={isSelectable && !isCollapsed}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </AppText>
      {isCollapsed && (
        <LinkButton label="Read more" onPress={() => setIsExpanded(true)} style={styles.link} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
