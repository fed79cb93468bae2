import { EMAIL_CODE_LENGTH } from '@fresh-sheet/domain/accounts/emailCode';
import { getErrorMessage, getRefusal } from '@fresh-sheet/domain/refusals/refusal';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { LinkButton } from '@/components/ui/LinkButton';
import { SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/core/useAnnouncement';
import { useToast } from '@/hooks/core/useToast';
import { useServices } from '@/lib/providers/ServicesProvider';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { CodeField } from './CodeField';
import { ResendCodeButton } from './ResendCodeButton';

const PROGRESS_MESSAGE = 'Checking your code…';

export interface CodeEntryProps {
  /** Called at the sixth digit. Its rejection is shown below the field. */
  onVerify: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
  onChangeEmail: () => void;
}

/** Takes an e-mailed code. Mount it once the first code has been sent. */
export function CodeEntry({ onVerify, onResend, onChangeEmail }: CodeEntryProps): ReactElement {
  const { clock } = useServices();
  const { colors } = useTheme();
  const { showToast } = useToast();
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(() => clock.now());
  const verification = useMutation({ mutationFn: (fullCode: string) => onVerify(fullCode) });
  const resend = useMutation({
    mutationFn: () => onResend(),
    onMutate: verification.reset,
    onSuccess: () => {
      setCode('');
      setSentAt(clock.now());
      showToast('New code sent');
    },
  });
  const error = verification.error ?? resend.error;
  const isCodeRefused = getRefusal(verification.error) !== null;
  useAnnouncement(verification.isPending ? PROGRESS_MESSAGE : null);

  function handleCodeChange(nextCode: string): void {
    if (verification.isPending) return;
    setCode(nextCode);
    resend.reset();
    verification.reset();
    if (nextCode.length === EMAIL_CODE_LENGTH) verification.mutate(nextCode);
  }

  return (
    <View style={styles.entry}>
      <CodeField code={code} onChange={handleCodeChange} isInvalid={isCodeRefused} />
      <FieldError message={error && getErrorMessage(error)} />
      {verification.isPending && (
        <View accessible role="status" style={styles.progress}>
          <ActivityIndicator aria-hidden color={colors.link} />
          <AppText variant="secondary" color="foregroundMuted">
            {PROGRESS_MESSAGE}
          </AppText>
        </View>
      )}
      {verification.isError && !isCodeRefused && (
        <Button label="Retry" size="medium" onPress={() => verification.mutate(code)} />
      )}
      <View style={styles.links}>
        <ResendCodeButton sentAt={sentAt} isSending={resend.isPending} onPress={resend.mutate} />
        <LinkButton label="Change e-mail" onPress={onChangeEmail} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: SPACING.md },
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
