import type { Marker } from '@nabda/core/rules/room'
import DoorOpen from 'lucide-react-native/icons/door-open'
import Fan from 'lucide-react-native/icons/fan'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { makeStyles } from '../../global/theme/makeStyles'
import Icon from '../common/Icon'
import Text from '../common/Text'
import { type Frame, getFrameStyle } from './geometry'
import RoomPodium from './RoomPodium'

type Props = {
  marker: Marker
  frame: Frame
  podiumName?: string
  selected: boolean
  onPress?: (marker: Marker) => void
}

const icons = { fan: Fan, door: DoorOpen }

export default function RoomMarker({
  marker,
  frame,
  podiumName,
  selected,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const styles = useStyles()
  const { kind, x, y, width } = marker
  const name = t(`classes.room.markers.${kind}`)
  const content = (
    <>
      {kind === 'podium' ? (
        <RoomPodium name={width > 1 ? (podiumName ?? name) : null} width={frame.width} />
      ) : (
        <Icon icon={icons[kind]} size={22} color="quiet" />
      )}
      {kind === 'door' && (
        <Text fixed aria-hidden variant="caption" color="quiet" align="center" style={styles.door}>
          {name}
        </Text>
      )}
    </>
  )
  const style = [styles.cell, getFrameStyle(frame)]
  // A disabled Pressable would be announced as "dimmed".
  if (!onPress) {
    const label = kind === 'podium' && podiumName ? format.list([name, podiumName]) : name
    return (
      <View accessible role="img" aria-label={label} style={style}>
        {content}
      </View>
    )
  }
  return (
    <Pressable
      role="button"
      aria-label={t('classes.room.atCell', { name, row: y + 1, column: x + 1 })}
      onPress={() => onPress(marker)}
      style={({ pressed }) => [style, (selected || pressed) && styles.selected]}>
      {content}
    </Pressable>
  )
}

const useStyles = makeStyles(({ colors, radius }) => ({
  cell: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: radius.card,
    borderWidth: 2,
    justifyContent: 'center',
  },
  selected: { borderColor: colors.ink },
  door: { lineHeight: 18 },
}))
