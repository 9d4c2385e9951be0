import type { ReactElement } from 'react'
import { View } from 'react-native'
import Checkbox from './Checkbox'
import Chip from './Chip'
import Inline from './Inline'

export type Option<Value> = { value: Value; label: string; detail?: string; disabled?: boolean }

type Props<Value> = {
  /** What is being chosen, for screen readers. */
  label: string
  options: readonly Option<Value>[]
  value: Value | null | undefined
  onChange: (value: Value) => void
  /** Chips that wrap, in place of a list of radio buttons. */
  chips?: boolean
}

/** One of several. */
export default function Choices<Value>({
  label,
  options,
  value,
  onChange,
  chips,
}: Props<Value>): ReactElement {
  const Group = chips ? Inline : View
  return (
    <Group role="radiogroup" aria-label={label}>
      {options.map(({ value: own, ...option }) =>
        chips ? (
          <Chip
            key={String(own)}
            role="radio"
            {...option}
            selected={own === value}
            onPress={() => onChange(own)}
          />
        ) : (
          <Checkbox
            key={String(own)}
            role="radio"
            {...option}
            value={own === value}
            onChange={() => onChange(own)}
          />
        ),
      )}
    </Group>
  )
}
