import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/common/Button'
import Loaded from '../../components/common/Loaded'
import Note from '../../components/common/Note'
import Prose from '../../components/common/Prose'
import Screen from '../../components/common/Screen'
import StateLoadingText from '../../components/common/StateLoadingText'
import NoteWaiver from '../../components/signIn/NoteWaiver'
import { useFormat } from '../../global/hooks/useFormat'
import type { ScreenProps } from '../../global/routes'
import { useReadAcceptedWaiverQuery } from '../../redux/account/endpoints'
import { useUser } from '../../redux/session/useUser'

/** The words that she agreed to, even after the studio has changed them. */
export default function AcceptedWaiver({
  navigation,
}: ScreenProps<'AcceptedWaiver'>): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { waiverCurrent } = useUser()
  const query = useReadAcceptedWaiverQuery()
  return (
    <Screen
      title={t('signIn.waiver.title')}
      query={query}
      footer={
        !waiverCurrent && (
          <Button
            label={t('account.waiver.readNew')}
            onPress={() => navigation.navigate('Waiver')}
          />
        )
      }>
      <Loaded query={query} skeleton={<StateLoadingText />}>
        {({ accepted }) => (
          <>
            <NoteWaiver current acceptedAt={accepted?.acceptedAt ?? null} />
            {!waiverCurrent && <Note tone="warning" text={t('account.waiver.outdated')} />}
            {accepted && <Prose text={format.pick(accepted, 'text')} />}
          </>
        )}
      </Loaded>
    </Screen>
  )
}
