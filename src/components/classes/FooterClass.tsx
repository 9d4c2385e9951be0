import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../common/Button'
import ButtonGroup from '../common/ButtonGroup'
import ButtonStanding from './ButtonStanding'
import type { Standing } from './standing'

type Props = { standing: Standing; isMoving: boolean; onInvite: () => void; onPress: () => void }

export default function FooterClass({
  standing,
  isMoving,
  onInvite,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation()
  // A move needs a free bike. A waitlist entry would add a second booking instead.
  if (isMoving) {
    return (
      <Button
        needsNetwork
        label={t('classes.action.moveHere')}
        disabled={standing !== 'open'}
        onPress={onPress}
      />
    )
  }
  return (
    <ButtonGroup>
      <Button variant="outlined" label={t('classes.detail.invite')} onPress={onInvite} />
      <ButtonStanding standing={standing} onPress={onPress} />
    </ButtonGroup>
  )
}
