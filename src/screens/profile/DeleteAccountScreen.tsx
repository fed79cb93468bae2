import { type ReactElement, useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { SubmitBar } from '@/components/ui/SubmitBar';
import { useDeleteAccount } from '@/hooks/auth/useDeleteAccount';
import { useServices } from '@/lib/providers/ServicesProvider';

export function DeleteAccountScreen(): ReactElement {
  const { dialogs } = useServices();
  const deletion = useDeleteAccount();
  const [shouldDeleteContributions, setShouldDeleteContributions] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete your account?',
      message: shouldDeleteContributions
        ? 'Your account, reports, reviews and photos will be gone for good.'
        : 'Your account will be gone for good. Your reports and reviews will stay, without your name.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ shouldDeleteContributions });
  }

  return (
    <ScrollScreen
      footer={
        <SubmitBar
          label="Delete my account"
          variant="danger"
          mutation={deletion}
          onPress={confirmDeletion}
        />
      }
    >
      <Banner
        variant="danger"
        icon="warning-outline"
        title="This can't be undone"
        message="You'll be signed out everywhere. You can still browse rinks as a guest."
      />
      <Section title="Your reports and reviews">
        <RowGroup>
          <ChoiceRow
            role="checkbox"
            label="Also delete my reports, reviews and photos"
            description="Otherwise they stay to help other skaters, signed “Former member”."
            isChecked={shouldDeleteContributions}
            onPress={() => setShouldDeleteContributions(!shouldDeleteContributions)}
          />
        </RowGroup>
      </Section>
      <Section title="Always deleted">
        <RowGroup>
          <ListRow icon="person-outline" label="Your name, e-mail and home town" />
          <ListRow icon="ribbon-outline" label="Your favorites, points and badges" />
          <ListRow icon="people-outline" label="Your listing, openings and notes" />
          <ListRow icon="key-outline" label="Your access to rinks you manage" />
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}
