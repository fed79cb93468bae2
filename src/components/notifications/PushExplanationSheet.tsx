import type { NotificationContent } from '@fresh-sheet/domain/notifications/notificationContent';
import { useAtom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { LinkButton } from '@/components/ui/LinkButton';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/spacing';
import { usePushPermission } from '@/hooks/notifications/usePushPermission';
import {
  explainedPushReasonsAtom,
  isPushExplanationOpenAtom,
  type PushReason,
} from '@/lib/stores/notifications';
import { NotificationSummary } from './NotificationSummary';

interface Explanation {
  title: string;
  benefits: Omit<NotificationContent, 'path'>[];
}

const EXPLANATIONS: Record<PushReason, Explanation> = {
  favorite: {
    title: 'Know before you go',
    benefits: [
      { kind: 'schedule_change', title: 'Cancellations', body: 'Before you leave home' },
      { kind: 'ice_report', title: 'Ice reports', body: 'From skaters at the rink' },
      { kind: 'event_reminder', title: 'Upcoming sessions', body: 'Never sent at night' },
    ],
  },
  listing: {
    title: "Don't miss a game",
    benefits: [
      { kind: 'opening_match', title: 'Bench openings', body: 'Those that fit your listing' },
      { kind: 'direct_message', title: 'Notes', body: 'When a captain writes' },
    ],
  },
  opening: {
    title: 'Fill your bench fast',
    benefits: [
      { kind: 'opening_offer', title: 'Replies', body: 'When someone can play' },
      { kind: 'game_update', title: 'Changes', body: 'If a player drops out' },
    ],
  },
  offer: {
    title: "Know when you're in",
    benefits: [
      { kind: 'game_update', title: 'The answer', body: 'When the team confirms you' },
      { kind: 'direct_message', title: 'Notes', body: 'When the team writes' },
    ],
  },
  claim: {
    title: 'Keep up with your rink',
    benefits: [
      { kind: 'request_decision', title: 'The answer', body: 'When your claim is decided' },
      { kind: 'manager_review', title: 'New reviews', body: 'Once you manage the rink' },
    ],
  },
  new_rink: {
    title: "Know when it's on the map",
    benefits: [{ kind: 'request_decision', title: 'The answer', body: 'When a moderator decides' }],
  },
};

/** Says what push is for before the system asks, because iOS shows its prompt only once. */
export function PushExplanationSheet(): ReactElement | null {
  const [isOpen, setIsOpen] = useAtom(isPushExplanationOpenAtom);
  const reason = useAtomValue(explainedPushReasonsAtom).at(-1);
  const { requestPermission } = usePushPermission();

  if (!reason) return null;

  function acceptPush(): void {
    setIsOpen(false);
    requestPermission();
  }

  const { title, benefits } = EXPLANATIONS[reason];
  return (
    <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
      <HighlightCard style={styles.benefits}>
        {benefits.map((benefit) => (
          <NotificationSummary key={benefit.kind} content={benefit} />
        ))}
      </HighlightCard>
      <AppText variant="secondary" color="foregroundMuted" align="center">
        You can switch each one off in Settings.
      </AppText>
      <Button label="Turn on notifications" onPress={acceptPush} />
      <LinkButton label="Not now" onPress={() => setIsOpen(false)} style={styles.decline} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: SPACING.lg },
  decline: { alignSelf: 'center', marginVertical: -SPACING.sm },
});
