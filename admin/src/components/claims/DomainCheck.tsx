import { compareEmailDomain, type DomainMatch } from '@fresh-sheet/domain/moderation/emailDomain';
import type { ReactElement } from 'react';
import type { IconType } from 'react-icons';
import { IoAlertCircle, IoCheckmarkCircle, IoHelpCircle } from 'react-icons/io5';

const VERDICTS: Record<DomainMatch, { Icon: IconType; className: string; text: string }> = {
  match: { Icon: IoCheckmarkCircle, className: 'positive', text: 'E-mail matches the website' },
  parent_domain: {
    Icon: IoHelpCircle,
    className: 'muted',
    text: "The website is a subdomain of the e-mail's domain",
  },
  mismatch: {
    Icon: IoAlertCircle,
    className: 'negative',
    text: "E-mail doesn't match the website",
  },
  no_website: {
    Icon: IoHelpCircle,
    className: 'muted',
    text: 'No website to check the e-mail against',
  },
};

interface DomainCheckProps {
  email: string;
  website: string | null;
}

export function DomainCheck({ email, website }: DomainCheckProps): ReactElement {
  const { Icon, className, text } = VERDICTS[compareEmailDomain(email, website)];

  return (
    <p className={`verdict ${className}`}>
      <Icon aria-hidden />
      {text}
    </p>
  );
}
