import type { ReactElement } from 'react'
import { type Setting, useSetting } from '../setting'

type Props<Value> = {
  label: string
  setting: Setting<Value>
  options: readonly (readonly [value: NoInfer<Value>, label: string])[]
}

/** One switch of the panel. */
export default function Segments<Value>({ label, setting, options }: Props<Value>): ReactElement {
  const chosen = useSetting(setting)
  return (
    <div className="segments" role="group" aria-label={label}>
      <span>{label}</span>
      <div>
        {options.map(([value, text]) => (
          <button key={text} aria-pressed={value === chosen} onClick={() => setting.set(value)}>
            {text}
          </button>
        ))}
      </div>
    </div>
  )
}
