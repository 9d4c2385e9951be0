import type { User } from '@nabda/core/contract/account'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import Note from '../common/Note'

type Props = { acceptedAt: User['waiverAcceptedAt']; current: boolean }

/** Where she stands with the waiver. */
export default function NoteWaiver({ acceptedAt, current }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  if (!acceptedAt) return <Note text={t('signIn.waiver.needed')} />
  const date = format.date(acceptedAt)
  if (!current) return <Note tone="warning" text={t('signIn.waiver.changed', { date })} />
  const time = format.zoned(format.time(acceptedAt))
  return (
    <Note tone="success" icon={CircleCheck} text={t('signIn.waiver.acceptedOn', { date, time })} />
  )
}
