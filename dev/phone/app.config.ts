import appJson from '../../app.json';

// Paths in an Expo config are relative to its own project.
const config = JSON.parse(JSON.stringify(appJson.expo).replaceAll('./assets/', '../../assets/'));

export default { ...config, extra: { mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN } };
