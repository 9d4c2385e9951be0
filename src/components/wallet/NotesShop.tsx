import Gift from 'lucide-react-native/icons/gift'
import Store from 'lucide-react-native/icons/store'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { makeStyles } from '../../global/theme/makeStyles'
import Button from '../common/Button'
import Note from '../common/Note'

type Props = { canPay: boolean; hasTrial: boolean; onFindClass: () => void }

export default function NotesShop({ canPay, hasTrial, onFindClass }: Props): ReactElement | null {
  const { t } = useTranslation()
  const styles = useStyles()
  if (canPay && !hasTrial) return null
  return (
    <View style={styles.notes}>
      {!canPay && (
        <Note icon={Store} title={t('wallet.shop.deskTitle')} text={t('wallet.shop.deskText')} />
      )}
      {hasTrial && (
        <Note
          tone="accent"
          icon={Gift}
          title={t('wallet.shop.trialTitle')}
          text={t('wallet.shop.trialText')}>
          <Button
            small
            variant="accent"
            label={t('bookings.findClass')}
            onPress={onFindClass}
            style={styles.action}
          />
        </Note>
      )}
    </View>
  )
}

const useStyles = makeStyles(({ margin }) => ({
  notes: { gap: 8, paddingHorizontal: margin, paddingTop: 16 },
  action: { alignSelf: 'flex-start', marginTop: 4 },
}))
