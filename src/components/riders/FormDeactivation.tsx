import { staffReason } from '@nabda/core/contract/studio/riders'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useZodForm } from '../../global/hooks/useZodForm'
import Button from '../common/Button'
import FieldText from '../common/FieldText'
import GuardUnsaved from '../common/GuardUnsaved'
import TextMarked from '../common/TextMarked'

type Props = { name: string; onSave: (body: { reason: string }) => unknown }

export default function FormDeactivation({ name, onSave }: Props): ReactElement {
  const { t } = useTranslation()
  const form = useZodForm(staffReason, { reason: '' })
  return (
    <>
      <TextMarked>{t('riders.deactivate.message', { name })}</TextMarked>
      <FieldText
        control={form.control}
        name="reason"
        label={t('riders.reason')}
        hint={t('riders.deactivate.reasonHint')}
      />
      <Button
        needsNetwork
        variant="danger"
        label={t('riders.deactivate.confirm')}
        onPress={form.submit(onSave)}
      />
      <GuardUnsaved when={form.unsaved} />
    </>
  )
}
