import type { Game } from '@fresh-sheet/domain/openings/opening';
import { getRinkTimeLabel } from '@fresh-sheet/domain/schedules/rinkTime';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { MediaRow } from '@/components/ui/MediaRow';
import { Tag, TagRow } from '@/components/ui/Tag';
import { GameTimeTile } from './GameTimeTile';

interface GameCardProps extends PropsWithChildren {
  openingId: string;
  game: Game;
  title: string;
  distanceText?: string | null;
}

/** A card that opens its opening. `children` are the tags at its foot. */
export function GameCard({
  openingId,
  game,
  title,
  distanceText,
  children,
}: GameCardProps): ReactElement {
  const navigation = useNavigation();
  const isOtherTimeZone = getRinkTimeLabel(game.timeZone, game.startsAt) !== null;

  return (
    <Card onPress={() => navigation.navigate('Opening', { openingId })}>
      <MediaRow media={<GameTimeTile game={game} />}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="control" numberOfLines={2}>
          {game.teamName}
        </AppText>
        <AppText variant="secondary" color="foregroundMuted">
          {joinDetails(game.rinkName, distanceText)}
        </AppText>
      </MediaRow>
      <TagRow>
        {isOtherTimeZone && <Tag icon="globe-outline" iconColor="link" label="Rink time" />}
        {children}
      </TagRow>
    </Card>
  );
}
