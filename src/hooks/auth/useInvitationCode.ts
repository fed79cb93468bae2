import { parseReferralCode } from '@fresh-sheet/domain/rewards/referral';
import { useAtom } from 'jotai';
import { useEffect } from 'react';
import { invitationCodeAtom } from '@/lib/stores/auth';

/** Returns the referral code in `linkParameter`, or else that of an invitation opened earlier. */
export function useInvitationCode(linkParameter: string | undefined): string | null {
  const [storedCode, setStoredCode] = useAtom(invitationCodeAtom);
  const linkedCode = parseReferralCode(linkParameter);

  useEffect(() => {
    if (linkedCode) setStoredCode(linkedCode);
  }, [linkedCode, setStoredCode]);

  return linkedCode ?? storedCode;
}
