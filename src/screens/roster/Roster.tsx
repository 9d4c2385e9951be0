import Ellipsis from 'lucide-react-native/icons/ellipsis'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import ButtonIcon from '../../components/common/ButtonIcon'
import Loaded from '../../components/common/Loaded'
import Screen from '../../components/common/Screen'
import { useClassLine } from '../../components/roster/useClassLine'
import { useNow } from '../../global/hooks/useNow'
import type { ScreenProps } from '../../global/routes'
import BoardRoster from './BoardRoster'
import SheetsClass from './SheetsClass'
import { useLiveRoster } from './useLiveRoster'

// There are only five minutes between the first no-show and the last walk-in.
const TICK_MS = 5000

export default function Roster({ navigation, route }: ScreenProps<'Roster'>): ReactElement {
  const { classId } = route.params
  const { t } = useTranslation()
  const now = useNow(TICK_MS)
  const { query, roster, mark } = useLiveRoster(classId)
  const [menuOpen, setMenuOpen] = useState(false)
  const isCancelled = roster?.class.status === 'cancelled'
  return (
    <Screen
      wide
      body="fixed"
      title={t('roster.title')}
      subtitle={useClassLine(roster?.class, now)}
      query={query}
      actions={
        roster &&
        !isCancelled && (
          <>
            <ButtonIcon
              icon={UserPlus}
              label={t('roster.walkIn.start')}
              onPress={() => navigation.navigate('WalkInRider', { classId })}
            />
            <ButtonIcon
              icon={Ellipsis}
              label={t('roster.menu')}
              onPress={() => setMenuOpen(true)}
            />
          </>
        )
      }>
      <Loaded query={query}>
        {() => roster && <BoardRoster query={query} roster={roster} mark={mark} now={now} />}
      </Loaded>
      {roster && (
        <SheetsClass roster={roster} visible={menuOpen} onClose={() => setMenuOpen(false)} />
      )}
    </Screen>
  )
}
