const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

/** Each takes the place of `createPlatform`, and is given the next one when it imports that itself. */
const standIns = [
  process.env.PHOTO_CLEANER_STORE === 'local' && require.resolve('../dev/withLocalStore.ts'),
  process.env.PHOTO_CLEANER_LIBRARY === 'fixture' && require.resolve('./test/support/fixturePlatform.tsx'),
].filter(Boolean);

config.resolver.resolveRequest = (context, name, platform) => {
  // A release bundle never holds a stand-in, whatever the settings say.
  const isReplaceable = context.dev && name.endsWith('/platform/createPlatform');
  const filePath = isReplaceable && standIns[standIns.indexOf(context.originModulePath) + 1];
  return filePath ? { type: 'sourceFile', filePath } : context.resolveRequest(context, name, platform);
};

module.exports = config;
