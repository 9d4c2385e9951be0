import { playlistFields } from '@nabda/core/contract/studio/schedule'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { z } from 'zod'
import { useZodForm } from '../../global/hooks/useZodForm'
import Button from '../common/Button'
import FieldText from '../common/FieldText'
import GuardUnsaved from '../common/GuardUnsaved'
import FieldGenres from '../schedule/FieldGenres'

type Playlist = z.output<typeof playlistFields>

type Props = { session: Playlist; onSave: (playlist: Playlist) => unknown }

export default function FormPlaylist({ session, onSave }: Props): ReactElement {
  const { t } = useTranslation()
  const form = useZodForm(playlistFields, session)
  return (
    <>
      <FieldText control={form.control} name="playlistTitle" label={t('schedule.form.playlist')} />
      <FieldGenres control={form.control} name="playlistTags" />
      <Button needsNetwork label={t('common.save')} onPress={form.submit(onSave)} />
      <GuardUnsaved when={form.unsaved} />
    </>
  )
}
