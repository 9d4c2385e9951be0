import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Screen from '../../components/common/Screen'
import PaneOwnCode from './PaneOwnCode'
import PaneSearch from './PaneSearch'

/** The Friends tab's second part, for when she is on her way to invite someone. */
export default function AddFriend(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen title={t('friends.add')} body="flush">
      <PaneSearch />
      <PaneOwnCode />
    </Screen>
  )
}
