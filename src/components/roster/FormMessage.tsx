import { classMessage, type Roster } from '@nabda/core/contract/studio/roster'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { z } from 'zod'
import { useZodForm } from '../../global/hooks/useZodForm'
import Button from '../common/Button'
import FieldCheckbox from '../common/FieldCheckbox'
import FieldText from '../common/FieldText'
import GuardUnsaved from '../common/GuardUnsaved'
import { ridingIn } from './seats'

type Props = { roster: Roster; onSend: (message: z.output<typeof classMessage>) => unknown }

export default function FormMessage({ roster, onSend }: Props): ReactElement {
  const { t } = useTranslation()
  const form = useZodForm(classMessage, { text: '', includeWaitlist: false })
  const { control } = form
  const includeWaitlist = useWatch({ control, name: 'includeWaitlist' })
  const count = ridingIn(roster).length + (includeWaitlist ? roster.waitlist.length : 0)
  return (
    <>
      <FieldText
        multiline
        control={control}
        name="text"
        label={t('roster.message.label')}
        hint={t('roster.message.hint')}
      />
      {roster.waitlist.length > 0 && (
        <FieldCheckbox
          control={control}
          name="includeWaitlist"
          label={t('roster.message.waitlist')}
        />
      )}
      <Button
        needsNetwork
        disabled={count === 0}
        label={t('roster.message.send', { count })}
        onPress={form.submit(onSend)}
      />
      <GuardUnsaved when={form.unsaved} />
    </>
  )
}
