import type { RosterEntry } from '@nabda/core/contract/studio/roster'
import { isBefore } from '@nabda/core/rules/time'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../common/Button'
import Checkbox from '../common/Checkbox'
import Text from '../common/Text'
import TextMarked from '../common/TextMarked'
import { useRiderName } from '../riders/useRiderName'

type Props = {
  entry: RosterEntry
  now: number
  onConfirm: (keepForfeit: boolean) => unknown
  onKeep: () => void
}

export default function PromptCancel({ entry, now, onConfirm, onKeep }: Props): ReactElement {
  const { t } = useTranslation()
  const name = useRiderName()(entry.rider)
  const [refund, setRefund] = useState(true)
  const { paidWith, cancelBy, bikeNumber: number } = entry
  return (
    <>
      <TextMarked>{t('roster.cancel.message', { name, number })}</TextMarked>
      {paidWith === 'membership' || isBefore(now, cancelBy) ? (
        <Text>{t(`roster.cancel.free.${paidWith}`)}</Text>
      ) : (
        <Checkbox
          label={t(`roster.return.${paidWith}`)}
          detail={t('roster.cancel.late')}
          value={refund}
          onChange={setRefund}
        />
      )}
      <Button label={t('roster.cancel.keep')} onPress={onKeep} />
      <Button
        needsNetwork
        variant="danger"
        label={t('roster.cancel.confirm')}
        onPress={() => onConfirm(!refund)}
      />
    </>
  )
}
