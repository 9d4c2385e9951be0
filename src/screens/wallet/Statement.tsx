import ReceiptText from 'lucide-react-native/icons/receipt-text'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import List from '../../components/common/List'
import Screen from '../../components/common/Screen'
import StateEmpty from '../../components/common/StateEmpty'
import RowStatement from '../../components/wallet/RowStatement'
import { useFormat } from '../../global/hooks/useFormat'
import { useReadStatementInfiniteQuery } from '../../redux/wallet/endpoints'

export default function Statement(): ReactElement {
  const { t } = useTranslation()
  const query = useReadStatementInfiniteQuery({ query: {} })
  return (
    <Screen
      title={t('wallet.statement.title')}
      subtitle={useFormat().zoneNote() ?? undefined}
      query={query}
      body="fixed">
      <List
        query={query}
        items={query.data?.pages.flatMap((page) => page.entries)}
        keyOf={(entry) => entry.id}
        renderItem={(entry) => <RowStatement entry={entry} />}
        empty={
          <StateEmpty
            icon={ReceiptText}
            title={t('wallet.statement.empty')}
            message={t('wallet.statement.emptyHint')}
          />
        }
      />
    </Screen>
  )
}
