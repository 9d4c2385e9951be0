import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { makeStyles } from '../../global/theme/makeStyles'
import Button from '../common/Button'
import Icon from '../common/Icon'
import Row from '../common/Row'
import Text from '../common/Text'
import type { OpeningStep } from './opening'

type Props = { steps: OpeningStep[]; onOpen: (screen: OpeningStep['screen']) => void }

/** The steps to opening. Any can be taken, and the first that is left has the button. */
export default function ListOpening({ steps, onOpen }: Props): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const next = steps.find((step) => !step.done)
  return (
    <>
      {steps.map((step, index) => (
        <View key={step.name} style={styles.step}>
          <Row
            title={t(`studio.opening.${step.name}.title`)}
            detail={step.done ? t('common.done') : t(`studio.opening.${step.name}.detail`)}
            onPress={step === next ? undefined : () => onOpen(step.screen)}
            leading={
              <View aria-hidden style={[styles.ring, step.done && styles.done]}>
                {step.done ? (
                  <Icon icon={Check} size={18} color="surface" />
                ) : (
                  <Text fixed variant="subheading">
                    {index + 1}
                  </Text>
                )}
              </View>
            }
          />
          {step === next && (
            <Button
              label={t(`studio.opening.${step.name}.action`)}
              onPress={() => onOpen(step.screen)}
              style={styles.action}
            />
          )}
        </View>
      ))}
    </>
  )
}

const useStyles = makeStyles(({ colors, margin }) => ({
  step: { borderBottomColor: colors.hairline, borderBottomWidth: 1 },
  ring: {
    alignItems: 'center',
    borderColor: colors.ink,
    borderRadius: 18,
    borderWidth: 2,
    height: 36,
    justifyContent: 'center',
    width: 36,
  },
  done: { backgroundColor: colors.ink },
  action: { marginBottom: 16, marginHorizontal: margin },
}))
