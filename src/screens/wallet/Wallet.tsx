import ReceiptText from 'lucide-react-native/icons/receipt-text'
import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Button from '../../components/common/Button'
import ButtonGroup from '../../components/common/ButtonGroup'
import Divider from '../../components/common/Divider'
import Loaded from '../../components/common/Loaded'
import Row from '../../components/common/Row'
import Screen from '../../components/common/Screen'
import SectionTitle from '../../components/common/SectionTitle'
import RowOrder from '../../components/wallet/RowOrder'
import SectionLots from '../../components/wallet/SectionLots'
import SheetOrder from '../../components/wallet/SheetOrder'
import { useWalletFigures } from '../../components/wallet/useWalletFigures'
import { useOpenTab } from '../../global/hooks/useAppNavigation'
import { useNow } from '../../global/hooks/useNow'
import type { ScreenProps } from '../../global/routes'
import { useReadWalletQuery } from '../../redux/wallet/endpoints'

const RECENT_ORDERS = 3

export default function Wallet({ navigation }: ScreenProps<'Wallet'>): ReactElement {
  const { t } = useTranslation()
  const openTab = useOpenTab()
  const now = useNow()
  const query = useReadWalletQuery()
  const figures = useWalletFigures(query.data, now)
  const [openId, setOpenId] = useState<string | null>(null)
  const orders = query.data?.orders ?? []
  const recent = orders.filter(({ status }, index) => index < RECENT_ORDERS || status === 'pending')
  // A purchase ends the trial, so booking is the primary action until the trial is used.
  const hasTrial = query.data?.trialAvailable
  return (
    <Screen
      title={t('wallet.title')}
      query={query}
      figures={figures}
      body="flush"
      footer={
        <ButtonGroup>
          <Button
            variant={hasTrial ? 'outlined' : 'solid'}
            label={t('wallet.buyRides')}
            onPress={() => navigation.navigate('Shop')}
          />
          {hasTrial && (
            <Button label={t('bookings.findClass')} onPress={() => openTab('Classes')} />
          )}
        </ButtonGroup>
      }>
      <Loaded query={query}>
        {(wallet) => (
          <>
            <SectionLots wallet={wallet} now={now} />
            {recent.length > 0 && <SectionTitle inset title={t('wallet.purchases')} />}
            {recent.map((order) => (
              <RowOrder key={order.id} order={order} onPress={() => setOpenId(order.id)} />
            ))}
            <View style={styles.more}>
              <Divider />
              {recent.length < orders.length && (
                <Row
                  icon={ShoppingBag}
                  title={t('wallet.allPurchases')}
                  onPress={() => navigation.navigate('OrderHistory')}
                />
              )}
              <Row
                icon={ReceiptText}
                title={t('wallet.statement.title')}
                detail={t('wallet.statement.about')}
                onPress={() => navigation.navigate('Statement')}
              />
            </View>
          </>
        )}
      </Loaded>
      <SheetOrder order={orders.find(({ id }) => id === openId)} onClose={() => setOpenId(null)} />
    </Screen>
  )
}

const styles = StyleSheet.create({ more: { marginTop: 16 } })
