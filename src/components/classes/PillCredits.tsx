import type { Wallet } from '@nabda/core/contract/wallet'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { makeStyles } from '../../global/theme/makeStyles'
import Text from '../common/Text'
import Touch from '../common/Touch'

type Props = { wallet: Wallet; onPress: () => void }

export default function PillCredits({ wallet, onPress }: Props): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()

  function describe({ balance, membershipEndsAt, trialAvailable }: Wallet): string {
    if (membershipEndsAt) return t('classes.pill.member')
    if (balance === 0 && trialAvailable) return t('classes.pill.trial')
    return t('common.credits', { count: balance })
  }

  const balance = describe(wallet)
  return (
    <Touch
      aria-label={t('classes.pill.spoken', { balance })}
      onPress={onPress}
      style={styles.target}>
      <View style={styles.pill}>
        <Text variant="caption" weight="medium">
          {balance}
        </Text>
      </View>
    </Touch>
  )
}

const useStyles = makeStyles(({ colors, target }) => ({
  target: {
    borderRadius: target / 2,
    justifyContent: 'center',
    minHeight: target,
    paddingHorizontal: 8,
  },
  pill: {
    borderColor: colors.outline,
    borderRadius: target,
    borderWidth: 1,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
}))
