import type { Friend } from '@nabda/core/contract/friends'
import Ban from 'lucide-react-native/icons/ban'
import UserMinus from 'lucide-react-native/icons/user-minus'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Row from '../../components/common/Row'
import SheetConfirm from '../../components/common/SheetConfirm'
import { useCloseScreen } from '../../global/hooks/useAppNavigation'
import { useToast } from '../../global/hooks/useToast'
import { useBlockRiderMutation, useRemoveFriendMutation } from '../../redux/friends/endpoints'

type Props = { friend: Friend }

/** The two ways to end a friendship. */
export default function PaneParting({ friend }: Props): ReactElement {
  const { t } = useTranslation()
  const toast = useToast()
  const closeScreen = useCloseScreen()
  const [remove] = useRemoveFriendMutation()
  const [block] = useBlockRiderMutation()
  const [chosen, setChosen] = useState<'remove' | 'block' | null>(null)
  const way = chosen ?? 'remove'
  const name = friend.firstName

  async function part(): Promise<void> {
    await { remove, block }[way]({ params: { id: friend.id } }).unwrap()
    toast.show(t(`friends.${way}.done`, { name }))
    closeScreen()
  }

  return (
    <View style={styles.pane}>
      <Row
        danger
        icon={UserMinus}
        title={t('friends.remove.action')}
        onPress={() => setChosen('remove')}
      />
      <Row danger icon={Ban} title={t('friends.block.action')} onPress={() => setChosen('block')} />
      <SheetConfirm
        danger
        visible={chosen !== null}
        title={t(`friends.${way}.title`, { name })}
        message={t(`friends.${way}.message`)}
        confirmLabel={t(`friends.${way}.confirm`, { name })}
        cancelLabel={t('friends.stayFriends')}
        onConfirm={part}
        onClose={() => setChosen(null)}
      />
    </View>
  )
}

const styles = StyleSheet.create({ pane: { paddingTop: 16 } })
