import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { useTheme } from '../../global/hooks/useTheme'
import { makeStyles } from '../../global/theme/makeStyles'

/** The empty floor, until its bikes arrive. */
export default function RoomLoading(): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles()
  return (
    <View style={styles.floor}>
      <ActivityIndicator
        accessible
        accessibilityLabel={t('common.loading')}
        color={colors.quiet}
        size="large"
      />
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  floor: {
    backgroundColor: colors.raised,
    borderRadius: 16,
    flex: 1,
    justifyContent: 'center',
    marginBottom: 12,
    minHeight: 160,
  },
}))
