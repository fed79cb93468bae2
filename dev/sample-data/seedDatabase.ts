import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import type { ServerContext } from '@fresh-sheet/functions/core/serverContext';
import { rebuildReadModels } from '@fresh-sheet/functions/rebuildReadModels';
import { AREA_SEEDERS } from './areaSeeders';
import { SAMPLE_RINK_IDS, type Sample } from './sample';
import { buildCityRinks, buildTownRinks } from './sampleRinks';
import { buildLoginUsers, buildMembers } from './sampleUsers';
import { seedDirectory } from './seedDirectory';
import { seedManagerRoles, seedUsers } from './seedUsers';

const SAMPLE_AGE_MS = 400 * DAY_MS;

function buildSample(createdAt: number): Sample {
  const toronto = buildCityRinks('toronto', createdAt);
  const minneapolis = buildCityRinks('minneapolis', createdAt);

  function getRink(rinkId: string): Rink {
    const rink = [...toronto, ...minneapolis].find(({ id }) => id === rinkId);
    if (!rink) throw new Error(`rinkId "${rinkId}" matches no row of CITY_RINK_ROWS`);
    return rink;
  }
  const namedRinks = Object.entries(SAMPLE_RINK_IDS).map(([key, id]) => [key, getRink(id)]);

  return {
    users: buildLoginUsers(createdAt),
    members: {
      toronto: buildMembers('toronto', createdAt),
      minneapolis: buildMembers('minneapolis', createdAt),
    },
    rinks: Object.fromEntries(namedRinks),
    cityRinks: { toronto: toronto.filter(({ id }) => id !== SAMPLE_RINK_IDS.sparse), minneapolis },
    townRinks: buildTownRinks(createdAt),
  };
}

/**
 * Fills an empty database: with the test logins alone, or with all samples if `shouldAddSamples`.
 * A database that has the samples gets the time-bound ones refreshed, and keeps everything else.
 */
export async function seedDatabase(
  context: ServerContext,
  { shouldAddSamples }: { shouldAddSamples: boolean },
): Promise<void> {
  const { db } = context;
  const now = context.clock.now();
  const createdAt = now - SAMPLE_AGE_MS;
  const sample = buildSample(createdAt);

  const { empty: isEmpty } = await db.collection(COLLECTIONS.users).limit(1).get();
  if (isEmpty && shouldAddSamples) {
    const cityRinks = [...Object.values(sample.cityRinks).flat(), sample.rinks.sparse];
    await seedDirectory(db, cityRinks, sample.townRinks);
    await seedManagerRoles(db, createdAt);
  }
  await seedUsers(context, Object.values(sample.users));

  const sampleRink = await db.collection(COLLECTIONS.rinks).doc(SAMPLE_RINK_IDS.managed).get();
  if (!sampleRink.exists) return;
  await seedUsers(context, Object.values(sample.members).flat());
  for (const seedArea of AREA_SEEDERS) await seedArea(context, sample, now);
  await rebuildReadModels(db, now);
}
