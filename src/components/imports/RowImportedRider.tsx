import type { ImportedRider } from '@nabda/core/contract/studio/imports'
import { UNLIMITED } from '@nabda/core/rules/orders'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import Inline from '../common/Inline'
import Tag from '../common/Tag'
import Text from '../common/Text'
import RowRider from '../riders/RowRider'

type Props = { rider: ImportedRider }

export default function RowImportedRider({ rider }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { row, credits, expiresOn, outcome } = rider
  const lot =
    credits === UNLIMITED ? t('imports.membership') : t('common.credits', { count: credits })
  return (
    <RowRider rider={rider} value={t('imports.row', { row })}>
      <Inline>
        <Text variant="label">
          {expiresOn
            ? t('imports.lotUntil', { lot, date: format.date(expiresOn) })
            : t('imports.noCredits')}
        </Text>
        {outcome !== 'created' && <Tag label={t(`imports.outcomes.${outcome}`)} />}
      </Inline>
    </RowRider>
  )
}
