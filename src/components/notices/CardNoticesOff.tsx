import BellOff from 'lucide-react-native/icons/bell-off'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { makeStyles } from '../../global/theme/makeStyles'
import Button from '../common/Button'
import Inline from '../common/Inline'
import Note from '../common/Note'

type Props = {
  onTurnOn: () => unknown
  onDismiss?: () => unknown
  hasMissed?: boolean
  /** The notices that she missed. */
  children?: ReactNode
}

export default function CardNoticesOff(props: Props): ReactElement {
  const { onTurnOn, onDismiss, hasMissed, children } = props
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View role="region" aria-label={t('notices.off.title')} style={styles.card}>
      <Note
        icon={BellOff}
        title={t('notices.off.title')}
        text={t(hasMissed ? 'notices.off.missed' : 'notices.off.message')}
      />
      {children}
      <Inline style={styles.actions}>
        {onDismiss && (
          <Button small variant="plain" label={t('notices.off.dismiss')} onPress={onDismiss} />
        )}
        <Button small label={t('notices.off.turnOn')} onPress={onTurnOn} />
      </Inline>
    </View>
  )
}

const useStyles = makeStyles(({ colors, margin, radius }) => ({
  card: {
    backgroundColor: colors.raised,
    borderRadius: radius.tag,
    marginHorizontal: margin,
    marginTop: 16,
  },
  actions: { justifyContent: 'flex-end', paddingBottom: 12, paddingHorizontal: 12 },
}))
