const { existsSync } = require('node:fs')
const { join } = require('node:path')

const hasFirebase = existsSync(join(__dirname, 'ios/GoogleService-Info.plist'))

module.exports = {
  // Crashlytics' phase that uploads symbols fails the build without the studio's Firebase file.
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } } },
}
