import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../common/Button'
import ButtonGroup from '../common/ButtonGroup'

type Props = {
  /** She may use her free trial. */
  trial: boolean
  canPay: boolean
  disabled: boolean
  busy: boolean
  onConfirm: (useTrial: boolean) => unknown
}

/** Confirm never spends the trial. That takes a button of its own. */
export default function ButtonsConfirm({
  trial,
  canPay,
  onConfirm,
  ...state
}: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <ButtonGroup>
      {trial && (
        <Button
          needsNetwork
          {...state}
          variant={canPay ? 'outlined' : 'solid'}
          label={t('classes.map.useTrial')}
          onPress={() => onConfirm(true)}
        />
      )}
      {(canPay || !trial) && (
        <Button
          needsNetwork
          {...state}
          label={t('classes.map.confirm')}
          onPress={() => onConfirm(false)}
        />
      )}
    </ButtonGroup>
  )
}
