import type { DeletionCost } from '@nabda/core/contract/account'
import { embed } from '@nabda/core/format/text'
import { formatDate } from '@nabda/core/format/time'
import { type Page, pagePaths, type Visit } from './page'

const action = pagePaths.deletion

export function addressPage({ t }: Visit, value = ''): Page {
  const label = t('account.deletion.email')
  return {
    paragraphs: [t('account.deletion.lead'), t('account.deletion.kept'), t('account.deletion.how')],
    form: {
      action,
      field: { name: 'email', value, label, inputMode: 'email', autoComplete: 'email' },
      button: t('account.deletion.sendCode'),
    },
  }
}

export function codePage({ t, language }: Visit, email: string): Page {
  const label = t('account.deletion.code')
  return {
    heading: t('account.deletion.checkMail'),
    paragraphs: [t('account.deletion.codeSent', { email: embed(email, language) })],
    form: {
      action,
      kept: { name: 'email', value: email },
      field: {
        name: 'code',
        value: '',
        label,
        inputMode: 'numeric',
        autoComplete: 'one-time-code',
      },
      button: t('account.deletion.continue'),
    },
    wayBack: t('account.deletion.startAgain'),
  }
}

export function confirmPage({ t, language }: Visit, cost: DeletionCost, proof: string): Page {
  const { membershipEndsAt, hasPendingOrder } = cost
  const points = (['credits', 'bookings', 'waitlists'] as const)
    .filter((loss) => cost[loss] > 0)
    .map((loss) => t(`account.deletion.${loss}`, { count: cost[loss] }))
  if (membershipEndsAt) {
    points.unshift(
      t('account.deletion.membership', { date: formatDate(membershipEndsAt, language) }),
    )
  }
  if (hasPendingOrder) points.push(t('account.deletion.pendingOrder'))
  return {
    heading: t('account.deletion.sure'),
    points,
    paragraphs: [t('account.deletion.final')],
    form: {
      action,
      kept: { name: 'proof', value: proof },
      button: t('account.deletion.confirm'),
      cancelButton: t('account.deletion.keep'),
      danger: true,
    },
  }
}

export function endPage(
  { t }: Visit,
  end: 'deleted' | 'cancelled' | 'noAccount' | 'lastStaff',
): Page {
  return {
    heading: t(`account.deletion.${end}.heading`),
    paragraphs: [t(`account.deletion.${end}.text`)],
    wayBack: end === 'noAccount' ? t('account.deletion.startAgain') : undefined,
  }
}
