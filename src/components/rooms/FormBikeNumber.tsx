import { bikeFields } from '@nabda/core/contract/studio/rooms'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useZodForm } from '../../global/hooks/useZodForm'
import Button from '../common/Button'
import FieldText from '../common/FieldText'

type Props = { number: number; onSave: (number: number) => void }

const numberField = bikeFields.pick({ number: true })

export default function FormBikeNumber({ number, onSave }: Props): ReactElement {
  const { t } = useTranslation()
  const form = useZodForm(numberField, { number })
  const submit = form.submit((values) => onSave(values.number))
  return (
    <>
      <FieldText
        selectTextOnFocus
        control={form.control}
        name="number"
        kind="number"
        label={t('rooms.editor.newNumber')}
        hint={t('rooms.editor.numberHint')}
        onSubmitEditing={submit}
      />
      <Button label={t('rooms.editor.setNumber')} onPress={submit} />
    </>
  )
}
