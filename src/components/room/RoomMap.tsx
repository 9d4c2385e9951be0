import { type ReactElement, useState } from 'react'
import { type LayoutChangeEvent, View } from 'react-native'
import { makeStyles } from '../../global/theme/makeStyles'
import { CAPTION_HEIGHT, type Size, SMALLEST_CELL } from './geometry'
import type { FloorProps } from './RoomFloor'
import RoomWindow, { ROOM_PADDING } from './RoomWindow'

type Props = FloorProps & {
  /**
   * `fill` takes the remaining space. `grow` does so inside a ScrollView, where a room that is only
   * too tall scrolls instead of panning. `content` is for a screen that scrolls.
   */
  height?: 'fill' | 'grow' | 'content'
}

const EASY_ROW = 56
/** Leaves some of a small screen to scroll by, since a large room takes the drag for itself. */
const TALLEST_CONTENT = 420

/** The studio room from above. It never mirrors: her left in the room is left in Arabic too. */
export default function RoomMap({ height = 'fill', ...contents }: Props): ReactElement {
  const styles = useStyles()
  const [space, setSpace] = useState<Size>()
  const captioned = contents.bikes.some((bike) => bike.caption)
  const captionHeight = captioned ? CAPTION_HEIGHT : 0
  const rowHeight = EASY_ROW + captionHeight
  const ownHeight = Math.min(contents.room.rows * rowHeight + 2 * ROOM_PADDING, TALLEST_CONTENT)
  const fitsWidth = space !== undefined && contents.room.cols * SMALLEST_CELL <= space.width
  const minHeight = contents.room.rows * (SMALLEST_CELL + captionHeight) + 2 * ROOM_PADDING

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen under another may measure nothing. The room keeps its place for her return.
    if (layout.width > 0) setSpace({ width: layout.width, height: layout.height })
  }

  return (
    <View
      onLayout={measure}
      style={[
        styles.room,
        height === 'content' ? { height: ownHeight } : styles.fill,
        height === 'grow' && fitsWidth && { minHeight },
      ]}>
      {space && <RoomWindow {...contents} space={space} captioned={captioned} />}
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  room: { backgroundColor: colors.raised, borderRadius: 16, minHeight: 160, overflow: 'hidden' },
  fill: { flex: 1 },
}))
