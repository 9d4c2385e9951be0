import type { RiderName } from '@nabda/core/contract/friends'
import { shortName } from '@nabda/core/format/riderName'
import type { ReactElement, ReactNode } from 'react'
import { useFormat } from '../../global/hooks/useFormat'
import Avatar from '../common/Avatar'
import Row from '../common/Row'

type Props = {
  rider: RiderName
  isFriend?: boolean
  detail?: string
  trailing?: ReactNode
  onPress?: () => void
  children?: ReactNode
}

export default function RowRiderName({ rider, isFriend, ...row }: Props): ReactElement {
  const format = useFormat()
  const { firstName, lastInitial } = rider
  return (
    <Row
      {...row}
      title={format.join(shortName(rider))}
      leading={<Avatar accent={isFriend} name={`${firstName} ${lastInitial}`} size={44} />}
    />
  )
}
