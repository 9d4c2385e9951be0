import type { Role } from '@nabda/core/contract/account'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../common/Button'
import Choices from '../common/Choices'
import Note from '../common/Note'

type Props = { current: Role; ownAccount: boolean; onSave: (role: Role) => unknown }

const ROLES = ['rider', 'instructor', 'staff'] as const

export default function FormRole({ current, ownAccount, onSave }: Props): ReactElement {
  const { t } = useTranslation()
  const [role, setRole] = useState(current)
  const options = ROLES.map((value) => ({
    value,
    label: t(`riders.roles.${value}.name`),
    detail: t(`riders.roles.${value}.can`),
  }))
  return (
    <>
      <Choices label={t('riders.role')} options={options} value={role} onChange={setRole} />
      {ownAccount && role !== current && <Note tone="warning" text={t('riders.ownRole')} />}
      <Button
        needsNetwork
        disabled={role === current}
        label={t('common.save')}
        onPress={() => onSave(role)}
      />
    </>
  )
}
