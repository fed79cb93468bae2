import type { Claim } from '@fresh-sheet/domain/claims/claim';
import type { RinkRequest } from '@fresh-sheet/domain/rinks/rinkRequest';
import { formatRelativeTime } from '@fresh-sheet/domain/time/timeFormat';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tag, type TagProps, TagRow } from '@/components/ui/Tag';
import { RADII, SPACING } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/core/useIsLargeText';
import { useNow } from '@/hooks/core/useNow';
import { useTheme } from '@/lib/providers/ThemeProvider';

export type ModeratedRequest = Claim | RinkRequest;

const STATUS_TAGS: Record<ModeratedRequest['status'], TagProps> = {
  code_sent: { label: 'Enter your code', variant: 'accent', icon: 'mail-unread-outline' },
  verified: { label: 'In review', variant: 'notice', icon: 'hourglass-outline' },
  pending: { label: 'Pending approval', variant: 'notice', icon: 'hourglass-outline' },
  approved: { label: 'Approved', icon: 'checkmark-circle', iconColor: 'positive' },
  rejected: { label: 'Not approved', variant: 'danger', icon: 'close-circle' },
};

export function isClaim(request: ModeratedRequest): request is Claim {
  return 'businessEmail' in request;
}

/** A claim or an added rink, with the moderator's decision. */
export function RequestCard({ request }: { request: ModeratedRequest }): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const now = useNow();
  const { rinkId, rinkName, status, rejectionReason, createdAt } = request;
  const routeName = isClaim(request) ? 'Claim' : 'RinkDetail';
  // A rejected rink is deleted, so there is nothing to open.
  const canOpen = isClaim(request) || status !== 'rejected';

  function openRequest(): void {
    navigation.navigate(routeName, { rinkId });
  }

  return (
    <Card onPress={canOpen ? openRequest : undefined} style={styles.card}>
      {!isLargeText && (
        <View style={[styles.iconTile, { backgroundColor: colors.control }]}>
          <Icon
            name={isClaim(request) ? 'shield-checkmark-outline' : 'location-outline'}
            color="link"
          />
        </View>
      )}
      <View style={styles.details}>
        <View>
          <AppText variant="rowTitle">{rinkName}</AppText>
          <AppText variant="secondary" color="foregroundMuted">
            {isClaim(request) ? 'Claimed' : 'Added'} {formatRelativeTime(createdAt, now)}
          </AppText>
        </View>
        <TagRow>
          <Tag {...STATUS_TAGS[status]} />
        </TagRow>
        {rejectionReason ? <AppText variant="secondary">{rejectionReason}</AppText> : null}
      </View>
      {canOpen && <Icon name="chevron-forward" size="sm" color="foregroundMuted" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  iconTile: { alignSelf: 'flex-start', padding: SPACING.md, borderRadius: RADII.control },
  details: { flex: 1, gap: SPACING.sm },
});
