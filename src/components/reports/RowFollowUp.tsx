import { RIDER_LIST_LIMIT } from '@nabda/core/contract/studio/reportFigures'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import Avatar from '../common/Avatar'
import Divider from '../common/Divider'
import Row from '../common/Row'
import Sheet from '../common/Sheet'
import Text from '../common/Text'
import type { FollowUp } from './useFollowUps'

type Props = { followUp: FollowUp; onOpenRider: (riderId: string) => void }

/** The sheet stays open across a visit to a profile, so staff can work through the list. */
export default function RowFollowUp({ followUp, onOpenRider }: Props): ReactElement | null {
  const [isListOpen, setIsListOpen] = useState(false)
  const { icon, title, advice, listTitle, listCaption, riders } = followUp
  if (riders.length === 0) return null
  return (
    <View>
      <Divider />
      <Row bare icon={icon} title={title} detail={advice} onPress={() => setIsListOpen(true)} />
      <Sheet visible={isListOpen} title={listTitle} onClose={() => setIsListOpen(false)}>
        {riders.length === RIDER_LIST_LIMIT && (
          <Text variant="small" color="quiet">
            {listCaption}
          </Text>
        )}
        <View>
          {riders.map(({ id, name, detail }) => (
            <Row
              bare
              key={id}
              leading={<Avatar name={name} size={40} />}
              title={name}
              detail={detail}
              onPress={() => onOpenRider(id)}
            />
          ))}
        </View>
      </Sheet>
    </View>
  )
}
