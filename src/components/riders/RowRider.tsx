import type { FoundRider } from '@nabda/core/contract/studio/riders'
import type { ComponentProps, ReactElement } from 'react'
import { useFormat } from '../../global/hooks/useFormat'
import Avatar from '../common/Avatar'
import Row from '../common/Row'
import Text from '../common/Text'
import { useRiderName } from './useRiderName'

type Props = Pick<ComponentProps<typeof Row>, 'bare' | 'value' | 'onPress' | 'children'> & {
  rider: Pick<FoundRider, 'firstName' | 'lastName' | 'email' | 'phone'>
}

/** Enough of a rider to tell her from her namesakes. */
export default function RowRider({ rider, children, ...row }: Props): ReactElement {
  const format = useFormat()
  const name = useRiderName()(rider)
  const { phone, email } = rider
  return (
    <Row
      {...row}
      title={name}
      detail={phone ? format.phone(phone) : undefined}
      leading={<Avatar name={name} size={44} />}>
      {name !== email && (
        <Text variant="caption" color="quiet">
          {email}
        </Text>
      )}
      {children}
    </Row>
  )
}
