import type { Wallet } from '@nabda/core/contract/wallet'
import { isBefore } from '@nabda/core/rules/time'
import Clock from 'lucide-react-native/icons/clock'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Button from '../common/Button'
import Choices from '../common/Choices'
import Inline from '../common/Inline'
import Note from '../common/Note'
import Text from '../common/Text'

type Props = {
  startsAt: string
  /** When free cancelling ends, in words. Null once it has. */
  deadline: string | null
  wallet: Wallet | undefined
  onlyWhileRefundable: boolean
  onChoose: (onlyWhileRefundable: boolean) => void
  onBuy: () => void
}

/** What she agrees to risk by waiting, and whether she could pay if her turn came. */
export default function TermsWaitlist(props: Props): ReactElement {
  const { startsAt, deadline: when, wallet, onlyWhileRefundable, onChoose, onBuy } = props
  const { t } = useTranslation()
  const cannotPay = wallet?.balance === 0 && isBefore(wallet.membershipEndsAt ?? 0, startsAt)
  return (
    <>
      {when === null && (
        <Note tone="warning" icon={Clock} text={t('bookings.waitlist.alreadyLate')} />
      )}
      {cannotPay && (
        <Note tone="warning" icon={TriangleAlert} text={t('bookings.waitlist.noCredit')}>
          {wallet.trialAvailable && (
            <Text variant="small" color="warning">
              {t('bookings.waitlist.noTrial')}
            </Text>
          )}
          <Inline style={styles.buy}>
            <Button small variant="outlined" label={t('wallet.buyRides')} onPress={onBuy} />
          </Inline>
        </Note>
      )}
      {when !== null && (
        <Choices
          label={t('bookings.waitlist.howLong')}
          value={onlyWhileRefundable}
          onChange={onChoose}
          options={[
            {
              value: true,
              label: t('bookings.waitlist.whileFree'),
              detail: t('bookings.waitlist.whileFreeDetail', { when }),
            },
            {
              value: false,
              label: t('bookings.waitlist.untilStart'),
              detail: t('bookings.waitlist.untilStartDetail'),
            },
          ]}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ buy: { marginTop: 4 } })
