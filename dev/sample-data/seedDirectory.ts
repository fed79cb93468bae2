import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { type EncodedPhoto, encodePhoto } from '@fresh-sheet/functions/photos/encodePhoto';
import { storePhoto } from '@fresh-sheet/functions/photos/photoStore';
import type { Firestore } from 'firebase-admin/firestore';
import { drawRinkPhoto, getPhotoScene, type PhotoScene } from './photos/drawRinkPhoto';
import { getCyclicItem, SAMPLE_RINK_IDS } from './sample';

const VARIANTS_PER_SCENE = 4;

function encodeSceneVariants(scene: PhotoScene): Promise<EncodedPhoto[]> {
  return Promise.all(
    Array.from({ length: VARIANTS_PER_SCENE }, async (_, variantIndex) => {
      const jpeg = await drawRinkPhoto(scene, variantIndex);
      return encodePhoto(jpeg.toString('base64'));
    }),
  );
}

/** The drawings show hockey nets, so a rink without nets keeps the app's own artwork. */
function getPhotoCount({ id, amenities }: Rink): number {
  if (id === SAMPLE_RINK_IDS.managed || id === SAMPLE_RINK_IDS.outdoor) return VARIANTS_PER_SCENE;
  return amenities.includes('nets') ? 1 : 0;
}

/** Writes `cityRinks` with drawn photos, and `townRinks` without. */
export async function seedDirectory(
  db: Firestore,
  cityRinks: Rink[],
  townRinks: Rink[],
): Promise<void> {
  const [indoor, outdoor, roller] = await Promise.all([
    encodeSceneVariants('indoor'),
    encodeSceneVariants('outdoor'),
    encodeSceneVariants('roller'),
  ]);
  const photosByScene = { indoor, outdoor, roller };
  const rinks = db.collection(COLLECTIONS.rinks);

  for (const [rinkIndex, rink] of cityRinks.entries()) {
    const photos = photosByScene[getPhotoScene(rink)];
    await db.runTransaction(async (transaction) => {
      const photoUrls = Array.from({ length: getPhotoCount(rink) }, (_, photoIndex) =>
        storePhoto(db, transaction, getCyclicItem(photos, rinkIndex + photoIndex)),
      );
      transaction.set(rinks.doc(rink.id), { ...rink, photoUrls });
    });
  }

  const batch = db.batch();
  for (const rink of townRinks) batch.set(rinks.doc(rink.id), rink);
  await batch.commit();
}
