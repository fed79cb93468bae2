import { z } from 'zod';
import { epochMsSchema } from '../fields/timestamps';

/** Raise it when `shardPayload.ts` changes other than by appending a column or an amenity. */
export const DIRECTORY_FORMAT_VERSION = 1;

export const DIRECTORY_MANIFEST_ID = 'manifest';

/** This shard holds every star average and no rink, so that new reviews change no other shard. */
export const RATINGS_SHARD_ID = 'ratings';

/** `directoryShards/manifest`: one read tells a phone which shards have changed. */
export const directoryManifestSchema = z.object({
  id: z.literal(DIRECTORY_MANIFEST_ID),
  /** The `hash` of every current shard, keyed by shard id. */
  shardHashes: z.record(z.string(), z.string()),
  updatedAt: epochMsSchema,
});
export type DirectoryManifest = z.infer<typeof directoryManifestSchema>;

/** `directoryShards/{id}`. */
export const directoryShardSchema = z.object({
  id: z.string(),
  formatVersion: z.literal(DIRECTORY_FORMAT_VERSION),
  /** A digest of `payload`. */
  hash: z.string(),
  /** The output of `encodeShardPayload` or `encodeRatingsPayload`. */
  payload: z.string(),
});
export type DirectoryShard = z.infer<typeof directoryShardSchema>;
