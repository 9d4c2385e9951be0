import 'react-native-get-random-values'
import { storeBilling } from '@nabda/store-billing'
import { AppRegistry } from 'react-native'
import { name } from './app.json'
import App from './src/App'
import BoundaryScrub from './src/global/device/BoundaryScrub'
import { startCrashlytics } from './src/global/device/crashlytics'
import { createPhoneServices } from './src/global/device/phoneServices'

const services = {
  crashReports: startCrashlytics(),
  billing: storeBilling,
  ...createPhoneServices(process.env.NABDA_SERVER_URL),
}

function Root() {
  return (
    <BoundaryScrub>
      <App services={services} />
    </BoundaryScrub>
  )
}

AppRegistry.registerComponent(name, () => Root)
