import { type ReactElement, useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { type FieldBinding, useField } from '../../global/hooks/useField'
import Inline from '../common/Inline'
import InputText from '../common/InputText'
import Tag from '../common/Tag'

function tagsIn(text: string): string[] {
  return [...new Set(text.split(/[,،;؛]/).map((tag) => tag.trim()))].filter(Boolean)
}

/** A playlist's genre tags, typed as a list. */
export default function FieldGenres<Typed extends FieldValues, Clean>(
  binding: FieldBinding<Typed, Clean>,
): ReactElement {
  const { t } = useTranslation()
  const { value, onChange, onBlur, attach, error } = useField(binding)
  const tags: string[] = value
  const [text, setText] = useState(tags.join(', '))
  return (
    <>
      <InputText
        ref={attach}
        label={t('schedule.form.genres')}
        hint={t('schedule.form.genresHint')}
        error={error && t('schedule.form.genresProblem')}
        value={text}
        onBlur={onBlur}
        onChangeText={(typed) => {
          setText(typed)
          onChange(tagsIn(typed))
        }}
      />
      {tags.length > 0 && (
        <Inline>
          {tags.map((tag) => (
            <Tag key={tag} label={tag} />
          ))}
        </Inline>
      )}
    </>
  )
}
