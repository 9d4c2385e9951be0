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
import { useToast } from '../../global/hooks/useToast'
import { useZodForm } from '../../global/hooks/useZodForm'
import type { ScreenProps } from '../../global/routes'
import { useCreateRoomMutation } from '../../redux/rooms/endpoints'

const MOST_ROWS = 12

/** A new room starts as so many bikes in so many rows, and can then be arranged by hand. */
export default function RoomNew({ navigation }: ScreenProps<'RoomNew'>): ReactElement {
  const { t } = useTranslation()
  const toast = useToast()
  const form = useZodForm(roomName, { name: t('rooms.usualName') })
  const [bikes, setBikes] = useState(24)
  const [wantedRows, setRows] = useState(4)
  const [byHand, setByHand] = useState(false)
  const rowLimits = { min: Math.ceil(bikes / MAX_GRID_SIDE), max: Math.min(bikes, MOST_ROWS) }
  const rows = Math.min(Math.max(wantedRows, rowLimits.min), rowLimits.max)
  const editor = useLayoutEditor(useMemo(() => quickLayout(bikes, rows), [bikes, rows]))
  const [create] = useCreateRoomMutation()

  const submit = form.submit(async ({ name }) => {
    await create({ body: { ...editor.layout, name } }).unwrap()
    toast.show(t('common.saved'))
    navigation.goBack()
  })

  return (
    <ScreenRoom
      title={t('rooms.new')}
      subtitle={t('rooms.bikeCount', { count: editor.layout.bikes.length })}
      floor={byHand ? editor.floor : { room: editor.layout, bikes: editor.floor.bikes }}
      actions={byHand && <ButtonUndo editor={editor} />}
      footer={<Button needsNetwork label={t('rooms.save')} onPress={submit} />}>
      {byHand ? (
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
          <Button
            small
            variant="grey"
            icon={Move}
            label={t('rooms.quick.byHand')}
            onPress={() => setByHand(true)}
          />
        </>
      )}
      <FieldText control={form.control} name="name" kind="name" label={t('rooms.name')} />
      <GuardUnsaved when={form.unsaved || (editor.isEdited && !form.formState.isSubmitting)} />
    </ScreenRoom>
  )
}
