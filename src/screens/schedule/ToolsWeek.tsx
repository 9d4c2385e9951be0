import type { DateRange } from '@nabda/core/contract/classes'
import type { StudioDate } from '@nabda/core/rules/time'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import CalendarOff from 'lucide-react-native/icons/calendar-off'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Button from '../../components/common/Button'
import ButtonGroup from '../../components/common/ButtonGroup'
import ButtonIcon from '../../components/common/ButtonIcon'
import Row from '../../components/common/Row'
import Sheet from '../../components/common/Sheet'
import SheetCloseDates from './SheetCloseDates'
import SheetSwap from './SheetSwap'

type Props = {
  /** The days of the week on show that are still to come, or else today. */
  days: DateRange
  today: StudioDate
  onCopy: () => void
  onAdd: () => void
}

/** The foot of the schedule: the two everyday actions, and a menu of the rarer ones. */
export default function ToolsWeek({ days, today, onCopy, onAdd }: Props): ReactElement {
  const { t } = useTranslation()
  const [open, setOpen] = useState<'menu' | 'swap' | 'close' | null>(null)
  const close = (): void => setOpen(null)
  return (
    <View style={styles.tools}>
      <ButtonIcon
        filled
        icon={Ellipsis}
        label={t('schedule.more')}
        onPress={() => setOpen('menu')}
      />
      <View style={styles.main}>
        <ButtonGroup>
          <Button small variant="outlined" label={t('schedule.copy.title')} onPress={onCopy} />
          <Button small label={t('schedule.add')} onPress={onAdd} />
        </ButtonGroup>
      </View>
      <Sheet flush visible={open === 'menu'} title={t('schedule.more')} onClose={close}>
        <Row
          icon={ArrowLeftRight}
          title={t('schedule.swap.title')}
          detail={t('schedule.swap.detail')}
          onPress={() => setOpen('swap')}
        />
        <Row
          icon={CalendarOff}
          title={t('schedule.close.title')}
          detail={t('schedule.close.detail')}
          onPress={() => setOpen('close')}
        />
      </Sheet>
      <SheetSwap visible={open === 'swap'} days={days} today={today} onClose={close} />
      <SheetCloseDates visible={open === 'close'} from={days.from} today={today} onClose={close} />
    </View>
  )
}

const styles = StyleSheet.create({ tools: { flexDirection: 'row', gap: 8 }, main: { flex: 1 } })
