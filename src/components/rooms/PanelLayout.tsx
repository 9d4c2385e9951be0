import { MAX_GRID_SIDE } from '@nabda/core/rules/layout'
import {
  emptyLines,
  numberInOrder,
  type PieceKind,
  resizeGrid,
} from '@nabda/core/rules/layoutEdits'
import ListOrdered from 'lucide-react-native/icons/list-ordered'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../common/Button'
import type { Option } from '../common/Choices'
import Divider from '../common/Divider'
import InputSelect from '../common/InputSelect'
import Stepper from '../common/Stepper'
import PanelPiece from './PanelPiece'
import type { LayoutEditor } from './useLayoutEditor'

type Props = { editor: LayoutEditor }

const markerKinds = ['podium', 'fan', 'door'] as const

/** The room editor's controls. */
export default function PanelLayout({ editor }: Props): ReactElement {
  const { layout, selected, apply } = editor
  const { t } = useTranslation()
  const tools: Option<PieceKind>[] = [
    { value: 'bike', label: t('rooms.editor.bike') },
    ...markerKinds.map((kind) => ({ value: kind, label: t(`classes.room.markers.${kind}`) })),
  ]
  return (
    <>
      {selected ? (
        <PanelPiece editor={editor} piece={selected} />
      ) : (
        <InputSelect
          look="chips"
          label={t('rooms.editor.addHint')}
          hint={t('rooms.editor.selectHint')}
          options={tools}
          value={editor.tool}
          onChange={editor.setTool}
        />
      )}
      <Divider />
      {(['cols', 'rows'] as const).map((side) => (
        <Stepper
          key={side}
          label={t(`rooms.editor.${side}`)}
          value={layout[side]}
          min={layout[side] - emptyLines(layout, side).length}
          max={MAX_GRID_SIDE}
          onChange={(size) => apply(resizeGrid(layout, side, size))}
        />
      ))}
      <Button
        small
        variant="grey"
        icon={ListOrdered}
        label={t('rooms.editor.numberInOrder')}
        onPress={() => apply(numberInOrder(layout))}
      />
    </>
  )
}
