import type { Cell } from '@nabda/core/rules/room'
import type { LucideIcon } from 'lucide-react-native'
import { memo, type ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { useTheme } from '../../global/hooks/useTheme'
import { makeStyles } from '../../global/theme/makeStyles'
import { fontsByLanguage } from '../../global/theme/typography'
import Icon from '../common/Icon'
import Text from '../common/Text'
import { CAPTION_HEIGHT, type Frame, getFrameStyle } from './geometry'
import { type BikeLook, bikeLooks, discStyle } from './looks'

export type DrawnBike = Cell & {
  id: string
  /** Its number, or a rider's initials. */
  text: string
  /** For screen readers. */
  label: string
  look: BikeLook
  /** In place of the text. */
  icon?: LucideIcon
  badge?: LucideIcon
  caption?: string
  selected?: boolean
  disabled?: boolean
}

// All flat, so that `memo` can tell when a bike has not changed.
type Props = DrawnBike & Frame & { captioned: boolean; onPress?: (id: string) => void }

const RING = 4

export default memo(function RoomBike(props: Props): ReactElement {
  const { id, text, label, look, icon, badge, caption, selected, disabled, onPress } = props
  const { width, height, captioned } = props
  const { colors } = useTheme()
  const styles = useStyles()
  const diameter = Math.round(Math.min(width, height - (captioned ? CAPTION_HEIGHT : 0)) * 0.82)
  const color = bikeLooks[look].text
  const fonts = fontsByLanguage[/[\u0620-\u064a]/.test(text) ? 'ar' : 'en']
  const lettering = {
    fontFamily: look === 'muted' ? fonts.regular : fonts.title,
    fontSize: Math.round(diameter * (/^\d\d?$/.test(text) ? 0.35 : 0.3)),
    lineHeight: Math.round(diameter * 0.5),
  }
  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      disabled={onPress && disabled}
      onPress={() => onPress?.(id)}
      style={({ pressed }) => [
        styles.cell,
        getFrameStyle(props),
        pressed && onPress && styles.pressed,
      ]}>
      <View aria-hidden>
        {selected ? <View style={[styles.ring, { borderRadius: diameter }]} /> : null}
        <View style={discStyle(look, diameter, colors)}>
          {icon ? (
            <Icon icon={icon} size={Math.round(diameter * 0.38)} color={color} />
          ) : (
            <Text fixed color={color} align="center" style={lettering}>
              {text}
            </Text>
          )}
        </View>
        {badge && (
          <View style={styles.badge}>
            <Icon icon={badge} size={11} />
          </View>
        )}
      </View>
      {captioned && (
        <Text
          fixed
          aria-hidden
          variant="micro"
          align="center"
          numberOfLines={1}
          style={styles.caption}>
          {caption}
        </Text>
      )}
    </Pressable>
  )
})

const useStyles = makeStyles(({ colors }) => ({
  cell: { alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  ring: {
    borderColor: colors.ink,
    borderWidth: 2,
    bottom: -RING,
    end: -RING,
    position: 'absolute',
    start: -RING,
    top: -RING,
  },
  badge: {
    alignItems: 'center',
    backgroundColor: colors.fill,
    borderColor: colors.raised,
    borderRadius: 10,
    borderWidth: 2,
    end: -6,
    height: 20,
    justifyContent: 'center',
    position: 'absolute',
    top: -6,
    width: 20,
  },
  caption: {
    height: CAPTION_HEIGHT,
    lineHeight: CAPTION_HEIGHT,
    marginTop: 2,
    textTransform: 'none',
  },
}))
