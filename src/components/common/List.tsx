import type { ReactElement, ReactNode, Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, type FlatListProps, RefreshControl } from 'react-native'
import { usePullToRefresh } from '../../global/hooks/usePullToRefresh'
import { type Query, dataToShow } from '../../global/query'
import { makeStyles } from '../../global/theme/makeStyles'
import Button from './Button'
import Divider from './Divider'
import Loaded from './Loaded'

type Props<Item> = Pick<FlatListProps<Item>, 'initialNumToRender' | 'onScrollToIndexFailed'> & {
  /** Gives the loading and error states, the pull to refresh and, if it has pages, the next one. */
  query: Query
  items: readonly Item[] | undefined
  keyOf: (item: Item) => string
  renderItem: (item: Item, index: number) => ReactElement | null
  /** Also shown while the query is skipped. */
  empty: ReactElement | null
  header?: ReactNode
  footer?: ReactNode
  dividers?: boolean
  ref?: Ref<FlatList<Item>>
}

/** A virtualised list that fills a `fixed` screen body. */
export default function List<Item>(props: Props<Item>): ReactElement {
  const { query, items, keyOf, renderItem, empty, header, footer, dividers = true, ...rest } = props
  const { t } = useTranslation()
  const styles = useStyles()
  const pull = usePullToRefresh(query)
  const loaded = !query.isUninitialized && dataToShow(query) !== undefined
  const hasMore = loaded && Boolean(query.hasNextPage)
  return (
    <FlatList
      initialNumToRender={16}
      {...rest}
      data={loaded ? items : []}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      ItemSeparatorComponent={dividers ? Divider : undefined}
      ListHeaderComponent={<>{header}</>}
      ListEmptyComponent={
        query.isUninitialized ? empty : <Loaded query={query}>{() => empty}</Loaded>
      }
      ListFooterComponent={
        <>
          {dividers && loaded && Boolean(items?.length) && <Divider />}
          {hasMore && (
            <Button
              small
              needsNetwork
              variant="plain"
              label={t('common.showMore')}
              busy={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage?.()}
              style={styles.more}
            />
          )}
          {footer}
        </>
      }
      onEndReached={() => {
        if (hasMore && !query.isFetching && !query.error) query.fetchNextPage?.()
      }}
      onEndReachedThreshold={0.5}
      refreshControl={<RefreshControl {...pull} />}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    />
  )
}

const useStyles = makeStyles(({ margin }) => ({
  content: { flexGrow: 1, paddingBottom: margin },
  more: { alignSelf: 'center', marginTop: 12 },
}))
