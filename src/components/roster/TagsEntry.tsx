import type { RosterEntry } from '@nabda/core/contract/studio/roster'
import { isActiveStatus } from '@nabda/core/rules/booking'
import { isMilestone } from '@nabda/core/rules/milestones'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Tag from '../common/Tag'

type Props = { entry: RosterEntry }

export default function TagsEntry({ entry }: Props): ReactElement {
  const { t } = useTranslation()
  const { rideNumber: number, status } = entry
  return (
    <>
      {isActiveStatus(status) && isMilestone(number) && (
        <Tag
          tone="accent"
          label={number === 1 ? t('roster.firstRide') : t('roster.milestone', { number })}
        />
      )}
      {entry.underEighteen && <Tag tone="warning" label={t('roster.underEighteen')} />}
      {entry.latePromotion && <Tag label={t('roster.latePromotion')} />}
      {entry.forfeitReturned && <Tag tone="success" label={t('roster.forfeitReturned')} />}
    </>
  )
}
