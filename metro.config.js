const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes the address into the code, so code cached for another address must not be reused.
  cacheVersion: `server:${process.env.NABDA_SERVER_URL}`,
})
