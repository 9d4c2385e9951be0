import type { Input } from '@nabda/core/contract'
import { roomName, type StudioRoom } from '@nabda/core/contract/studio/rooms'
import { skipToken } from '@reduxjs/toolkit/query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/common/Button'
import FieldText from '../../components/common/FieldText'
import GuardUnsaved from '../../components/common/GuardUnsaved'
import ButtonUndo from '../../components/rooms/ButtonUndo'
import PanelLayout from '../../components/rooms/PanelLayout'
import ScreenRoom from '../../components/rooms/ScreenRoom'
import { useLayoutEditor } from '../../components/rooms/useLayoutEditor'
import { countRiders } from '../../components/schedule/impact'
import SheetImpact from '../../components/schedule/SheetImpact'
import ButtonRetire from '../../components/studio/ButtonRetire'
import { useCloseScreen } from '../../global/hooks/useAppNavigation'
import { useToast } from '../../global/hooks/useToast'
import { useZodForm } from '../../global/hooks/useZodForm'
import {
  useLazyPreviewSaveRoomQuery,
  usePreviewSaveRoomQuery,
  useRetireRoomMutation,
  useSaveRoomMutation,
} from '../../redux/rooms/endpoints'

type Props = { room: StudioRoom }

export default function RoomForm({ room }: Props): ReactElement {
  const { t } = useTranslation()
  const closeScreen = useCloseScreen()
  const toast = useToast()
  const form = useZodForm(roomName, { name: room.name })
  const editor = useLayoutEditor(room, ({ id }) =>
    room.bikes.some((bike) => bike.id === id && !bike.inService),
  )
  const [asking, setAsking] = useState<Input<'saveRoom'> | null>(null)
  const [fetchPreview] = useLazyPreviewSaveRoomQuery()
  const preview = usePreviewSaveRoomQuery(asking ?? skipToken)
  const [saveRoom] = useSaveRoomMutation()
  const [retire, retiring] = useRetireRoomMutation()
  const params = { id: room.id }
  const isLeaving =
    form.formState.isSubmitting || asking !== null || retiring.isLoading || retiring.isSuccess

  async function leaveAfter(
    write: { unwrap: () => Promise<unknown> },
    news: string,
  ): Promise<void> {
    await write.unwrap()
    toast.show(news)
    closeScreen()
  }

  const submit = form.submit(async ({ name }) => {
    const request = { params, body: { ...editor.layout, name, revision: room.revision } }
    if (countRiders(await fetchPreview(request).unwrap()) > 0) setAsking(request)
    else await leaveAfter(saveRoom(request), t('common.saved'))
  })

  return (
    <ScreenRoom
      title={t('rooms.edit')}
      subtitle={t('rooms.bikeCount', { count: editor.layout.bikes.length })}
      floor={editor.floor}
      actions={<ButtonUndo editor={editor} />}
      footer={<Button needsNetwork label={t('rooms.save')} onPress={submit} />}>
      <PanelLayout editor={editor} />
      <FieldText control={form.control} name="name" kind="name" label={t('rooms.name')} />
      <ButtonRetire
        label={t('rooms.remove.action')}
        question={t('studio.removeQuestion', { name: room.name })}
        message={t('rooms.remove.message')}
        onConfirm={() => leaveAfter(retire({ params }), t('rooms.remove.done'))}
      />
      <GuardUnsaved when={(form.unsaved || editor.isEdited) && !isLeaving} />
      <SheetImpact
        visible={asking !== null}
        title={t('schedule.edit.title')}
        preview={preview}
        confirmLabel={t('schedule.edit.confirm')}
        cancelLabel={t('common.unsaved.keep')}
        onClose={() => setAsking(null)}
        onConfirm={() => asking && leaveAfter(saveRoom(asking), t('common.saved'))}
      />
    </ScreenRoom>
  )
}
