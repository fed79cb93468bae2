import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { buildConversations, buildNote } from '@fresh-sheet/domain/free-agency/note';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import type { ServerContext } from '@fresh-sheet/functions/core/serverContext';
import { getCyclicItem, type Sample } from './sample';

const REPLY_DELAY_MS = 9 * MINUTE_MS;

interface SampleThread {
  firstSender: User;
  ageMs: number;
  /** The two users take turns. */
  texts: string[];
}

function listThreads({ users, members }: Sample): SampleThread[] {
  return [
    {
      firstSender: users.captain,
      ageMs: 50 * MINUTE_MS,
      texts: [
        'Hi Maya! We lost a winger for the rest of the season. Any interest in Thursday nights?',
        'Definitely. What time do you play, and what level?',
        'Usually 9:15 at Harbourview. Friendly C division, no contact.',
        'That works for me. Light or dark jersey?',
        'Bring both. Your first game is on us.',
      ],
    },
    {
      firstSender: getCyclicItem(members.toronto, 3),
      ageMs: 7 * HOUR_MS,
      texts: [
        'We run a women’s shinny on Sunday mornings. Want to come out?',
        'I’d love to. See you there!',
      ],
    },
    {
      firstSender: users.goalie,
      ageMs: 4 * DAY_MS,
      texts: ['Did you leave a blue water bottle in room 3?', 'That’s mine, thank you!'],
    },
  ];
}

/** Writes threads between the skater test login and three other users. */
export async function seedNotes({ db }: ServerContext, sample: Sample, now: number): Promise<void> {
  const { skater } = sample.users;
  // A batch applies its writes in order, so each conversation ends with its last note.
  const batch = db.batch();

  for (const [threadIndex, { firstSender, ageMs, texts }] of listThreads(sample).entries()) {
    for (const [noteIndex, text] of texts.entries()) {
      const [sender, recipient] =
        noteIndex % 2 === 0 ? [firstSender, skater] : [skater, firstSender];
      const id = `sample-note-${threadIndex}-${noteIndex}`;
      const createdAt = now - ageMs + noteIndex * REPLY_DELAY_MS;
      const note = buildNote({ id, senderId: sender.id, text, createdAt }, recipient.id);
      batch.set(db.collection(COLLECTIONS.directMessages).doc(id), note);
      for (const conversation of buildConversations(note, sender, recipient)) {
        batch.set(db.collection(COLLECTIONS.conversations).doc(conversation.id), conversation);
      }
    }
  }
  await batch.commit();
}
