import type { CreditAdjustment, RiderRecord } from '@nabda/core/contract/studio/riders'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import List from '../../components/common/List'
import Loaded from '../../components/common/Loaded'
import SectionTitle from '../../components/common/SectionTitle'
import Sheet from '../../components/common/Sheet'
import FormAdjustment from '../../components/riders/FormAdjustment'
import SummaryCredits from '../../components/riders/SummaryCredits'
import RowStatement from '../../components/wallet/RowStatement'
import { useAppNavigation } from '../../global/hooks/useAppNavigation'
import { useToast } from '../../global/hooks/useToast'
import {
  useAdjustCreditsMutation,
  useReadRiderStatementInfiniteQuery,
  useReadRiderWalletQuery,
} from '../../redux/riders/endpoints'
import { combineRefetch } from '../studio/queries'

type Props = { rider: RiderRecord }

export default function PaneCredits({ rider: { id: riderId } }: Props): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const toast = useToast()
  const params = { id: riderId }
  const query = useReadRiderWalletQuery({ params })
  const ledger = useReadRiderStatementInfiniteQuery({ params, query: {} })
  const [adjustCredits] = useAdjustCreditsMutation()
  const [adjusting, setAdjusting] = useState(false)
  const entries = ledger.data?.pages.flatMap((page) => page.entries) ?? []

  async function adjust(body: CreditAdjustment): Promise<void> {
    const { balance } = await adjustCredits({ params, body }).unwrap()
    setAdjusting(false)
    toast.show(t('riders.adjust.done', { balance }))
  }

  return (
    <Loaded query={query}>
      {(wallet) => (
        <>
          <List
            query={combineRefetch(ledger, query)}
            items={entries}
            keyOf={({ id }) => id}
            renderItem={(entry) => <RowStatement entry={entry} />}
            empty={null}
            header={
              <>
                <SummaryCredits
                  wallet={wallet}
                  onAdjust={() => setAdjusting(true)}
                  onOpenOrders={() => navigation.navigate('RiderOrders', { riderId })}
                />
                {entries.length > 0 && <SectionTitle inset title={t('riders.ledger')} />}
              </>
            }
          />
          <Sheet
            visible={adjusting}
            title={t('riders.adjust.title')}
            onClose={() => setAdjusting(false)}>
            <FormAdjustment wallet={wallet} onSave={adjust} />
          </Sheet>
        </>
      )}
    </Loaded>
  )
}
