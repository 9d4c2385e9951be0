import type { RosterEntry } from '@nabda/core/contract/studio/roster'
import { isolatePhoneNumbers } from '@nabda/core/format/text'
import { findPhoneInText } from '@nabda/core/rules/typing'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import Fact from './Fact'
import FactCallable from './FactCallable'
import { useBikeFit } from './useBikeFit'

type Props = { rider: RosterEntry['rider'] }

/** A rider's contact details and bike settings. */
export default function FactsRider({ rider }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const bikeFit = useBikeFit(rider)
  const { phone, emergencyContact } = rider
  return (
    <>
      <FactCallable
        label={t('signIn.profile.phone')}
        value={phone && format.phone(phone)}
        phoneNumber={phone}
        callLabel={t('riders.call')}
      />
      <FactCallable
        label={t('signIn.profile.emergencyContact')}
        value={emergencyContact && format.join(isolatePhoneNumbers(emergencyContact))}
        phoneNumber={findPhoneInText(emergencyContact ?? '')}
        callLabel={t('riders.callEmergencyContact')}
      />
      <Fact label={t('riders.fit.title')} value={bikeFit} />
    </>
  )
}
