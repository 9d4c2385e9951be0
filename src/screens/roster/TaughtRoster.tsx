import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import Loaded from '../../components/common/Loaded'
import Screen from '../../components/common/Screen'
import Sheet from '../../components/common/Sheet'
import FormPlaylist from '../../components/roster/FormPlaylist'
import PanesTaught from '../../components/roster/PanesTaught'
import { useClassLine } from '../../components/roster/useClassLine'
import { useNow } from '../../global/hooks/useNow'
import { useToast } from '../../global/hooks/useToast'
import type { ScreenProps } from '../../global/routes'
import { useEditPlaylistMutation, useReadTaughtRosterQuery } from '../../redux/roster/endpoints'

export default function TaughtRoster({ route }: ScreenProps<'TaughtRoster'>): ReactElement {
  const params = { id: route.params.classId }
  const { t } = useTranslation()
  const toast = useToast()
  const query = useReadTaughtRosterQuery({ params })
  const subtitle = useClassLine(query.data?.class, useNow())
  const [editPlaylist] = useEditPlaylistMutation()
  const [editing, setEditing] = useState(false)
  return (
    <Screen wide body="fixed" title={t('roster.title')} subtitle={subtitle} query={query}>
      <Loaded query={query}>
        {(roster) => (
          <>
            <PanesTaught
              query={query}
              roster={roster}
              onEditPlaylist={
                roster.class.status === 'scheduled' ? () => setEditing(true) : undefined
              }
            />
            <Sheet
              visible={editing}
              title={t('roster.teaching.playlist')}
              onClose={() => setEditing(false)}>
              <FormPlaylist
                session={roster.class}
                onSave={async (body) => {
                  await editPlaylist({ params, body }).unwrap()
                  setEditing(false)
                  toast.show(t('roster.teaching.playlistSaved'))
                }}
              />
            </Sheet>
          </>
        )}
      </Loaded>
    </Screen>
  )
}
