import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import Scan from 'lucide-react-native/icons/scan'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useLayout } from '../../global/hooks/useLayout'
import { makeStyles } from '../../global/theme/makeStyles'
import ButtonIcon from '../common/ButtonIcon'
import Text from '../common/Text'

type Props = { onZoom: (factor: number) => void }

export const ZOOM_BAR_HEIGHT = 45
const STEP = 1.4

/** All that a pinch does, for one finger or a screen reader. */
export default function RoomZoom({ onZoom }: Props): ReactElement {
  const { t } = useTranslation()
  const { textScale } = useLayout()
  const styles = useStyles()
  return (
    <View style={styles.bar}>
      {textScale < 1.2 && (
        <Text variant="caption" color="quiet" style={styles.hint}>
          {t('classes.room.zoomHint')}
        </Text>
      )}
      <ButtonIcon icon={Scan} label={t('classes.room.showAll')} onPress={() => onZoom(0)} />
      <ButtonIcon icon={Minus} label={t('classes.room.zoomOut')} onPress={() => onZoom(1 / STEP)} />
      <ButtonIcon icon={Plus} label={t('classes.room.zoomIn')} onPress={() => onZoom(STEP)} />
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    borderTopColor: colors.hairline,
    borderTopWidth: 1,
    flexDirection: 'row',
    height: ZOOM_BAR_HEIGHT,
    justifyContent: 'flex-end',
    paddingEnd: 4,
    paddingStart: 16,
  },
  hint: { flex: 1 },
}))
