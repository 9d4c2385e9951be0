import { MAX_PHOTO_BYTES } from '@nabda/core/contract/studio/instructors'
import { fromByteArray } from 'base64-js'
import Camera from 'lucide-react-native/icons/camera'
import { type ReactElement, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, StyleSheet, View } from 'react-native'
import { useServices } from '../../global/hooks/useServices'
import { useToast } from '../../global/hooks/useToast'
import type { PhoneFile } from '../../global/services/phone'
import Avatar from '../common/Avatar'
import Button from '../common/Button'
import Inline from '../common/Inline'

/** A newly picked photo, null for none, or undefined for the one she has. */
export type PortraitChoice = PhoneFile | null | undefined

type Props = {
  name: string
  photoUrl: string | null
  value: PortraitChoice
  onChange: (value: PortraitChoice) => void
}

const SIZE = 112

export default function InputPortrait({ name, photoUrl, value, onChange }: Props): ReactElement {
  const { t } = useTranslation()
  const { files } = useServices()
  const toast = useToast()
  const uri = useMemo(
    () => value && `data:${value.mediaType};base64,${fromByteArray(value.bytes)}`,
    [value],
  )
  const keptUrl = value === undefined ? photoUrl : null
  const hasPhoto = Boolean(uri ?? keptUrl)

  async function pick(): Promise<void> {
    const file = await files.pickPhoto()
    if (!file) return
    if (file.bytes.length > MAX_PHOTO_BYTES) toast.warn(t('instructors.photo.tooLarge'))
    else onChange(file)
  }

  return (
    <View style={styles.portrait}>
      {uri ? (
        <Image aria-hidden source={{ uri }} style={styles.picked} />
      ) : (
        <Avatar name={name} photoUrl={keptUrl} size={SIZE} />
      )}
      <Inline style={styles.buttons}>
        <Button
          small
          variant="grey"
          icon={Camera}
          label={t(hasPhoto ? 'instructors.photo.change' : 'instructors.photo.add')}
          onPress={pick}
        />
        {hasPhoto && (
          <Button
            small
            variant="plain"
            label={t('instructors.photo.remove')}
            onPress={() => onChange(null)}
          />
        )}
      </Inline>
    </View>
  )
}

const styles = StyleSheet.create({
  portrait: { alignItems: 'center', gap: 12 },
  picked: { borderRadius: SIZE / 2, height: SIZE, width: SIZE },
  buttons: { alignSelf: 'stretch', justifyContent: 'center' },
})
