import { buildNewUser, type User } from '@fresh-sheet/domain/accounts/user';
import { CITY_CENTERS } from './cityCenters';
import type { Sample, SampleCity } from './sample';
import { TEST_LOGINS, type TestLoginName } from './testLogins';

// biome-ignore format: one name per line would fill a page.
const MEMBER_NAMES: Record<SampleCity, string[]> = {
  toronto: [
    'Noah Tremblay', 'Aisha Rahman', 'Marco DiNardo', 'Sophie Gagnon', 'Dev Patel', 'Hannah Kim',
    'Owen MacLeod', 'Camille Roy', 'Andre Baptiste', 'Mei Lin Wong', 'Tomas Novak', 'Erin Walsh',
    'Harjit Gill', 'Nadia Petrova', 'Ben Adeyemi', 'Chloé Lavoie', 'Sam Rosen', 'Inês Medeiros',
    'Kyle Whiteduck', 'Yasmin Farah', 'Theo Pappas', 'Grace Santos', 'Jo',
    'Alexandra Konstantinopoulos-Featherstonehaugh',
  ],
  minneapolis: [
    'Erik Lindqvist', 'Mai Vang', 'Tyler Novotny', 'Ingrid Halvorsen', 'Abdi Warsame', 'Katie Olson',
    'Marcus Reed', 'Elena Ruiz', 'Pete Koskinen', 'Britta Nyberg', 'Tou Xiong', 'Molly Brandt',
    'Gus Anderson', 'Leah Beaulieu', 'Cal Jorgensen', 'Hodan Ali', 'Nate Zielinski', 'Tess Murphy',
    'Ravi Menon', 'Annika Berg', 'Wes Thibodeau', 'Carly Schmidt', 'Diego Morales', 'June Park',
  ],
};

function buildUser(
  identity: Pick<User, 'id' | 'displayName' | 'referralCode'>,
  homeCity: SampleCity,
  createdAt: number,
): User {
  const { lat, lng, ...homeTown } = CITY_CENTERS[homeCity];
  return {
    ...buildNewUser({ ...identity, referredBy: null }, createdAt),
    homeTown,
    homeLat: lat,
    homeLng: lng,
  };
}

export function buildLoginUsers(createdAt: number): Sample['users'] {
  function buildLoginUser(loginName: TestLoginName, referralCode: string): User {
    const { uid, displayName } = TEST_LOGINS[loginName];
    return buildUser({ id: uid, displayName, referralCode }, 'toronto', createdAt);
  }
  return {
    skater: buildLoginUser('skater', 'MAYA42'),
    goalie: buildLoginUser('goalie', 'SAVE35'),
    captain: buildLoginUser('captain', 'CAPT77'),
    manager: buildLoginUser('manager', 'DANA58'),
    moderator: buildLoginUser('moderator', 'PRYA93'),
  };
}

export function buildMembers(city: SampleCity, createdAt: number): User[] {
  return MEMBER_NAMES[city].map((displayName, index) => {
    const referralCode = `${city.slice(0, 3).toUpperCase()}${200 + index}`;
    const id = `sample-${city}-member-${index}`;
    return buildUser({ id, displayName, referralCode }, city, createdAt);
  });
}
