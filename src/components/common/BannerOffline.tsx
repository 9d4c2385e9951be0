import { studioDateOf } from '@nabda/core/rules/time'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { type ReactElement, useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { ClockOffsetContext, useNow } from '../../global/hooks/useNow'
import { useOnline } from '../../global/hooks/useOnline'
import { makeStyles } from '../../global/theme/makeStyles'
import Icon from './Icon'
import Text from './Text'

type Props = {
  /** By the phone's clock. */
  updatedAt?: number
}

export default function BannerOffline({ updatedAt }: Props): ReactElement | null {
  const { t } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  const now = useNow()
  const offset = useContext(ClockOffsetContext)
  if (useOnline()) return null

  function describe(at: number): string {
    const today = studioDateOf(at) === studioDateOf(now)
    return t('common.offlineSince', {
      time: format.zoned(today ? format.time(at) : format.dayTime(at)),
    })
  }

  return (
    <View style={styles.banner}>
      <Icon icon={WifiOff} size={16} color="warning" />
      <Text variant="label" color="warning" style={styles.text}>
        {updatedAt ? describe(updatedAt + offset) : t('common.offline')}
      </Text>
    </View>
  )
}

const useStyles = makeStyles(({ colors, margin }) => ({
  banner: {
    alignItems: 'center',
    backgroundColor: colors.warningTint,
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    paddingHorizontal: margin,
    paddingVertical: 8,
  },
  text: { flexShrink: 1 },
}))
