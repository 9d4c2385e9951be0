import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useLayout } from '../../global/hooks/useLayout'
import { makeStyles } from '../../global/theme/makeStyles'
import Figures, { type Figure } from '../common/Figures'
import TabStrip from '../common/TabStrip'

const PANES = ['list', 'room'] as const

type Props = {
  figures: Figure[]
  /** Where height is short, the figures scroll away as the list's header. */
  list: (header: ReactNode) => ReactNode
  room: ReactNode
}

const SHORT_HEIGHT = 640

/** A class as a list and as the room: side by side on a tablet, and behind tabs on a phone. */
export default function PanesClass({ figures, list, room }: Props): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { wide, cramped, height } = useLayout()
  const [pane, setPane] = useState<(typeof PANES)[number]>('list')
  const pinned = !cramped && height >= SHORT_HEIGHT
  const cards = <Figures figures={figures} />
  const tabs = !wide && (
    <TabStrip
      tabs={PANES.map((value) => ({ value, label: t(`roster.panes.${value}`) }))}
      value={pane}
      onChange={setPane}
    />
  )
  return (
    <>
      {pinned && cards}
      {(pinned || pane === 'room') && tabs}
      <View style={styles.panes}>
        {(wide || pane === 'list') && (
          <View style={styles.list}>
            {list(
              !pinned && (
                <>
                  {cards}
                  {tabs}
                </>
              ),
            )}
          </View>
        )}
        {(wide || pane === 'room') && <View style={styles.room}>{room}</View>}
      </View>
    </>
  )
}

const useStyles = makeStyles(() => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { flexBasis: '50%', flexGrow: 1 },
  room: { flexBasis: '50%', flexGrow: 1, gap: 8, padding: 12 },
}))
