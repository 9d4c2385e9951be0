import type { Wallet } from '@nabda/core/contract/wallet'
import { balanceOf, isExpired } from '@nabda/core/rules/credits'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import type { Figure } from '../common/Figures'

/** Worked out from her lots, since a wallet kept on the phone can outlive one. */
export function useWalletFigures(wallet: Wallet | undefined, now: number): Figure[] | undefined {
  const { t } = useTranslation()
  const format = useFormat()
  if (!wallet) return undefined

  const { lots, membershipEndsAt } = wallet
  const count = balanceOf(lots, now)
  const figures: Figure[] = [{ value: String(count), label: t('wallet.creditsLabel', { count }) }]
  if (membershipEndsAt && !isExpired({ expiresAt: membershipEndsAt }, now)) {
    const label = t('wallet.until', { date: format.date(membershipEndsAt) })
    return [{ value: t('wallet.unlimited'), label }, ...(count > 0 ? figures : [])]
  }
  const next = lots.find((lot) => lot.remaining > 0 && !isExpired(lot, now))
  if (next) {
    figures.push({ value: format.dayMonth(next.expiresAt), label: t('wallet.nextExpiry') })
  } else if (wallet.trialAvailable) {
    figures.push({ value: t('wallet.trialValue'), label: t('wallet.trialLabel') })
  }
  return figures
}
