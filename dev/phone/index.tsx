import 'react-native-get-random-values'
import { storeBilling } from '@nabda/store-billing'
import type { ReactNode } from 'react'
import { AppRegistry } from 'react-native'
import { name } from '../../app.json'
import App from '../../src/App'
import { createPhoneServices } from '../../src/global/device/phoneServices'
import type { Services } from '../../src/global/services'

const services: Services = {
  ...createPhoneServices(process.env.NABDA_SERVER_URL || 'http://localhost:3000'),
  billing: storeBilling,
  crashReports: { record: console.error },
}

function Root(): ReactNode {
  return <App services={services} />
}

AppRegistry.registerComponent(name, () => Root)
