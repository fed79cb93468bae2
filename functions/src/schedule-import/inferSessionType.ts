import type { SessionType } from '@fresh-sheet/domain/schedules/sessionType';
import { foldText } from '@fresh-sheet/domain/text/foldText';

/** Patterns over folded text. The first match wins, so specific wording precedes general. */
const TYPE_PATTERNS: [SessionType, RegExp][] = [
  ['other', /^(no (public|open|family|stick|drop|pick|shinny|skat|lesson)|pas de |closed\b)/],
  ['stick_and_puck', /\bsticks? ?(and |n )?(pucks?|time|shoot|helmets?|skate|practice)\b/],
  ['stick_and_puck', /\b(pucks? (and |n )?sticks?|skate (and |n )?shoot|baton (et )?rondelle)\b/],
  ['lessons', /\b(learn (to|2)|lessons?|class(es)?|clinics?|camps?|cours|canskate|lts|ltp)\b/],
  ['lessons', /\b(power skat(e|ing)|(hockey|skate|skating) school|instruction(al)?)\b/],
  ['drop_in_hockey', /\b(shinny|pick ?up|(open|public|rat|noon|lunch|pond) hockey|hockey libre)\b/],
  ['drop_in_hockey', /\b(drop ?in\b.*\bhockey|hockey\b.*\bdrop ?in)\b/],
  ['open_skate', /\b(public|leisure|open|family|free|pleasure) (ice )?(skate|skating|session)\b/],
  ['open_skate', /\bpatin(age)? (libre|familial|public)\b/],
  ['other', /\b(figure|freestyle|speed|synchro\w*|artistique|vitesse|club|private)\b/],
  ['other', /\b(ringette|ringuette|curling|broomball)\b/],
  ['league', /\b(leagues?|ligue|games?|playoffs?|tournament|division|vs)\b/],
  ['open_skate', /\b(skate|skating|patinage)\b/],
  ['drop_in_hockey', /\bdrop ?in\b/],
];

/** Returns the type that a title names as rinks write it, such as "Shinny" or "Patinage libre". */
export function inferSessionType(title: string): SessionType {
  const foldedTitle = foldText(title);
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(foldedTitle))?.[0] ?? 'other';
}
