import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useErrorText } from '../../global/hooks/useErrorText'
import type { Outcome } from '../../redux/wallet/slice'
import Button from '../common/Button'
import Note from '../common/Note'
import Sheet from '../common/Sheet'
import Text from '../common/Text'
import CardNewBalance from './CardNewBalance'
import { failureText } from './wording'

type Props = {
  outcome: Outcome | null
  newBalance: number | undefined
  onFindClass: () => void
  onClose: () => void
}

export default function SheetOutcome(props: Props): ReactElement {
  const { outcome, newBalance, onFindClass, onClose } = props
  const { t } = useTranslation()
  const errorText = useErrorText()
  const paid = outcome?.kind === 'paid'
  return (
    <Sheet
      visible={outcome !== null}
      title={outcome ? t(`wallet.outcome.${outcome.kind}`) : ''}
      onClose={onClose}
      footer={
        <>
          {paid && <Button label={t('bookings.findClass')} onPress={onFindClass} />}
          <Button
            variant={paid ? 'outlined' : 'solid'}
            label={t('common.done')}
            onPress={onClose}
          />
        </>
      }>
      {paid && <CardNewBalance order={outcome.order} balance={newBalance} />}
      {outcome?.kind === 'processing' && (
        <>
          <Text>
            {t(outcome.waitingFor === 'store' ? 'wallet.order.waiting' : 'wallet.outcome.unsent')}
          </Text>
          <Text color="quiet">{t('wallet.outcome.noNeedToWait')}</Text>
        </>
      )}
      {outcome?.kind === 'failed' && (
        <>
          <Note tone="danger" text={failureText(outcome, t)} />
          <Text>{t('wallet.outcome.notCharged')}</Text>
        </>
      )}
      {outcome?.kind === 'refused' && (
        <Text>{outcome.error ? errorText(outcome.error) : t('wallet.outcome.refunded')}</Text>
      )}
    </Sheet>
  )
}
