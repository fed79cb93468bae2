import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest, CallableResponse } from '@fresh-sheet/domain/callableContract';
import type { getHiddenPhotoContract } from '@fresh-sheet/domain/moderation/moderatorContracts';
import type { ServerContext } from '../core/serverContext';
import { readThumbnail } from '../photos/photoStore';

/** Lets a moderator see a photo that is no longer served, before they restore it. */
export async function getHiddenPhoto(
  { db }: ServerContext,
  _moderator: User,
  { photoUrl }: CallableRequest<typeof getHiddenPhotoContract>,
): Promise<CallableResponse<typeof getHiddenPhotoContract>> {
  const jpeg = await readThumbnail(db, photoUrl);
  return { jpegBase64: jpeg?.toString('base64') ?? null };
}
