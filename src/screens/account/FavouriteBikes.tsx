import { MOST_FAVOURITES } from '@nabda/core/contract/account'
import Bike from 'lucide-react-native/icons/bike'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { z } from 'zod'
import RoomFavourites from '../../components/account/RoomFavourites'
import Button from '../../components/common/Button'
import GuardUnsaved from '../../components/common/GuardUnsaved'
import Loaded from '../../components/common/Loaded'
import Screen from '../../components/common/Screen'
import SectionTitle from '../../components/common/SectionTitle'
import StateEmpty from '../../components/common/StateEmpty'
import Text from '../../components/common/Text'
import { useFormat } from '../../global/hooks/useFormat'
import { useToast } from '../../global/hooks/useToast'
import { useZodForm } from '../../global/hooks/useZodForm'
import { useListBikeChoicesQuery } from '../../redux/account/endpoints'
import { useUser } from '../../redux/session/useUser'
import { useSaveAndLeave } from './useSaveAndLeave'

const favouritesForm = z.object({ favouriteBikeIds: z.array(z.string()) })

export default function FavouriteBikes(): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const toast = useToast()
  const query = useListBikeChoicesQuery()
  const form = useZodForm(favouritesForm, { favouriteBikeIds: useUser().favouriteBikeIds })
  const save = form.submit(useSaveAndLeave())
  const bikes = query.data?.rooms.flatMap((room) => room.bikes) ?? []
  // A retired bike drops out here.
  const favourites = useWatch({ control: form.control, name: 'favouriteBikeIds' }).flatMap(
    (id) => bikes.find((bike) => bike.id === id) ?? [],
  )
  const ids = favourites.map((bike) => bike.id)
  const numbers = format.list(favourites.map((bike) => String(bike.number)))

  function toggle(id: string): void {
    const next = ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]
    if (next.length > MOST_FAVOURITES) toast.warn(t('account.favourites.tooMany'))
    else form.setValue('favouriteBikeIds', next, { shouldDirty: true })
  }

  return (
    <Screen
      title={t('account.favourites.title')}
      query={query}
      footer={
        bikes.length > 0 && (
          <>
            <Text weight="medium" color={numbers ? 'accent' : 'quiet'}>
              {numbers ? t('account.favourites.order', { numbers }) : t('account.favourites.none')}
            </Text>
            <Button needsNetwork label={t('common.save')} onPress={save} />
          </>
        )
      }>
      <Loaded query={query}>
        {({ rooms }) =>
          rooms.length === 0 ? (
            <StateEmpty
              icon={Bike}
              title={t('account.favourites.noRoom')}
              message={t('account.favourites.comeBack')}
            />
          ) : (
            <>
              <Text color="quiet">{t('account.favourites.lead')}</Text>
              {rooms.map((room) => (
                <View key={room.id} style={styles.room}>
                  {rooms.length > 1 && <SectionTitle title={room.name} />}
                  <RoomFavourites room={room} favouriteIds={ids} onToggle={toggle} />
                </View>
              ))}
            </>
          )
        }
      </Loaded>
      <GuardUnsaved when={form.unsaved} />
    </Screen>
  )
}

const styles = StyleSheet.create({ room: { gap: 8 } })
