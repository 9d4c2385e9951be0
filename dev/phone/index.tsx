import 'react-native-get-random-values'
import type { ReactNode } from 'react'
import { AppRegistry } from 'react-native'
import { name } from '../../app.json'
import App from '../../src/App'
import { createPhoneServices } from '../../src/global/device/phoneServices'
import type { Services } from '../../src/global/services'
import { createPhoneBilling } from './billing'

const phone = createPhoneServices(process.env.NABDA_SERVER_URL || 'http://localhost:3000')
const services: Services = {
  ...phone,
  billing: createPhoneBilling(phone.storage),
  crashReports: { record: console.error },
}

function Root(): ReactNode {
  return <App services={services} />
}

AppRegistry.registerComponent(name, () => Root)
