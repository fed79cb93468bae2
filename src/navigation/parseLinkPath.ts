import { documentIdSchema } from '@fresh-sheet/domain/fields/documentId';
import { localDateSchema } from '@fresh-sheet/domain/time/localDate';
import { getStateFromPath } from '@react-navigation/native';
import { z } from 'zod';

/** No document has this id, so its screen says that the target is gone. */
const UNKNOWN_ID = 'unknown';

const linkedIdSchema = z
  .unknown()
  .transform((id) => documentIdSchema.safeParse(id).data ?? UNKNOWN_ID);

/** Other parameters are dropped, because screens trust them: `userName` would title a thread. */
const linkParamsSchema = z
  .object({
    rinkId: linkedIdSchema,
    openingId: linkedIdSchema,
    userId: linkedIdSchema,
    referralCode: z.coerce.string(),
    tab: z.coerce.string(),
    date: localDateSchema.optional().catch(undefined),
  })
  .partial();

/** Converts the path of a deep link, which anyone can write, to a state with valid parameters. */
export const parseLinkPath: typeof getStateFromPath = (path, config) => {
  const state = getStateFromPath(path, config);
  if (!state) return undefined;

  const routes = state.routes.map((route) =>
    route.params ? { ...route, params: linkParamsSchema.parse(route.params) } : route,
  );
  return { ...state, routes };
};
