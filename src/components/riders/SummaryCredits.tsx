import type { Wallet } from '@nabda/core/contract/wallet'
import Receipt from 'lucide-react-native/icons/receipt-text'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { useNow } from '../../global/hooks/useNow'
import { makeStyles } from '../../global/theme/makeStyles'
import Button from '../common/Button'
import Divider from '../common/Divider'
import Inline from '../common/Inline'
import Row from '../common/Row'
import Tag from '../common/Tag'
import Text from '../common/Text'
import RowLot from '../wallet/RowLot'

type Props = { wallet: Wallet; onAdjust: () => void; onOpenOrders: () => void }

/** Enough finished lots to answer "where did my credits go?". The ledger has the rest. */
const FINISHED_LOTS_SHOWN = 2

export default function SummaryCredits({ wallet, onAdjust, onOpenOrders }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const styles = useStyles()
  const now = useNow()
  const { balance, membershipEndsAt, trialAvailable, lots } = wallet
  const visibleLotCount =
    lots.filter(({ state }) => state === 'active').length + FINISHED_LOTS_SHOWN
  return (
    <>
      <View style={styles.summary}>
        <Inline spread>
          <Text variant="headline">{t('common.credits', { count: balance })}</Text>
          {membershipEndsAt ? (
            <Tag label={t('riders.memberUntil', { date: format.date(membershipEndsAt) })} />
          ) : null}
          {trialAvailable && <Tag label={t('riders.trialUnused')} />}
        </Inline>
        <Button small variant="outlined" label={t('riders.adjust.title')} onPress={onAdjust} />
      </View>
      {lots.slice(0, visibleLotCount).map((lot) => (
        <RowLot key={lot.id} lot={lot} now={now} />
      ))}
      <Divider />
      <Row icon={Receipt} title={t('riders.orders')} onPress={onOpenOrders} />
      <Divider />
    </>
  )
}

const useStyles = makeStyles(({ margin }) => ({ summary: { gap: 16, padding: margin } }))
