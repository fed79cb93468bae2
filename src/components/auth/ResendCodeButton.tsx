import { SECOND_MS } from '@fresh-sheet/domain/time/durations';
import { type ReactElement, useEffect, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { LinkButton } from '@/components/ui/LinkButton';
import { useServices } from '@/lib/providers/ServicesProvider';

const RESEND_DELAY_MS = 30 * SECOND_MS;

interface ResendCodeButtonProps {
  sentAt: number;
  isSending: boolean;
  onPress: () => void;
}

/** Counts down while the last e-mail may still be on its way, then offers a new one. */
export function ResendCodeButton({
  sentAt,
  isSending,
  onPress,
}: ResendCodeButtonProps): ReactElement {
  const { clock } = useServices();
  const [now, setNow] = useState(sentAt);
  const elapsedMs = Math.max(0, now - sentAt);
  const remainingSeconds = Math.ceil((RESEND_DELAY_MS - elapsedMs) / SECOND_MS);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    // Reads the clock instead of counting ticks, which stop while the user is in their mail app.
    const timer = setInterval(() => setNow(clock.now()), SECOND_MS);
    return (): void => clearInterval(timer);
  }, [clock, isWaiting]);

  if (!isSending && !isWaiting) return <LinkButton label="Send a new code" onPress={onPress} />;

  return (
    <AppText variant="control" color="foregroundMuted">
      {isSending
        ? 'Sending a new code…'
        : `Send a new code in 0:${String(remainingSeconds).padStart(2, '0')}`}
    </AppText>
  );
}
