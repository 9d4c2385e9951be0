import { MOST_FAVOURITES } from '@nabda/core/contract/account'
import type { MapBike } from '@nabda/core/contract/classes'
import HeartPlus from 'lucide-react-native/icons/heart-plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import HeartFilled from '../../../components/bikeMap/HeartFilled'
import ButtonIcon from '../../../components/common/ButtonIcon'
import { useToast } from '../../../global/hooks/useToast'
import { useUpdateMeMutation } from '../../../redux/session/endpoints'
import { useUser } from '../../../redux/session/useUser'

type Props = { bike: MapBike }

/** The bike that she marked last is her first choice. */
export default function ButtonFavourite({ bike: { id, number } }: Props): ReactElement {
  const { t } = useTranslation()
  const toast = useToast()
  const { favouriteBikeIds: before } = useUser()
  const [updateMe] = useUpdateMeMutation()
  const marked = before.includes(id)

  async function toggle(): Promise<void> {
    const favouriteBikeIds = marked
      ? before.filter((other) => other !== id)
      : [id, ...before].slice(0, MOST_FAVOURITES)
    await updateMe({ body: { favouriteBikeIds } }).unwrap()
    if (!marked) toast.show(t('classes.map.favourite.added', { number }))
  }

  return (
    <ButtonIcon
      needsNetwork
      icon={marked ? HeartFilled : HeartPlus}
      color={marked ? 'accent' : 'quiet'}
      label={t(`classes.map.favourite.${marked ? 'remove' : 'add'}`, { number })}
      onPress={toggle}
    />
  )
}
