import BatteryFull from 'lucide-react-native/icons/battery-full'
import Plane from 'lucide-react-native/icons/plane'
import Wifi from 'lucide-react-native/icons/wifi'
import type { ReactElement } from 'react'
import type { EdgeInsets } from 'react-native-safe-area-context'
import { useSetting } from '../setting'
import { direction, offline } from '../settings'

type Props = { insets: EdgeInsets }

export default function SystemBars({ insets }: Props): ReactElement {
  const Signal = useSetting(offline) ? Plane : Wifi
  return (
    <div aria-hidden dir={useSetting(direction)}>
      <div className="status-bar" style={{ height: insets.top }}>
        <span>9:41</span>
        <Signal color="white" size={16} />
        <BatteryFull color="white" size={20} />
      </div>
      {insets.bottom > 0 && <div className="home-bar" />}
    </div>
  )
}
