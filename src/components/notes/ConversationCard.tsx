import type { Conversation } from '@fresh-sheet/domain/free-agency/note';
import { formatRelativeTime } from '@fresh-sheet/domain/time/timeFormat';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { SPACING } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/core/useIsLargeText';
import { useNow } from '@/hooks/core/useNow';

interface ConversationCardProps {
  conversation: Conversation;
}

export const ConversationCard = memo(function ConversationCard({
  conversation,
}: ConversationCardProps): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const { otherUserId, otherUserName, lastSenderId, lastText, isRead, updatedAt } = conversation;

  function openConversation(): void {
    navigation.navigate('Conversation', { userId: otherUserId, userName: otherUserName });
  }

  return (
    <Card onPress={openConversation} style={styles.card}>
      <Avatar name={otherUserName} size="small" />
      <View style={styles.lines}>
        <View style={styles.heading}>
          <AppText variant="rowTitle" numberOfLines={isLargeText ? 2 : 1} style={styles.name}>
            {otherUserName}
          </AppText>
          {!isRead && <Tag label="New" variant="accent" />}
        </View>
        <AppText color={isRead ? 'foregroundMuted' : 'foreground'} numberOfLines={2}>
          {lastSenderId === otherUserId ? lastText : `You: ${lastText}`}
        </AppText>
        <AppText variant="caption" color="foregroundMuted">
          {formatRelativeTime(updatedAt, now)}
        </AppText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  lines: { flex: 1, gap: SPACING.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
