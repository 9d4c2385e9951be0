import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { makeStyles } from '../../global/theme/makeStyles'
import ButtonIcon from './ButtonIcon'
import Icon from './Icon'
import TextEntry, { type TextEntryProps } from './TextEntry'

type Props = TextEntryProps & { label: string }

export default function SearchBox({ label, ...entry }: Props): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View style={styles.box}>
      <Icon icon={Search} size={18} color="quiet" />
      <TextEntry
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholder={label}
        {...entry}
        style={styles.entry}
      />
      {entry.value !== '' && (
        <ButtonIcon
          icon={X}
          color="quiet"
          label={t('common.clear')}
          onPress={() => entry.onChangeText('')}
        />
      )}
    </View>
  )
}

const useStyles = makeStyles(({ colors, radius }) => ({
  box: {
    alignItems: 'center',
    backgroundColor: colors.raised,
    borderColor: colors.hairline,
    borderRadius: radius.button,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 8,
    paddingStart: 12,
  },
  entry: { flex: 1, fontSize: 16 },
}))
