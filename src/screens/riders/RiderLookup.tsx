import { type RiderGroup, riderGroup } from '@nabda/core/contract/studio/riders'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import Screen from '../../components/common/Screen'
import TabStrip from '../../components/common/TabStrip'
import type { ScreenProps } from '../../global/routes'
import SearchRiders from './SearchRiders'

export default function RiderLookup({
  navigation,
  route,
}: ScreenProps<'RiderLookup'>): ReactElement {
  const { t } = useTranslation()
  const [group, setGroup] = useState<RiderGroup>('all')
  const tabs = riderGroup.options.map((value) => ({ value, label: t(`riders.groups.${value}`) }))
  return (
    <Screen
      body="fixed"
      title={t('riders.title')}
      tabs={<TabStrip tabs={tabs} value={group} onChange={setGroup} />}>
      <SearchRiders
        autoFocus={route.params?.autoFocus}
        group={group}
        onPick={(riderId) => navigation.navigate('RiderProfile', { riderId })}
      />
    </Screen>
  )
}
