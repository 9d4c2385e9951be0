import type { ReactElement } from 'react'
import { ScrollView, View } from 'react-native'
import { makeStyles } from '../../global/theme/makeStyles'
import Badge from './Badge'
import Text from './Text'
import Touch from './Touch'

type Props<Value> = {
  tabs: readonly { value: Value; label: string; badge?: number }[]
  value: Value
  onChange: (value: Value) => void
}

/** Underlined tabs, in the header or under it. They scroll sideways if they must. */
export default function TabStrip<Value extends string>({
  tabs,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles()
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.line}>
      <View role="tablist" style={styles.line}>
        {tabs.map(({ value: own, label, badge = 0 }) => (
          <Touch
            key={own}
            role="tab"
            aria-label={badge ? `${label}, ${badge}` : label}
            aria-selected={own === value}
            onPress={() => onChange(own)}
            style={[styles.tab, own === value && styles.selected]}>
            <Text variant="label" color={own === value ? 'ink' : 'quiet'}>
              {label}
            </Text>
            <Badge count={badge} />
          </Touch>
        ))}
      </View>
    </ScrollView>
  )
}

const useStyles = makeStyles(({ colors, dark }) => ({
  strip: {
    borderBottomColor: colors.hairline,
    borderBottomWidth: dark ? 0 : 1,
    flexGrow: 0,
    flexShrink: 0,
  },
  line: { flexDirection: 'row', flexGrow: 1 },
  tab: {
    alignItems: 'center',
    borderBottomColor: 'transparent',
    borderBottomWidth: 3,
    flexDirection: 'row',
    flexGrow: 1,
    gap: 8,
    justifyContent: 'center',
    minHeight: 48,
    minWidth: 64,
    paddingHorizontal: 12,
  },
  selected: { borderBottomColor: dark ? colors.accent : colors.ink },
}))
