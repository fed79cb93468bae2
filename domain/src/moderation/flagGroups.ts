import type { TargetSnapshot } from './contentSnapshot';
import type { Flag } from './flag';

export interface FlagGroup {
  targetKey: string;
  /** The snapshot of the group's first flag. */
  content: TargetSnapshot;
  flags: Flag[];
}

/** Groups `flags` by target: most flagged first, and otherwise in the order of `flags`. */
export function groupFlags(flags: Flag[]): FlagGroup[] {
  const groupsByKey = new Map<string, FlagGroup>();
  for (const flag of flags) {
    const { targetKey, content } = flag;
    const group = groupsByKey.get(targetKey) ?? { targetKey, content, flags: [] };
    group.flags.push(flag);
    groupsByKey.set(targetKey, group);
  }
  return [...groupsByKey.values()].sort(
    (first, second) => second.flags.length - first.flags.length,
  );
}
