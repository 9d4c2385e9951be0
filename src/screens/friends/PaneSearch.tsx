import { friendCode, type FriendLookup, type FriendMatch } from '@nabda/core/contract/friends'
import { parsePhone } from '@nabda/core/rules/typing'
import Search from 'lucide-react-native/icons/search'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import { z } from 'zod'
import Button from '../../components/common/Button'
import FieldText from '../../components/common/FieldText'
import RowMatch from '../../components/friends/RowMatch'
import { useToast } from '../../global/hooks/useToast'
import { useZodForm } from '../../global/hooks/useZodForm'
import { makeStyles } from '../../global/theme/makeStyles'
import {
  useFindFriendMutation,
  useListFriendsQuery,
  useRequestFriendMutation,
} from '../../redux/friends/endpoints'

/** A friend code starts with a letter, so nothing reads as both. */
function toLookup(typed: string): FriendLookup {
  const phone = parsePhone(typed)
  return phone ? { phone } : { friendCode: friendCode.safeParse(typed).data }
}

const searchForm = z.object({
  lookup: z
    .string()
    .transform(toLookup)
    .refine((lookup) => lookup.phone ?? lookup.friendCode, 'friends.search.unreadable'),
})

type Result = { lookup: FriendLookup; match: FriendMatch | null; friendCount: number }

export default function PaneSearch(): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const toast = useToast()
  const [findFriend] = useFindFriendMutation()
  const [requestFriend] = useRequestFriendMutation()
  const [result, setResult] = useState<Result | null>(null)
  const form = useZodForm(searchForm, { lookup: '' })
  const friendCount = useListFriendsQuery().data?.friends.length ?? 0
  // A match has no rider id, so any new friend may be the rider whose answer was pending.
  const isResultStale = result?.match?.relation === 'outgoing' && friendCount > result.friendCount

  const search = form.submit(async ({ lookup }) => {
    setResult(null)
    const { match } = await findFriend({ body: lookup }).unwrap()
    Keyboard.dismiss()
    setResult({ lookup, friendCount, match })
  })

  async function ask(lookup: FriendLookup): Promise<void> {
    const { rider, status } = await requestFriend({ body: lookup }).unwrap()
    const isFriend = status === 'accepted'
    setResult({
      lookup,
      friendCount,
      match: { ...rider, relation: isFriend ? 'friend' : 'outgoing' },
    })
    form.reset()
    toast.show(t(`friends.requests.${isFriend ? 'nowFriends' : 'sent'}`, { name: rider.firstName }))
  }

  return (
    <>
      <View style={styles.form}>
        <FieldText
          control={form.control}
          name="lookup"
          kind="code"
          label={t('friends.search.label')}
          hint={t('friends.search.hint')}
          autoComplete="off"
          enterKeyHint="search"
          onSubmitEditing={() => void search()}
        />
        <Button
          needsNetwork
          icon={Search}
          label={t('friends.search.action')}
          busy={form.formState.isSubmitting}
          onPress={search}
        />
      </View>
      {result && !isResultStale && (
        <RowMatch match={result.match} onAsk={() => ask(result.lookup)} />
      )}
    </>
  )
}

const useStyles = makeStyles(({ margin }) => ({ form: { gap: 16, padding: margin } }))
