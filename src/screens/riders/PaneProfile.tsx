import type { RiderRecord } from '@nabda/core/contract/studio/riders'
import { riderObstacle } from '@nabda/core/rules/eligibility'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Note from '../../components/common/Note'
import FactsAccount from '../../components/riders/FactsAccount'
import FactsRider from '../../components/riders/FactsRider'
import { useFormat } from '../../global/hooks/useFormat'
import { useNow } from '../../global/hooks/useNow'
import MenuStanding from './MenuStanding'

type Props = { rider: RiderRecord }

export default function PaneProfile({ rider }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { deactivatedAt, deactivationReason } = rider
  const obstacle = riderObstacle({ ...rider, deactivated: false }, useNow())
  return (
    <>
      {deactivatedAt ? (
        <Note
          tone="danger"
          title={t('riders.deactivate.since', { date: format.date(deactivatedAt) })}
          text={deactivationReason ?? t('riders.deactivate.inherited')}
        />
      ) : null}
      {obstacle && !deactivatedAt ? (
        <Note
          tone="warning"
          title={t('roster.walkIn.blocked')}
          text={t(`roster.obstacles.${obstacle}`)}
        />
      ) : null}
      <FactsRider rider={rider} />
      <FactsAccount rider={rider} />
      <MenuStanding rider={rider} />
    </>
  )
}
