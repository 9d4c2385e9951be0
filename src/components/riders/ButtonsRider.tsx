import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../common/Button'
import ButtonGroup from '../common/ButtonGroup'

type Props = { onSell: () => void; onBook: () => void }

export default function ButtonsRider({ onSell, onBook }: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <ButtonGroup>
      <Button small variant="outlined" label={t('riders.sell')} onPress={onSell} />
      <Button small label={t('riders.book')} onPress={onBook} />
    </ButtonGroup>
  )
}
