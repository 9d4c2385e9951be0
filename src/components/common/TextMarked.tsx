import type { ComponentProps, ReactElement } from 'react'
import Text from './Text'

type Props = Omit<ComponentProps<typeof Text>, 'children'> & { children: string }

/** A sentence in which `<b>…</b>` is bold. No other markup means anything. */
export default function TextMarked({ children, ...props }: Props): ReactElement {
  return (
    <Text {...props}>
      {children.split(/<b>(.*?)<\/b>/).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant={props.variant} color={props.color} weight="bold">
            {part}
          </Text>
        ),
      )}
    </Text>
  )
}
