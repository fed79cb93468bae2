import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { RinkArtTint } from '@/components/ui/RinkArt';

export function getRinkArtTint({
  surface,
  setting,
}: Pick<Rink, 'surface' | 'setting'>): RinkArtTint {
  return surface === 'roller' ? 'roller' : (setting ?? 'indoor');
}
