import { type ReactElement, useEffect, useSyncExternalStore } from 'react'
import { View } from 'react-native'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'
import App from '../../../src/App'
import type { Services } from '../../../src/global/services'
import { useSetting } from '../setting'
import { deviceLanguage, deviceSize, direction, largeText, systemBars } from '../settings'
import BannerNotice from './BannerNotice'
import SafeArea from './SafeArea'
import SheetPayment from './SheetPayment'
import SheetShare from './SheetShare'
import SystemBars from './SystemBars'

type Props = { services: Services; framed?: boolean }

const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 }
const insetsBySize = {
  small: { ...NO_INSETS, top: 24 },
  phone: { ...NO_INSETS, top: 44, bottom: 24 },
  tablet: { ...NO_INSETS, top: 28, bottom: 20 },
}

// As in phone.css.
const roomForFrame = matchMedia('(min-width: 760px)')

function watchRoom(onChange: () => void): () => void {
  roomForFrame.addEventListener('change', onChange)
  return () => roomForFrame.removeEventListener('change', onChange)
}

/** The app rereads the device language on an AppState change, as after a visit to Settings. */
function emitAppStateChange(): void {
  document.dispatchEvent(new Event('visibilitychange'))
}

/** The app, with what a phone's system draws around and over it. */
export default function Phone({ services, framed = false }: Props): ReactElement {
  const size = useSetting(deviceSize)
  const dir = useSetting(direction)
  const large = useSetting(largeText)
  const hasRoom = useSyncExternalStore(watchRoom, () => roomForFrame.matches)
  const hasBars = useSetting(systemBars) || (framed && hasRoom)
  const insets = hasBars ? insetsBySize[size] : NO_INSETS
  useEffect(() => deviceLanguage.watch(emitAppStateChange), [])
  // react-native-web takes its direction from these, where a phone has I18nManager.
  const locale = { dir, lang: dir === 'rtl' ? 'ar' : 'en' }
  return (
    <main className={`device ${size}`}>
      <div className={large ? 'app large-text' : 'app'}>
        <View {...locale} style={{ flex: 1 }}>
          <SafeAreaInsetsContext value={insets}>
            <App services={services} SafeArea={SafeArea} />
          </SafeAreaInsetsContext>
        </View>
      </div>
      {hasBars && <SystemBars insets={insets} />}
      <BannerNotice top={insets.top} />
      <SheetShare />
      <SheetPayment services={services} />
    </main>
  )
}
