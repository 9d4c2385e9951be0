import type { ReactElement } from 'react'
import { useLayout } from '../../global/hooks/useLayout'
import { useTheme } from '../../global/hooks/useTheme'
import Text from '../common/Text'

type Props = { name: string; align?: 'center' }

/** The approximate width of an upper-case letter in the `display` variant, in points. */
const DISPLAY_LETTER_WIDTH = 28

/** A class name in display type, or smaller where a word would otherwise break across lines. */
export default function TitleClass({ name, align }: Props): ReactElement {
  const { margin } = useTheme()
  const { cramped, textScale, width } = useLayout()
  const maxWordLength = Math.max(...name.split(' ').map((word) => word.length))
  const fits = maxWordLength * DISPLAY_LETTER_WIDTH * textScale <= width - 2 * margin
  return (
    <Text role="heading" variant={fits && !cramped ? 'display' : 'title'} align={align}>
      {name}
    </Text>
  )
}
