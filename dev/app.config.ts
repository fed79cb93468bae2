import appJson from '../app.json';

const { name, slug, version, scheme, userInterfaceStyle } = appJson.expo;

export default {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ['web'],
  web: { favicon: '../assets/icon.png' },
};
