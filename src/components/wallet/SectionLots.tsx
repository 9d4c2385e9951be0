import type { Wallet } from '@nabda/core/contract/wallet'
import Gift from 'lucide-react-native/icons/gift'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { makeStyles } from '../../global/theme/makeStyles'
import Button from '../common/Button'
import Note from '../common/Note'
import SectionTitle from '../common/SectionTitle'
import RowLot from './RowLot'

type Props = { wallet: Wallet; now: number }

const ENDED_LOTS_AT_FIRST = 2

export default function SectionLots({ wallet, now }: Props): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const [showAll, setShowAll] = useState(false)
  const { lots, trialAvailable } = wallet
  const activeCount = lots.filter((lot) => lot.state === 'active').length
  const shown = showAll ? lots : lots.slice(0, activeCount + ENDED_LOTS_AT_FIRST)
  return (
    <>
      <SectionTitle inset title={t('wallet.credits')} />
      <View style={styles.inset}>
        {trialAvailable && <Note tone="accent" icon={Gift} text={t('wallet.trialWaiting')} />}
        {!trialAvailable && lots.length === 0 && <Note text={t('wallet.noCredits')} />}
      </View>
      {shown.map((lot) => (
        <RowLot key={lot.id} lot={lot} now={now} />
      ))}
      {shown.length < lots.length && (
        <Button
          small
          variant="plain"
          label={t('wallet.showEarlier')}
          onPress={() => setShowAll(true)}
        />
      )}
    </>
  )
}

const useStyles = makeStyles(({ margin }) => ({ inset: { paddingHorizontal: margin } }))
