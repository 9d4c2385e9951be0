const shipped = '^(index\\.js|(src|core|server|modules)/)'
const serverEntries = '^server/(main|admin)\\.ts$'
const routesAndJobs = '^server/.+(/routes|Routes|/jobs)\\.ts$'
const queries = '^server/.+(/queries|Queries|/fragments)\\.ts$'
const packages = (...names) => `(^|/)node_modules/(${names.join('|')})/`

const phoneOnly = packages(
  '@notifee',
  '@react-native-(async-storage|community|documents|firebase)',
  'react-native-(calendar-events|file-access|image-picker|keychain|passkey|restart)',
)

const forbid = (name, from, to) => ({ name, severity: 'error', from, to })
const atRunTime = { dependencyTypesNot: ['type-only'] }

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: atRunTime }),
    forbid('imports-resolve', { path: shipped }, { couldNotResolve: true, ...atRunTime }),
    forbid('no-tooling-is-shipped', { path: shipped }, { path: '^(dev|test|bench|scripts)/' }),
    forbid(
      'no-dev-package-is-shipped',
      { path: shipped, pathNot: '^server/build\\.js$' },
      { dependencyTypes: ['npm-dev'], ...atRunTime },
    ),

    forbid('core-stands-alone', { path: '^core/' }, { path: '^(src|server|modules)/' }),
    forbid(
      'app-never-imports-server',
      { path: '^(index\\.js|src/|modules/)' },
      { path: '^server/' },
    ),
    forbid('server-never-imports-app', { path: '^server/' }, { path: '^(src|modules)/' }),
    forbid('phones-have-no-node', { path: '^(src|core|modules)/' }, { dependencyTypes: ['core'] }),
    forbid('modules-take-only-types', { path: '^modules/' }, { path: '^src/', ...atRunTime }),

    forbid('only-entries-import-the-app', { path: '^src/' }, { path: '^src/App\\.tsx$' }),
    forbid(
      'only-the-app-imports-providers',
      { path: '^src/[^/]+/', pathNot: '^src/providers/' },
      { path: '^src/providers/' },
    ),
    forbid(
      'screens-take-only-types-from-navigation',
      { path: '^src/screens/' },
      { path: '^src/navigation/', ...atRunTime },
    ),
    forbid(
      'components-and-redux-sit-below-screens',
      { path: '^src/(components|redux)/' },
      { path: '^src/(navigation|screens)/' },
    ),
    forbid(
      'components-take-props',
      { path: '^src/components/' },
      { path: ['^src/redux/', packages('react-redux')], ...atRunTime },
    ),
    forbid('redux-draws-nothing', { path: '^src/redux/' }, { path: '^src/components/' }),
    forbid(
      'global-sits-lowest',
      { path: '^src/(global|assets)/' },
      { path: '^src/(navigation|screens|components|redux)/' },
    ),

    forbid(
      'native-packages-stay-in-adapters',
      { path: '^(src|core)/', pathNot: '^src/global/device/' },
      { path: [phoneOnly, '^modules/'] },
    ),
    forbid(
      'only-entries-import-phone-adapters',
      { path: '^(src|modules)/', pathNot: '^src/global/device/' },
      { path: '^src/global/device/' },
    ),
    forbid(
      'only-entries-import-server-adapters',
      { path: '^server/', pathNot: [serverEntries, '^server/adapters/'] },
      { path: '^server/adapters/' },
    ),

    forbid(
      'routes-and-jobs-call-use-cases',
      { path: routesAndJobs },
      { path: queries, ...atRunTime },
    ),
    forbid(
      'use-cases-sit-below-routes-and-jobs',
      { path: '^server/[^/]+/', pathNot: [routesAndJobs, '^server/(http|jobs)/'] },
      { path: routesAndJobs },
    ),
    forbid(
      'queries-sit-lowest',
      { path: queries },
      { path: '^server/', pathNot: [queries, '^server/(db/|refusal)'], ...atRunTime },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(server|dev).*/dist/' },
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['module', 'main', 'types'],
    },
  },
}
