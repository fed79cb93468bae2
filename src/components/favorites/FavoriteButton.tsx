import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { IconButton } from '@/components/ui/IconButton';
import { useFavoriteToggle } from '@/hooks/favorites/useFavoriteToggle';

const PULSE_SCALE = 1.18;
const PULSE_TIMING = { duration: 120 };

interface FavoriteButtonProps {
  rink: Pick<Rink, 'id' | 'name'>;
  variant?: 'plain' | 'filled' | 'overlay';
}

export function FavoriteButton({ rink, variant }: FavoriteButtonProps): ReactElement {
  const { isFavorite, toggleFavorite } = useFavoriteToggle(rink);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): void {
    if (!isFavorite) {
      scale.set(withSequence(withTiming(PULSE_SCALE, PULSE_TIMING), withTiming(1, PULSE_TIMING)));
    }
    toggleFavorite();
  }

  return (
    <Animated.View style={pulseStyle}>
      <IconButton
        icon={isFavorite ? 'heart' : 'heart-outline'}
        color={isFavorite ? 'heart' : 'foreground'}
        label={isFavorite ? `Remove ${rink.name} from favorites` : `Add ${rink.name} to favorites`}
        variant={variant}
        onPress={handlePress}
      />
    </Animated.View>
  );
}
