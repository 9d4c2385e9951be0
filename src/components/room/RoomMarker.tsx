import type { Marker } from '@nabda/core/rules/room'
import DoorOpen from 'lucide-react-native/icons/door-open'
import Fan from 'lucide-react-native/icons/fan'
import MicVocal from 'lucide-react-native/icons/mic-vocal'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { makeStyles } from '../../global/theme/makeStyles'
import Icon from '../common/Icon'
import Text from '../common/Text'
import { type Frame, getFrameStyle } from './geometry'

type Props = {
  marker: Marker
  frame: Frame
  podiumName?: string
  selected: boolean
  onPress?: (marker: Marker) => void
}

const icons = { podium: MicVocal, fan: Fan, door: DoorOpen }

/** A narrower podium omits its icon so that the label is not truncated. */
const MIN_ICON_AND_LABEL_WIDTH = 112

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
        <View aria-hidden style={styles.podium}>
          {(width === 1 || frame.width >= MIN_ICON_AND_LABEL_WIDTH) && (
            <Icon icon={icons.podium} size={16} />
          )}
          {width > 1 && (
            <Text fixed variant="overline" numberOfLines={1} style={styles.name}>
              {podiumName ?? name}
            </Text>
          )}
        </View>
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
  podium: {
    alignItems: 'center',
    borderBottomEndRadius: 26,
    borderBottomStartRadius: 26,
    borderColor: colors.outline,
    borderTopEndRadius: 6,
    borderTopStartRadius: 6,
    borderWidth: 1,
    flex: 1,
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    maxHeight: 52,
    paddingHorizontal: 8,
    width: '100%',
  },
  name: { flexShrink: 1 },
  door: { lineHeight: 18 },
}))
