import type { LucideIcon } from 'lucide-react-native'
import type { ComponentProps, ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { makeStyles } from '../../global/theme/makeStyles'
import Button from './Button'
import Icon from './Icon'
import Text from './Text'

type Props = {
  icon: LucideIcon
  title: string
  /** What to do next. */
  message?: string
  action?: ComponentProps<typeof Button>
  children?: ReactNode
}

export default function StateEmpty({
  icon,
  title,
  message,
  action,
  children,
}: Props): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.state}>
      <View style={styles.ring}>
        <Icon icon={icon} size={28} />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text variant="small" color="quiet" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  )
}

const useStyles = makeStyles(({ colors, margin }) => ({
  state: {
    alignItems: 'center',
    alignSelf: 'center',
    flexGrow: 1,
    gap: 8,
    justifyContent: 'center',
    maxWidth: 360,
    paddingHorizontal: margin,
    paddingVertical: 32,
    width: '100%',
  },
  ring: {
    alignItems: 'center',
    borderColor: colors.hairline,
    borderRadius: 36,
    borderWidth: 2,
    height: 72,
    justifyContent: 'center',
    marginBottom: 8,
    width: 72,
  },
  action: { marginTop: 12, minWidth: 180 },
}))
