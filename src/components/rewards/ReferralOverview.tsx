import type { User } from '@fresh-sheet/domain/accounts/user';
import { REWARDS } from '@fresh-sheet/domain/rewards/points';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Section } from '@/components/ui/Section';
import { SectionFallback } from '@/components/ui/SectionFallback';

import { SPACING } from '@/constants/spacing';
import { useReferrals } from '@/hooks/rewards/useReferrals';
import { useShareInvitation } from '@/hooks/rewards/useShareInvitation';
import { InviteCard } from './InviteCard';
import { ReferralRow } from './ReferralRow';

interface ReferralOverviewProps {
  user: User;
}

/** The user's invitation, the friends who have used it, and the buttons that share it. */
export function ReferralOverview({ user }: ReferralOverviewProps): ReactElement {
  const { query, loadNextPage } = useReferrals();
  const { shareLink, shareImage } = useShareInvitation(user.referralCode);
  const inviteCardRef = useRef<View>(null);

  function renderEmptyList(): ReactElement {
    if (query.data) {
      return (
        <Banner
          variant="neutral"
          icon="people-outline"
          title="Nobody yet"
          message="Start with your team's group chat."
        />
      );
    }
    return <SectionFallback subject="your friends" query={query} />;
  }

  return (
    <>
      <CardList
        data={query.data}
        keyExtractor={(referral) => referral.id}
        renderItem={({ item }) => <ReferralRow referral={item} />}
        onEndReached={loadNextPage}
        onRefresh={query.refetch}
        ListEmptyComponent={renderEmptyList()}
        ListHeaderComponent={
          <View style={styles.header}>
            <OfflineBanner subject="friends" query={query} />
            <InviteCard ref={inviteCardRef} user={user} />
            <Section title="Friends who joined">
              <AppText variant="secondary" color="foregroundMuted">
                You earn {REWARDS.referral.points} points when a friend joins with your code and
                posts their first report or review.
              </AppText>
            </Section>
          </View>
        }
      />
      <ActionBar>
        <Button
          label="Share image"
          variant="secondary"
          onPress={() => shareImage(inviteCardRef.current)}
        />
        <Button label="Share link" onPress={shareLink} />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xl, marginBottom: SPACING.md },
});
