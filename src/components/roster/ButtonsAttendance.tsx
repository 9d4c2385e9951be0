import type { Attendance, RosterEntry } from '@nabda/core/contract/studio/roster'
import Check from 'lucide-react-native/icons/check'
import Undo from 'lucide-react-native/icons/undo-2'
import UserX from 'lucide-react-native/icons/user-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { makeStyles } from '../../global/theme/makeStyles'
import Button from '../common/Button'
import ButtonIcon from '../common/ButtonIcon'
import Icon from '../common/Icon'
import Text from '../common/Text'

type Props = {
  name: string
  status: RosterEntry['status']
  noShowsOpen: boolean
  onMark: (status: Attendance) => unknown
}

const DOUBLE_TAP_INTERVAL_MS = 600

/** What replaces "Check in" is no button, so that a double tap cannot undo itself. */
export default function ButtonsAttendance({
  name,
  status,
  noShowsOpen,
  onMark,
}: Props): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const marked = status !== 'booked'
  const missed = status === 'no_show'

  // Undo and no-show share one button. It stays busy so that a double tap cannot trigger both.
  function toggleMark(): Promise<unknown> {
    const minimumDelay = new Promise<void>((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS))
    return Promise.all([onMark(marked ? 'booked' : 'no_show'), minimumDelay])
  }

  return (
    <>
      {(marked || noShowsOpen) && (
        <ButtonIcon
          needsNetwork
          color="quiet"
          directional={marked}
          icon={marked ? Undo : UserX}
          label={t(marked ? 'roster.undoFor' : 'roster.noShowFor', { name })}
          onPress={toggleMark}
        />
      )}
      {marked ? (
        <View style={[styles.mark, missed && styles.missed]}>
          {!missed && <Icon icon={Check} size={16} />}
          <Text variant="small" weight="bold" color={missed ? 'danger' : 'ink'}>
            {t(missed ? 'roster.status.no_show' : 'roster.in')}
          </Text>
        </View>
      ) : (
        <Button
          small
          needsNetwork
          label={t('roster.checkIn')}
          spokenLabel={t('roster.checkInFor', { name })}
          onPress={() => onMark('attended')}
        />
      )}
    </>
  )
}

const useStyles = makeStyles(({ colors, radius, target }) => ({
  mark: {
    alignItems: 'center',
    backgroundColor: colors.fill,
    borderRadius: radius.button,
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    minHeight: target,
    minWidth: 84,
    paddingHorizontal: 8,
  },
  missed: { backgroundColor: colors.dangerTint },
}))
