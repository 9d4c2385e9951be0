import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Loaded from '../../components/common/Loaded'
import Screen from '../../components/common/Screen'
import { useReadMeQuery } from '../../redux/session/endpoints'

/** For a phone that has her token but not her account. */
export default function AccountLoading(): ReactElement {
  const { t } = useTranslation()
  const me = useReadMeQuery()
  return (
    <Screen title={t('common.appName')}>
      <Loaded query={me}>{() => null}</Loaded>
    </Screen>
  )
}
