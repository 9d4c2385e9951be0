import Share2 from 'lucide-react-native/icons/share-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { makeStyles } from '../../global/theme/makeStyles'
import Button from '../common/Button'
import ButtonGroup from '../common/ButtonGroup'
import Text from '../common/Text'

type Props = { code: string; onShare: (spelt: string) => unknown; onRenew: () => void }

export default function CardOwnCode({ code, onShare, onRenew }: Props): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  const spelt = `${code.slice(0, 4)} ${code.slice(4)}`
  return (
    <View style={styles.card}>
      <Text role="heading" variant="overline" color="quiet" align="center">
        {t('friends.code.title')}
      </Text>
      <Text selectable variant="display" color="accent" align="center">
        {format.join(spelt)}
      </Text>
      <Text variant="caption" color="quiet" align="center" style={styles.hint}>
        {t('friends.code.hint')}
      </Text>
      <ButtonGroup>
        <Button
          small
          needsNetwork
          variant="outlined"
          label={t('friends.code.renew')}
          onPress={onRenew}
        />
        <Button
          small
          icon={Share2}
          label={t('friends.code.share')}
          onPress={() => onShare(spelt)}
        />
      </ButtonGroup>
    </View>
  )
}

const useStyles = makeStyles(({ colors, margin, radius }) => ({
  card: {
    backgroundColor: colors.raised,
    borderRadius: radius.card,
    gap: 8,
    marginHorizontal: margin,
    marginTop: 12,
    padding: margin,
  },
  hint: { marginBottom: 8 },
}))
