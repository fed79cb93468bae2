import type { Rating, Report } from '@fresh-sheet/domain/reports/report';
import type { PhotoScene } from './photos/drawRinkPhoto';

type ReportText = Pick<Report, 'subStatus' | 'note'>;

export const CLOSED_REPORT_TEXT: ReportText = {
  subStatus: ['closed'],
  note: 'Locked up for repairs. The sign says it reopens tomorrow at noon.',
};

export const REPORT_TEXTS: Record<PhotoScene, Record<Rating, ReportText[]>> = {
  outdoor: {
    5: [
      { subStatus: ['fresh'], note: 'Just flooded. Lights are on and both nets are out.' },
      { subStatus: ['fresh'], note: 'Like glass, and only four of us on it.' },
      { subStatus: ['fresh'], note: 'Hard and fast after the cold night. Go now.' },
    ],
    4: [
      { subStatus: ['fresh'], note: 'A few cracks by the gate, smooth everywhere else.' },
      { subStatus: [], note: 'Shinny at one end, little kids at the other. Plenty of room.' },
      { subStatus: ['fresh'], note: null },
    ],
    3: [
      { subStatus: ['choppy', 'snow_covered'], note: 'Bring a shovel for the north end.' },
      { subStatus: ['choppy'], note: 'Chewed up after a school group, but skateable.' },
    ],
    2: [
      { subStatus: ['slushy', 'puddles'], note: 'Water along the south boards.' },
      { subStatus: ['soft'], note: 'The sun got to it. Blades sink in at centre.' },
    ],
    1: [{ subStatus: ['slushy', 'puddles'], note: 'More pond than rink. Save yourself the trip.' }],
  },
  indoor: {
    5: [
      {
        subStatus: ['fresh'],
        note: 'Resurfaced ten minutes ago, and the lines are newly painted.',
      },
      { subStatus: ['fresh'], note: 'Best ice of the season so far.' },
    ],
    4: [
      { subStatus: ['fresh'], note: 'Fast, with a little snow building up in the creases.' },
      { subStatus: [], note: 'Quiet session, about a dozen skaters.' },
      { subStatus: ['fresh'], note: null },
    ],
    3: [
      {
        subStatus: ['choppy'],
        note: 'No flood after figure skating, so watch for toe-pick holes.',
      },
      { subStatus: ['soft'], note: 'A bit slow. The puck kept bouncing.' },
    ],
    2: [{ subStatus: ['soft', 'puddles'], note: 'The flood never set by the Zamboni door.' }],
    1: [{ subStatus: ['slushy'], note: 'Compressor trouble. Staff say a repair crew is coming.' }],
  },
  roller: {
    5: [{ subStatus: ['fresh'], note: 'Swept, dry and grippy. Both nets are up.' }],
    4: [{ subStatus: [], note: 'Some dust in the corners, but it rolls well.' }],
    3: [{ subStatus: ['choppy'], note: 'Grit near the benches. Bring a broom and hard wheels.' }],
    2: [{ subStatus: ['puddles'], note: 'Still wet at the east end.' }],
    1: [{ subStatus: ['puddles'], note: 'Standing water from end to end.' }],
  },
};
