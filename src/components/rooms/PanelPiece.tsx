import {
  type Piece,
  removePiece,
  setBikeNumber,
  setMarkerWidth,
} from '@nabda/core/rules/layoutEdits'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../common/Button'
import ButtonGroup from '../common/ButtonGroup'
import InputFrame from '../common/InputFrame'
import Sheet from '../common/Sheet'
import Stepper from '../common/Stepper'
import FormBikeNumber from './FormBikeNumber'
import type { LayoutEditor } from './useLayoutEditor'

type Props = { editor: LayoutEditor; piece: Piece }

/** What can be done with the selected bike or marker. */
export default function PanelPiece({ editor, piece }: Props): ReactElement {
  const { layout, apply } = editor
  const { t } = useTranslation()
  const [numbering, setNumbering] = useState(false)
  const isMarker = 'kind' in piece
  const name = isMarker
    ? t(`classes.room.markers.${piece.kind}`)
    : t('common.bike', { number: piece.number })
  return (
    <>
      <InputFrame label={t('rooms.editor.moveHint', { name })}>
        <ButtonGroup>
          {!isMarker && (
            <Button
              small
              variant="grey"
              label={t('rooms.editor.number')}
              onPress={() => setNumbering(true)}
            />
          )}
          <Button
            small
            variant="danger"
            label={t('common.remove')}
            disabled={!isMarker && layout.bikes.length === 1}
            onPress={() => apply(removePiece(layout, piece))}
          />
          <Button small variant="outlined" label={t('common.done')} onPress={editor.deselect} />
        </ButtonGroup>
      </InputFrame>
      {isMarker && piece.kind === 'podium' && (
        <Stepper
          label={t('rooms.editor.width')}
          value={piece.width}
          min={1}
          max={layout.cols}
          onChange={(width) => apply(setMarkerWidth(layout, piece, width))}
        />
      )}
      {!isMarker && (
        <Sheet visible={numbering} title={name} onClose={() => setNumbering(false)}>
          <FormBikeNumber
            number={piece.number}
            onSave={(number) => {
              apply(setBikeNumber(layout, piece, number))
              setNumbering(false)
            }}
          />
        </Sheet>
      )}
    </>
  )
}
