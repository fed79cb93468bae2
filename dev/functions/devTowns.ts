import { onRequest } from 'firebase-functions/https';

/** Serves the gazetteer as GeoJSON, for the town labels of the preview's map. */
export const devTowns = onRequest({ cors: true }, async (_request, response) => {
  const { TOWNS } = await import('@fresh-sheet/functions/places/towns');
  response.set('Cache-Control', 'max-age=3600').json({
    type: 'FeatureCollection',
    features: TOWNS.map(({ city, population, lat, lng }) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lng, lat] },
      properties: { name: city, population },
    })),
  });
});
