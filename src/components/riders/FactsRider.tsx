import type { RosterEntry } from '@nabda/core/contract/studio/roster'
import Phone from 'lucide-react-native/icons/phone'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { useToast } from '../../global/hooks/useToast'
import ButtonIcon from '../common/ButtonIcon'
import Inline from '../common/Inline'
import Fact from './Fact'
import { useBikeFit } from './useBikeFit'

type Props = { rider: RosterEntry['rider'] }

/** What the desk needs to reach her, and to set up her bike. */
export default function FactsRider({ rider }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const toast = useToast()
  const fit = useBikeFit(rider)
  const { phone, emergencyContact } = rider
  return (
    <>
      <Inline spread>
        <Fact label={t('signIn.profile.phone')} value={phone && format.phone(phone)} />
        {phone ? (
          <ButtonIcon
            filled
            icon={Phone}
            label={t('riders.call')}
            onPress={() =>
              Linking.openURL(`tel:${phone}`).catch(() => toast.warn(t('riders.cannotCall')))
            }
          />
        ) : null}
      </Inline>
      <Fact label={t('signIn.profile.emergencyContact')} value={format.join(emergencyContact)} />
      <Fact label={t('riders.fit.title')} value={fit} />
    </>
  )
}
