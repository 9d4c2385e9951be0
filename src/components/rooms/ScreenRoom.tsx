import type { ComponentProps, ReactElement } from 'react'
import { ScrollView, View } from 'react-native'
import { useLayout } from '../../global/hooks/useLayout'
import { makeStyles } from '../../global/theme/makeStyles'
import Screen from '../common/Screen'
import type { FloorProps } from '../room/RoomFloor'
import RoomMap from '../room/RoomMap'

type Props = Omit<ComponentProps<typeof Screen>, 'body' | 'wide'> & { floor: FloorProps }

/** A screen about a room: its map above the controls on a phone, and beside them on a tablet. */
export default function ScreenRoom({ floor, children, ...screen }: Props): ReactElement {
  const styles = useStyles()
  const { wide } = useLayout()
  if (!wide) {
    return (
      <Screen {...screen}>
        <View style={styles.map}>
          <RoomMap {...floor} height="content" />
        </View>
        {children}
      </Screen>
    )
  }
  return (
    <Screen {...screen} wide body="fixed">
      <View style={styles.panes}>
        <View style={styles.main}>
          <RoomMap {...floor} />
        </View>
        <View style={styles.side}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            contentContainerStyle={styles.controls}>
            {children}
          </ScrollView>
        </View>
      </View>
    </Screen>
  )
}

const useStyles = makeStyles(({ margin }) => ({
  map: { marginHorizontal: -12, marginTop: -12 },
  panes: { flex: 1, flexDirection: 'row' },
  main: { flex: 3, paddingStart: margin, paddingVertical: margin },
  side: { flex: 2 },
  controls: { gap: 16, padding: margin },
}))
