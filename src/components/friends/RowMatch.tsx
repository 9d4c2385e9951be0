import type { FriendMatch } from '@nabda/core/contract/friends'
import { shortName } from '@nabda/core/format/riderName'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAnnouncement } from '../../global/hooks/useAnnouncement'
import Button from '../common/Button'
import Row from '../common/Row'
import RowRiderName from './RowRiderName'

type Props = { match: FriendMatch | null; onAsk: () => unknown }

/** What a search found. */
export default function RowMatch({ match, onAsk }: Props): ReactElement {
  const { t } = useTranslation()
  useAnnouncement(match ? shortName(match) : t('friends.search.nobody'))
  if (!match) {
    return (
      <Row icon={SearchX} title={t('friends.search.nobody')} detail={t('friends.search.tryCode')} />
    )
  }
  const { relation } = match
  const label = t(relation === 'incoming' ? 'friends.requests.accept' : 'friends.requests.send')
  return (
    <RowRiderName
      rider={match}
      isFriend={relation === 'friend' || relation === 'self'}
      detail={t(`friends.relations.${relation}`)}
      trailing={
        (relation === 'none' || relation === 'incoming') && (
          <Button small needsNetwork label={label} onPress={onAsk} />
        )
      }
    />
  )
}
