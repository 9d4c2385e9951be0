import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/common/Button'
import Loaded from '../../components/common/Loaded'
import Prose from '../../components/common/Prose'
import Screen from '../../components/common/Screen'
import StateLoadingText from '../../components/common/StateLoadingText'
import NoteWaiver from '../../components/signIn/NoteWaiver'
import { useCloseScreen } from '../../global/hooks/useAppNavigation'
import { useFormat } from '../../global/hooks/useFormat'
import { useToast } from '../../global/hooks/useToast'
import type { ScreenProps } from '../../global/routes'
import { useAppDispatch } from '../../redux/hooks'
import { useAcceptWaiverMutation, useReadWaiverQuery } from '../../redux/session/endpoints'
import { waiverPutOff } from '../../redux/session/slice'
import { useUser } from '../../redux/session/useUser'

type Props = Pick<ScreenProps<'FirstWaiver' | 'Waiver'>, 'route'>

export default function Waiver({ route }: Props): ReactElement {
  const { t } = useTranslation()
  const closeScreen = useCloseScreen()
  const dispatch = useAppDispatch()
  const format = useFormat()
  const toast = useToast()
  const user = useUser()
  const query = useReadWaiverQuery()
  const [acceptWaiver] = useAcceptWaiverMutation()
  const waiver = query.data
  const duringSetUp = route.name === 'FirstWaiver'
  const accepted = user.waiverVersion === waiver?.version

  async function accept(version: number): Promise<void> {
    await acceptWaiver({ body: { version } }).unwrap()
    toast.show(t('signIn.waiver.accepted'))
    if (!duringSetUp) closeScreen()
  }

  return (
    <Screen
      title={t('signIn.waiver.title')}
      query={query}
      footer={
        (duringSetUp || (waiver && !accepted)) && (
          <>
            {waiver && (
              <Button
                needsNetwork
                label={t('signIn.waiver.accept')}
                onPress={() => accept(waiver.version)}
              />
            )}
            {duringSetUp && (
              <Button
                small
                variant="plain"
                label={t('signIn.waiver.later')}
                onPress={() => dispatch(waiverPutOff())}
              />
            )}
          </>
        )
      }>
      <Loaded query={query} skeleton={<StateLoadingText />}>
        {(current) => (
          <>
            <NoteWaiver acceptedAt={user.waiverAcceptedAt} current={accepted} />
            <Prose text={format.pick(current, 'text')} />
          </>
        )}
      </Loaded>
    </Screen>
  )
}
