import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import Divider from '../common/Divider'
import SectionTitle from '../common/SectionTitle'

type Props<Item> = { title: string; items: readonly Item[]; children: (item: Item) => ReactNode }

/** A few rows under a title, or nothing if there are none. */
export default function Section<Item extends { id: string }>({
  title,
  items,
  children,
}: Props<Item>): ReactElement | null {
  if (items.length === 0) return null
  return (
    <>
      <SectionTitle inset title={title} />
      {items.map((item) => (
        <View key={item.id}>
          {children(item)}
          <Divider />
        </View>
      ))}
    </>
  )
}
