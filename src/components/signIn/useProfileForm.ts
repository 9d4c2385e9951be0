import { type User, profileFields } from '@nabda/core/contract/account'
import { formatPhone } from '@nabda/core/format/text'
import { MINIMUM_AGE, ageAt } from '@nabda/core/rules/eligibility'
import type { z } from 'zod'
import { useNow } from '../../global/hooks/useNow'
import { type ZodForm, useZodForm } from '../../global/hooks/useZodForm'

export type ProfileForm = ZodForm<z.input<typeof profileFields>, z.output<typeof profileFields>>

export function useProfileForm(user: User, { isDobEditable = true } = {}): ProfileForm {
  const now = useNow()
  const { dob, womanConfirmed } = profileFields.shape
  const schema = profileFields.extend({
    dob: isDobEditable
      ? dob.refine((date) => ageAt(date, now) >= MINIMUM_AGE, 'signIn.profile.tooYoung')
      : dob,
    womanConfirmed: womanConfirmed.refine(Boolean, 'signIn.profile.mustConfirm'),
  })
  return useZodForm(schema, {
    firstName: user.firstName ?? '',
    lastName: user.lastName ?? '',
    phone: user.phone ? formatPhone(user.phone, 'en') : '',
    dob: user.dob ?? '',
    emergencyContact: user.emergencyContact ?? '',
    womanConfirmed: user.womanConfirmed,
  })
}
