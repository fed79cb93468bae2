import { POSITION_LABELS } from '@fresh-sheet/domain/free-agency/position';
import { SKILL_LABELS } from '@fresh-sheet/domain/free-agency/skill';
import { canExchangeContacts, type Offer } from '@fresh-sheet/domain/openings/offer';
import { getOfferOutcome } from '@fresh-sheet/domain/openings/offerOutcome';
import { isUpcoming } from '@fresh-sheet/domain/openings/opening';
import { answerOfferContract } from '@fresh-sheet/domain/openings/openingContracts';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import { formatRelativeTime } from '@fresh-sheet/domain/time/timeFormat';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GameContactButtons } from '@/components/free-agency/GameContactButtons';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { LinkButton } from '@/components/ui/LinkButton';
import { MenuButton } from '@/components/ui/MenuButton';
import { SPACING } from '@/constants/spacing';
import { useCallableAction } from '@/hooks/core/useCallableAction';
import { useNow } from '@/hooks/core/useNow';
import { useBlockMenuAction } from '@/hooks/moderation/useBlockMenuAction';
import { PersonSummary } from './PersonSummary';

interface OfferCardProps {
  offer: Offer;
}

/** A player as the poster sees them. */
export function OfferCard({ offer }: OfferCardProps): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const { sendRequest, pendingRequest } = useCallableAction(answerOfferContract);
  const { openingId, playerId, playerName, game } = offer;
  const blockAction = useBlockMenuAction({ userId: playerId, authorName: playerName });
  const outcome = getOfferOutcome(offer, now);
  const details = joinDetails(
    POSITION_LABELS[offer.position],
    SKILL_LABELS[offer.skill],
    outcome === 'pending' && formatRelativeTime(offer.createdAt, now),
  );

  function openListing(): void {
    navigation.navigate('FreeAgent', { userId: playerId });
  }

  function confirmPlayer(): void {
    sendRequest({ openingId, playerId, status: 'confirmed' }, `${playerName} is confirmed`);
  }

  function declinePlayer(actionLabel: 'Decline' | 'Remove'): void {
    sendRequest({ openingId, playerId, status: 'declined' }, `We'll let ${playerName} know`, {
      title: `${actionLabel} ${playerName}?`,
      message: "They won't be able to offer again for this game.",
      confirmLabel: actionLabel,
      isDestructive: true,
    });
  }

  return (
    <Card>
      <PersonSummary
        name={playerName}
        details={details}
        onPress={offer.hasListing ? openListing : undefined}
        accessory={
          blockAction && (
            <MenuButton title={playerName} actions={[blockAction]} style={styles.menuButton} />
          )
        }
      />
      {outcome === 'pending' && !game.isHidden && (
        <ButtonRow>
          <Button
            size="medium"
            variant="secondary"
            label="Decline"
            aria-label={`Decline ${playerName}`}
            isLoading={pendingRequest?.status === 'declined'}
            onPress={() => declinePlayer('Decline')}
          />
          <Button
            size="medium"
            icon="checkmark"
            label="Confirm"
            aria-label={`Confirm ${playerName}`}
            isLoading={pendingRequest?.status === 'confirmed'}
            onPress={confirmPlayer}
          />
        </ButtonRow>
      )}
      {canExchangeContacts(offer, now) && (
        <GameContactButtons userId={playerId} userName={playerName} openingId={openingId} />
      )}
      {outcome === 'confirmed' && isUpcoming(game, now) && (
        <LinkButton
          label="Remove from game"
          aria-label={`Remove ${playerName} from game`}
          color="foregroundMuted"
          onPress={() => declinePlayer('Remove')}
          style={styles.removeButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  menuButton: { marginRight: -SPACING.md },
  removeButton: { alignSelf: 'center', marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
