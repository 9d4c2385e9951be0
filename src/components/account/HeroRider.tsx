import type { User } from '@nabda/core/contract/account'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLayout } from '../../global/hooks/useLayout'
import Avatar from '../common/Avatar'
import Text from '../common/Text'

type Props = { user: User }

export default function HeroRider({ user }: Props): ReactElement {
  const { cramped } = useLayout()
  const name = [user.firstName, user.lastName].join(' ')
  return (
    <View style={[styles.hero, !cramped && styles.line]}>
      <Avatar accent name={name} size={60} />
      <View style={!cramped && styles.words}>
        <Text variant="headline">{name}</Text>
        <Text variant="small" color="quiet">
          {user.email}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  hero: { gap: 16, paddingVertical: 8 },
  line: { alignItems: 'center', flexDirection: 'row' },
  words: { flex: 1 },
})
