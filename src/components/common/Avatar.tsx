import { initialOf } from '@nabda/core/rules/typing'
import { type ReactElement, useState } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { useServices } from '../../global/hooks/useServices'
import { makeStyles } from '../../global/theme/makeStyles'
import Text from './Text'

type Props = {
  name: string
  /** In place of those of the name. */
  initials?: string
  /** A path on the server. */
  photoUrl?: string | null
  size?: number
  /** She, or a friend. */
  accent?: boolean
}

function initialsIn(name: string): string {
  const [first = '', ...others] = name.trim().split(/\s+/)
  return initialOf(first) + initialOf(others.at(-1) ?? '')
}

export default function Avatar({
  name,
  initials,
  photoUrl,
  size = 52,
  accent,
}: Props): ReactElement {
  const { api } = useServices()
  const styles = useStyles()
  const [loadedUrl, setLoadedUrl] = useState<string>()
  // Two Arabic initials would otherwise join into a word.
  const letters = (initials ?? initialsIn(name)).replace(/([\u0620-\u064a])(?=.)/, '$1\u200c')
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        accent && styles.accent,
        { borderRadius: size / 2, height: size, width: size },
      ]}>
      {(!photoUrl || loadedUrl !== photoUrl) && (
        <Text
          fixed
          weight="title"
          color={accent ? 'accent' : 'ink'}
          align="center"
          style={{ fontSize: size * 0.32, lineHeight: size * 0.5 }}>
          {letters}
        </Text>
      )}
      {photoUrl ? (
        <Image
          source={{ uri: api.baseUrl + photoUrl }}
          onLoad={() => setLoadedUrl(photoUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  circle: { backgroundColor: colors.fill, justifyContent: 'center', overflow: 'hidden' },
  accent: { backgroundColor: colors.accentTint, borderColor: colors.accent, borderWidth: 2 },
}))
