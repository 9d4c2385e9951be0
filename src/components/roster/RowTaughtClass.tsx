import type { TaughtClass } from '@nabda/core/contract/studio/teaching'
import Music from 'lucide-react-native/icons/music'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import Row from '../common/Row'
import Tag from '../common/Tag'

type Props = { session: TaughtClass; onPress: () => void }

export default function RowTaughtClass({ session, onPress }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { startsAt, durationMin, booked, playlistTitle } = session
  return (
    <Row
      title={format.join(format.time(startsAt), format.pick(session, 'type'))}
      detail={t('common.minutes', { count: durationMin })}
      value={t('roster.teaching.riders', { count: booked })}
      onPress={onPress}>
      <Tag
        icon={Music}
        tone={playlistTitle ? 'neutral' : 'warning'}
        label={playlistTitle || t('roster.teaching.noPlaylist')}
      />
    </Row>
  )
}
