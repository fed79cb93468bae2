import type { Stars } from '@fresh-sheet/domain/reviews/review';
import { SAMPLE_RINK_IDS } from './sample';
import type { TestLoginName } from './testLogins';

export interface ReviewRow {
  stars: Stars;
  body: string;
  /** Without it, the author is a member of the rink's city. */
  author?: TestLoginName | 'formerMember';
  managerReply?: string;
}

/** Each list is newest first. */
export const REVIEW_ROWS_BY_RINK_ID: Record<string, ReviewRow[]> = {
  [SAMPLE_RINK_IDS.managed]: [
    {
      stars: 5,
      body: 'Hard, fast ice even at the last session of the night. They flood between every group and it shows.',
    },
    {
      stars: 3,
      body: 'Great ice, but the rental skates were dull and the line for them took twenty minutes.',
      managerReply:
        'Sorry about the wait. We now sharpen every rental pair weekly and open a second counter on weekends.',
    },
    {
      stars: 5,
      body: 'My favourite stick and puck in the city. Never too crowded, and the regulars make room for beginners.',
      author: 'skater',
      managerReply: 'Thanks, Maya! See you on the ice.',
    },
    {
      stars: 4,
      body: 'Goalies skate free at drop-in, and the creases are well kept.',
      author: 'goalie',
    },
    { stars: 4, body: 'Big, clean dressing rooms with hot showers. Parking fills up by seven.' },
    {
      stars: 5,
      body: 'Our five-year-old learned to skate here. Patient staff.',
      author: 'formerMember',
    },
    { stars: 2, body: 'Open skate was cancelled for a tournament and we found out at the door.' },
    { stars: 5, body: 'The pro shop did my skates in ten minutes while I got dressed.' },
    { stars: 5, body: 'Heated stands and decent coffee. Parents, this is the one.' },
  ],
  [SAMPLE_RINK_IDS.outdoor]: [
    { stars: 5, body: 'Skating under the lights with the cedars all round is hard to beat.' },
    {
      stars: 4,
      body: 'Friendly shinny most evenings. Bring a light and a dark jersey.',
      author: 'captain',
    },
    {
      stars: 5,
      body: 'Volunteers flood it every night, and the hut is warm enough to lace up in.',
    },
    { stars: 4, body: 'Gets soft on sunny afternoons, so go early.' },
  ],
  [SAMPLE_RINK_IDS.roller]: [
    {
      stars: 4,
      body: 'Smooth court with real boards. It dries an hour after rain.',
      author: 'skater',
    },
    { stars: 3, body: 'Good pickup games on Sundays, but no shade and no water fountain.' },
  ],
  [SAMPLE_RINK_IDS.unclaimed]: [
    {
      stars: 3,
      body: 'An old barn with character. Dress warmly: the stands are freezing.',
      author: 'skater',
    },
  ],
};

/** These fit any rink. Each other city rink gets a few of them. */
export const GENERAL_REVIEW_ROWS: ReviewRow[] = [
  { stars: 5, body: 'Well looked after and never packed. Our go-to on weekends.' },
  { stars: 4, body: 'Friendly crowd with a good mix of levels. Easy to reach by transit.' },
  { stars: 4, body: 'Does everything right, though the benches fill up fast.' },
  { stars: 5, body: 'Went on a weekday morning and had half the rink to myself.' },
  { stars: 3, body: 'Fine for a quick skate. Parking is the hard part.' },
  { stars: 5, body: 'A real neighbourhood rink. Somebody always has a spare puck.' },
  { stars: 2, body: 'Too crowded on Saturday to do more than shuffle round.' },
];
