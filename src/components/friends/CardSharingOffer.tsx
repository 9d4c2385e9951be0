import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { makeStyles } from '../../global/theme/makeStyles'
import Button from '../common/Button'
import ButtonGroup from '../common/ButtonGroup'
import Text from '../common/Text'

type Props = { onAnswer: (share: boolean) => unknown }

export default function CardSharingOffer({ onAnswer }: Props): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View style={styles.card}>
      <Text role="heading" variant="heading" color="accent">
        {t('friends.offer.title')}
      </Text>
      <Text variant="small" style={styles.message}>
        {t('friends.offer.message')}
      </Text>
      <ButtonGroup>
        <Button
          small
          needsNetwork
          variant="outlined"
          label={t('friends.offer.no')}
          onPress={() => onAnswer(false)}
        />
        <Button
          small
          needsNetwork
          variant="accent"
          label={t('friends.offer.yes')}
          onPress={() => onAnswer(true)}
        />
      </ButtonGroup>
    </View>
  )
}

const useStyles = makeStyles(({ colors, margin }) => ({
  card: { backgroundColor: colors.accentTint, gap: 4, padding: margin },
  message: { marginBottom: 8 },
}))
