import { formatCount } from '@fresh-sheet/domain/text/countFormat';
import type { ReactElement } from 'react';
import { RinkCard } from '@/components/directory/RinkCard';
import { Sheet } from '@/components/ui/Sheet';
import type { Conditions } from '@/hooks/directory/useConditions';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useDistanceText } from '@/hooks/location/useDistanceText';
import { useOpenRink } from '@/hooks/rinks/useOpenRink';

interface ClusterSheetProps {
  rinkIds: string[];
  conditions: Conditions;
  isOpen: boolean;
  onClose: () => void;
}

/** Lists rinks that share one point, which no zoom can separate. */
export function ClusterSheet({
  rinkIds,
  conditions,
  isOpen,
  onClose,
}: ClusterSheetProps): ReactElement {
  const directory = useDirectory().data;
  const getDistanceText = useDistanceText();
  const openRink = useOpenRink();
  const rinks = rinkIds.flatMap((rinkId) => directory?.rinksById.get(rinkId) ?? []);

  function selectRink(rinkId: string): void {
    onClose();
    openRink(rinkId);
  }

  return (
    <Sheet title={`${formatCount(rinks.length, 'rink')} here`} isOpen={isOpen} onClose={onClose}>
      {rinks.map((rink) => (
        <RinkCard
          key={rink.id}
          rink={rink}
          condition={conditions.getCondition(rink)}
          distanceText={getDistanceText(rink)}
          onPress={selectRink}
        />
      ))}
    </Sheet>
  );
}
