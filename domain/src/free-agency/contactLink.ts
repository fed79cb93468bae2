import { formatPhoneNumber } from '../fields/phoneNumber';
import type { ContactKind, ContactMethods } from './contactMethods';

/** A method that another app on the phone handles. */
export type ExternalContactKind = Exclude<ContactKind, 'note'>;

interface ContactLink {
  url: string;
  /** The number or address, for a device that cannot open `url`. */
  text: string;
}

/** Returns null when `kind` is not enabled in `methods`. */
export function buildContactLink(
  { kinds, phone, email }: ContactMethods,
  kind: ExternalContactKind,
): ContactLink | null {
  const value = kind === 'email' ? email : phone;
  if (!kinds.includes(kind) || !value) return null;
  if (kind === 'email') {
    // Encoded so that an address cannot add parameters such as "?bcc=".
    return { url: `mailto:${encodeURIComponent(value).replace('%40', '@')}`, text: value };
  }
  return { url: `${kind === 'call' ? 'tel' : 'sms'}:${value}`, text: formatPhoneNumber(value) };
}
