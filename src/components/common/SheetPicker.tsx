import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { PickerSheetProps } from '../../global/services/phone'
import Button from './Button'
import Sheet from './Sheet'

export default function SheetPicker({ onConfirm, ...sheet }: PickerSheetProps): ReactElement {
  const { t } = useTranslation()
  return <Sheet flush {...sheet} footer={<Button label={t('common.done')} onPress={onConfirm} />} />
}
