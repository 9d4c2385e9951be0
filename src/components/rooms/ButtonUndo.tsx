import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import ButtonIcon from '../common/ButtonIcon'
import type { LayoutEditor } from './useLayoutEditor'

type Props = { editor: LayoutEditor }

export default function ButtonUndo({ editor }: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <ButtonIcon
      directional
      icon={Undo2}
      label={t('rooms.editor.undo')}
      disabled={!editor.isEdited}
      onPress={editor.undo}
    />
  )
}
