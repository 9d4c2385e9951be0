import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Loaded from '../../components/common/Loaded'
import Prose from '../../components/common/Prose'
import Screen from '../../components/common/Screen'
import StateLoadingText from '../../components/common/StateLoadingText'
import { useFormat } from '../../global/hooks/useFormat'
import { useReadStudioInfoQuery } from '../../redux/session/endpoints'

export default function Privacy(): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const query = useReadStudioInfoQuery()
  return (
    <Screen title={t('account.privacy')} query={query}>
      <Loaded query={query} skeleton={<StateLoadingText />}>
        {(studio) => <Prose text={format.pick(studio, 'privacyText')} />}
      </Loaded>
    </Screen>
  )
}
