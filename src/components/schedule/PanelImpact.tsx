import type { Impact } from '@nabda/core/contract/studio/impact'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Users from 'lucide-react-native/icons/users'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { Query } from '../../global/query'
import Button from '../common/Button'
import Note from '../common/Note'
import StateError from '../common/StateError'
import StateLoading from '../common/StateLoading'
import { countChanged, countRiders, sortByPriority } from './impact'
import RowImpact from './RowImpact'

type Props = { preview: Query<Impact>; nothing?: string }

const FIRST_CLASSES = 3
const MORE_CLASSES = 20

/** The classes and riders that a change affects, the most urgent first. */
export default function PanelImpact({ preview, nothing }: Props): ReactElement {
  const { t } = useTranslation()
  const [limit, setLimit] = useState(FIRST_CLASSES)
  // The last answer stays while the next loads, so that the sheet does not jump under her finger.
  const [impact, setImpact] = useState(preview.currentData)
  if (preview.currentData && preview.currentData !== impact) setImpact(preview.currentData)

  if (preview.error) return <StateError error={preview.error} onRetry={preview.refetch} />
  if (!impact) return <StateLoading />
  if (impact.classes.length === 0) return <Note text={nothing ?? t('schedule.impact.nobody')} />

  const skipped = impact.classes.length - countChanged(impact)
  const riders = countRiders(impact)
  const ordered = sortByPriority(impact.classes)
  return (
    <View aria-busy={preview.isFetching} style={styles.panel}>
      {skipped > 0 && (
        <Note
          tone="warning"
          icon={TriangleAlert}
          text={t('schedule.impact.skipped', { count: skipped })}
        />
      )}
      {riders > 0 && <Note icon={Users} text={t('schedule.impact.riders', { count: riders })} />}
      {ordered.slice(0, limit).map((affected) => (
        <RowImpact key={affected.class.id} affected={affected} />
      ))}
      {ordered.length > limit && (
        <Button
          small
          variant="grey"
          label={t('schedule.impact.more', { number: ordered.length - limit })}
          onPress={() => setLimit(limit + MORE_CLASSES)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ panel: { gap: 12 } })
