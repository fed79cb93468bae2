import type { Claim } from '@fresh-sheet/domain/claims/claim';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { StepHeader } from '@/components/ui/StepHeader';
import { ClaimProgress } from './ClaimProgress';

function StatusHeader({ status }: Pick<Claim, 'status'>): ReactElement {
  if (status === 'approved') {
    return (
      <StepHeader icon="shield-checkmark" title="You manage this rink">
        Its listing, schedule, reviews and analytics are in your dashboard.
      </StepHeader>
    );
  }
  if (status === 'rejected') {
    return (
      <StepHeader icon="shield-outline" title="Claim not approved">
        You can send a new claim with more detail or another e-mail address.
      </StepHeader>
    );
  }
  return (
    <StepHeader icon="hourglass-outline" title="Your claim is in review">
      A moderator checks every claim. We'll notify you as soon as they decide.
    </StepHeader>
  );
}

interface ClaimStatusStepProps {
  claim: Claim;
  onClaimAgain: () => void;
}

function StatusButton({ claim, onClaimAgain }: ClaimStatusStepProps): ReactElement {
  const navigation = useNavigation();

  if (claim.status === 'approved') {
    return (
      <Button
        label="Open dashboard"
        onPress={() => navigation.navigate('ManagerDashboard', { rinkId: claim.rinkId })}
      />
    );
  }
  if (claim.status === 'rejected') return <Button label="Claim again" onPress={onClaimAgain} />;
  return <Button label="Done" onPress={navigation.goBack} />;
}

export function ClaimStatusStep({ claim, onClaimAgain }: ClaimStatusStepProps): ReactElement {
  return (
    <ScrollScreen
      footer={
        <ActionBar>
          <StatusButton claim={claim} onClaimAgain={onClaimAgain} />
        </ActionBar>
      }
    >
      <StatusHeader status={claim.status} />
      {claim.rejectionReason ? (
        <Banner
          icon="chatbox-ellipses-outline"
          title="From the moderator"
          message={claim.rejectionReason}
        />
      ) : null}
      <ClaimProgress claim={claim} />
      <Section title="Your role">
        <Card>
          <AppText>{claim.roleStatement}</AppText>
        </Card>
      </Section>
    </ScrollScreen>
  );
}
