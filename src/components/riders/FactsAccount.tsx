import type { RiderRecord } from '@nabda/core/contract/studio/riders'
import { isMinor } from '@nabda/core/rules/attendance'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import { useNow } from '../../global/hooks/useNow'
import Fact from './Fact'

type Props = { rider: RiderRecord }

export default function FactsAccount({ rider }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow()
  const { email, dob, waiverAcceptedAt, waiverCurrent } = rider
  const waiver = waiverAcceptedAt
    ? t(`riders.waiver.${waiverCurrent ? 'current' : 'outdated'}`, {
        date: format.date(waiverAcceptedAt),
      })
    : t('riders.waiver.never')
  return (
    <>
      <Fact label={t('signIn.email')} value={email} />
      <Fact
        label={t('signIn.profile.dob')}
        value={dob && format.join(format.date(dob), isMinor(dob, now) && t('roster.underEighteen'))}
      />
      <Fact label={t('signIn.waiver.title')} value={waiver} />
    </>
  )
}
