import type { SessionRink } from '@fresh-sheet/domain/schedules/sessionRink';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RinkContactButtons } from '@/components/rinks/RinkContactButtons';
import { RinkContactRows } from '@/components/rinks/RinkContactRows';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SPACING } from '@/constants/spacing';

const TITLE = 'No schedule published';

interface NoScheduleProps {
  rink: SessionRink;
}

function getAdvice({ phone, website }: SessionRink): string {
  if (phone && website) return 'Call or check the website for times.';
  if (phone) return 'Call the rink for session times.';
  if (website) return "Check the rink's website for session times.";
  return 'Session times will show here once the rink adds them.';
}

/** Fills a screen. */
export function NoScheduleState({ rink }: NoScheduleProps): ReactElement {
  return (
    <View style={styles.state}>
      <View>
        <EmptyState icon="calendar-outline" title={TITLE} message={getAdvice(rink)} />
      </View>
      <RinkContactRows rink={rink} />
    </View>
  );
}

/** Fills one section of a screen. */
export function NoScheduleCard({ rink }: NoScheduleProps): ReactElement {
  return (
    <Card>
      <View style={styles.banner}>
        <Banner variant="neutral" icon="calendar-outline" title={TITLE} message={getAdvice(rink)} />
      </View>
      <RinkContactButtons rink={rink} />
    </Card>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACING.xxxl },
  // Cancels the banner's own padding, which the card already provides.
  banner: { margin: -SPACING.lg },
});
