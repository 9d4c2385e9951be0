import { MAX_SEARCH_LENGTH, type RiderGroup } from '@nabda/core/contract/studio/riders'
import UserSearch from 'lucide-react-native/icons/user-search'
import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import List from '../../components/common/List'
import SearchBox from '../../components/common/SearchBox'
import StateEmpty from '../../components/common/StateEmpty'
import RowRider from '../../components/riders/RowRider'
import TagsStanding from '../../components/riders/TagsStanding'
import { useDebounced } from '../../global/hooks/useDebounced'
import { makeStyles } from '../../global/theme/makeStyles'
import { useSearchRidersInfiniteQuery } from '../../redux/riders/endpoints'

type Props = {
  group?: RiderGroup
  autoFocus?: boolean
  /** Rendered above the results while the search is empty. */
  suggestions?: ReactNode
  renderTag?: (riderId: string) => ReactNode
  onPick: (riderId: string) => void
}

export default function SearchRiders({
  group,
  autoFocus,
  suggestions,
  renderTag,
  onPick,
}: Props): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const [typed, setTyped] = useState('')
  const q = useDebounced(typed.trim())
  const query = useSearchRidersInfiniteQuery({ query: { q, group } })
  const why = group === 'deactivated' && !q ? 'noneDeactivated' : 'noMatch'
  return (
    <>
      <View style={styles.search}>
        <SearchBox
          autoFocus={autoFocus}
          label={t('riders.search')}
          maxLength={MAX_SEARCH_LENGTH}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <List
        query={query}
        header={q === '' && suggestions}
        items={query.data?.pages.flatMap((page) => page.riders)}
        keyOf={({ id }) => id}
        renderItem={(rider) => (
          <RowRider
            rider={rider}
            value={
              rider.member ? t('riders.member') : t('common.credits', { count: rider.balance })
            }
            onPress={() => onPick(rider.id)}>
            <TagsStanding role={rider.role} deactivated={rider.deactivated} />
            {renderTag?.(rider.id)}
          </RowRider>
        )}
        empty={
          <StateEmpty
            icon={UserSearch}
            title={t(`riders.${why}.title`)}
            message={t(`riders.${why}.message`)}
          />
        }
      />
    </>
  )
}

const useStyles = makeStyles(({ margin }) => ({
  search: { paddingBottom: 4, paddingHorizontal: margin, paddingTop: 16 },
}))
