import { roomName } from '@nabda/core/contract/studio/rooms'
import { MAX_BIKES, MAX_GRID_SIDE } from '@nabda/core/rules/layout'
import { quickLayout } from '@nabda/core/rules/quickLayout'
import Move from 'lucide-react-native/icons/move'
import { type ReactElement, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/common/Button'
import FieldText from '../../components/common/FieldText'
import GuardUnsaved from '../../components/common/GuardUnsaved'
import Stepper from '../../components/common/Stepper'
import ButtonUndo from '../../components/rooms/ButtonUndo'
import PanelLayout from '../../components/rooms/PanelLayout'
import ScreenRoom from '../../components/rooms/ScreenRoom'
import { useLayoutEditor } from '../../components/rooms/useLayoutEditor'
import { useCloseScreen } from '../../global/hooks/useAppNavigation'
import { useToast } from '../../global/hooks/useToast'
import { useZodForm } from '../../global/hooks/useZodForm'
import { useCreateRoomMutation } from '../../redux/rooms/endpoints'

const MAX_ROWS = 12

/** Generates a layout from a bike count and a row count, which can then be edited manually. */
export default function RoomNew(): ReactElement {
  const { t } = useTranslation()
  const closeScreen = useCloseScreen()
  const toast = useToast()
  const form = useZodForm(roomName, { name: t('rooms.usualName') })
  const [bikes, setBikes] = useState(24)
  const [requestedRows, setRows] = useState(4)
  const [isManual, setIsManual] = useState(false)
  const rowLimits = { min: Math.ceil(bikes / MAX_GRID_SIDE), max: Math.min(bikes, MAX_ROWS) }
  const rows = Math.min(Math.max(requestedRows, rowLimits.min), rowLimits.max)
  const editor = useLayoutEditor(useMemo(() => quickLayout(bikes, rows), [bikes, rows]))
  const [create] = useCreateRoomMutation()

  const submit = form.submit(async ({ name }) => {
    await create({ body: { ...editor.layout, name } }).unwrap()
    toast.show(t('common.saved'))
    closeScreen()
  })

  return (
    <ScreenRoom
      title={t('rooms.new')}
      subtitle={t('rooms.bikeCount', { count: editor.layout.bikes.length })}
      floor={isManual ? editor.floor : { room: editor.layout, bikes: editor.floor.bikes }}
      actions={isManual && <ButtonUndo editor={editor} />}
      footer={<Button needsNetwork label={t('rooms.save')} onPress={submit} />}>
      {isManual ? (
        <PanelLayout editor={editor} />
      ) : (
        <>
          <Stepper
            label={t('rooms.quick.bikes')}
            value={bikes}
            min={1}
            max={MAX_BIKES}
            onChange={setBikes}
          />
          <Stepper {...rowLimits} label={t('rooms.quick.rows')} value={rows} onChange={setRows} />
          <Stepper
            label={t('rooms.quick.bikesPerRow')}
            value={Math.ceil(bikes / rows)}
            min={1}
            max={Math.min(MAX_GRID_SIDE, Math.floor(MAX_BIKES / rows))}
            onChange={(bikesPerRow) => setBikes(bikesPerRow * rows)}
          />
          <Button
            small
            variant="grey"
            icon={Move}
            label={t('rooms.quick.byHand')}
            onPress={() => setIsManual(true)}
          />
        </>
      )}
      <FieldText control={form.control} name="name" kind="name" label={t('rooms.name')} />
      <GuardUnsaved when={form.unsaved || (editor.isEdited && !form.formState.isSubmitting)} />
    </ScreenRoom>
  )
}
