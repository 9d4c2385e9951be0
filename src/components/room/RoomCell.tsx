import type { Cell } from '@nabda/core/rules/room'
import Plus from 'lucide-react-native/icons/plus'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { makeStyles } from '../../global/theme/makeStyles'
import Icon from '../common/Icon'
import { type Frame, getFrameStyle } from './geometry'

type Props = Cell & Frame & { selected: boolean; onPress: (cell: Cell) => void }

/** A place on the grid with nothing in it yet. */
export default memo(function RoomCell({ x, y, selected, onPress, ...frame }: Props): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Pressable
      role="button"
      aria-label={t('classes.room.atCell', {
        name: t('classes.room.emptyCell'),
        row: y + 1,
        column: x + 1,
      })}
      onPress={() => onPress({ x, y })}
      style={[styles.cell, getFrameStyle(frame)]}>
      {({ pressed }) => (
        <View style={[styles.tile, (selected || pressed) && styles.selected]}>
          <Icon icon={Plus} size={14} color="outline" />
        </View>
      )}
    </Pressable>
  )
})

const useStyles = makeStyles(({ colors, radius }) => ({
  cell: { padding: 3 },
  tile: {
    alignItems: 'center',
    borderColor: colors.hairline,
    borderRadius: radius.card,
    borderWidth: 1,
    flex: 1,
    justifyContent: 'center',
  },
  selected: { borderColor: colors.ink, borderWidth: 2 },
}))
