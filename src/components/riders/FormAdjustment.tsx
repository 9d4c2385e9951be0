import { studioDate, wholeNumber } from '@nabda/core/contract/fields'
import {
  type CreditAdjustment,
  MAX_ADJUSTMENT,
  staffReason,
} from '@nabda/core/contract/studio/riders'
import type { Wallet } from '@nabda/core/contract/wallet'
import { COMPLIMENTARY_VALIDITY_DAYS } from '@nabda/core/rules/credits'
import { addStudioDays, studioDateOf } from '@nabda/core/rules/time'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { useFormat } from '../../global/hooks/useFormat'
import { useNow } from '../../global/hooks/useNow'
import { useZodForm } from '../../global/hooks/useZodForm'
import Button from '../common/Button'
import FieldDateTime from '../common/FieldDateTime'
import FieldSelect from '../common/FieldSelect'
import FieldText from '../common/FieldText'
import GuardUnsaved from '../common/GuardUnsaved'

type Props = { wallet: Wallet; onSave: (adjustment: CreditAdjustment) => unknown }

// A number pad has no minus sign, so the direction is a choice of its own.
const fields = staffReason.extend({
  way: z.enum(['add', 'deduct']),
  amount: wholeNumber(1, MAX_ADJUSTMENT),
  expiresOn: studioDate,
  lotId: z.string(),
})

export default function FormAdjustment({ wallet, onSave }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const today = studioDateOf(useNow())
  const form = useZodForm(fields, {
    way: 'add',
    amount: '1',
    reason: '',
    expiresOn: addStudioDays(today, COMPLIMENTARY_VALIDITY_DAYS),
    lotId: '',
  })
  const { control } = form
  const way = useWatch({ control, name: 'way' })
  const lots = wallet.lots
    .filter(({ state, unlimited }) => state === 'active' && !unlimited)
    .map(({ id, remaining, expiresAt }) => ({
      value: id,
      label: t('riders.adjust.lot', {
        credits: t('common.credits', { count: remaining }),
        date: format.date(expiresAt),
      }),
    }))
  const save = form.submit(({ amount, reason, expiresOn, lotId }) =>
    onSave(
      way === 'add'
        ? { amount, reason, expiresOn }
        : { amount: -amount, reason, lotId: lotId || undefined },
    ),
  )
  return (
    <>
      <FieldSelect
        control={control}
        name="way"
        look="chips"
        label={t('riders.adjust.balance', { balance: wallet.balance })}
        options={[
          { value: 'add', label: t('common.add') },
          { value: 'deduct', label: t('riders.adjust.deduct'), disabled: wallet.balance === 0 },
        ]}
      />
      <FieldText
        selectTextOnFocus
        control={control}
        name="amount"
        kind="number"
        label={t('riders.adjust.amount')}
      />
      {way === 'add' && (
        <FieldDateTime
          control={control}
          name="expiresOn"
          mode="date"
          min={today}
          label={t('riders.adjust.expiresOn')}
        />
      )}
      {way === 'deduct' && lots.length > 1 && (
        <FieldSelect
          control={control}
          name="lotId"
          label={t('riders.adjust.from')}
          options={[{ value: '', label: t('riders.adjust.earliest') }, ...lots]}
        />
      )}
      <FieldText
        control={control}
        name="reason"
        label={t('riders.reason')}
        hint={t('riders.adjust.reasonHint')}
      />
      <Button needsNetwork label={t(`riders.adjust.confirm.${way}`)} onPress={save} />
      <GuardUnsaved when={form.unsaved} />
    </>
  )
}
