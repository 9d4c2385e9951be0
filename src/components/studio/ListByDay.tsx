import { type Instant, studioDateOf } from '@nabda/core/rules/time'
import type { ComponentProps, ReactElement } from 'react'
import { useFormat } from '../../global/hooks/useFormat'
import { useNow } from '../../global/hooks/useNow'
import List from '../common/List'
import SectionTitle from '../common/SectionTitle'

type Props<Item> = ComponentProps<typeof List<Item>> & { getTime: (item: Item) => Instant }

/** A `List` with a heading above each studio day. `items` must be sorted by `getTime`. */
export default function ListByDay<Item>({
  getTime,
  renderItem,
  ...list
}: Props<Item>): ReactElement {
  const format = useFormat()
  const now = useNow()

  function renderItemWithHeading(item: Item, index: number): ReactElement {
    const previous = list.items?.[index - 1]
    const isFirstOfDay =
      !previous || studioDateOf(getTime(previous)) !== studioDateOf(getTime(item))
    return (
      <>
        {isFirstOfDay && <SectionTitle inset title={format.relativeDay(getTime(item), now)} />}
        {renderItem(item, index)}
      </>
    )
  }

  return <List {...list} renderItem={renderItemWithHeading} />
}
