import type { Role } from '@nabda/core/contract/account'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Inline from '../common/Inline'
import Tag from '../common/Tag'

type Props = { role: Role; deactivated: boolean }

export default function TagsStanding({ role, deactivated }: Props): ReactElement | null {
  const { t } = useTranslation()
  if (role === 'rider' && !deactivated) return null
  return (
    <Inline gap={4}>
      {role !== 'rider' && <Tag label={t(`riders.roles.${role}.name`)} />}
      {deactivated && <Tag tone="danger" label={t('riders.deactivate.tag')} />}
    </Inline>
  )
}
