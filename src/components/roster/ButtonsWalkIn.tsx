import type { WalkInCheck } from '@nabda/core/contract/studio/roster'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useChangeAnnouncement } from '../../global/hooks/useAnnouncement'
import Button from '../common/Button'
import ButtonGroup from '../common/ButtonGroup'
import Inline from '../common/Inline'
import Note from '../common/Note'
import Text from '../common/Text'

type Props = {
  check: WalkInCheck
  bikeNumber: number
  /** The bike that staff selected. It differs from `bikeNumber` once that bike is unavailable. */
  selectedNumber?: number
  onBook: (useTrial: boolean) => unknown
  onSell: () => void
}

/** What would pay, and the ways on: her credit, her trial, or a sale. */
export default function ButtonsWalkIn(props: Props): ReactElement {
  const { check, bikeNumber, selectedNumber = bikeNumber, onBook, onSell } = props
  const { t } = useTranslation()
  const { paidWith, trialAvailable, balance } = check
  const payment = paidWith ?? (trialAvailable ? 'trial' : 'nothing')
  const bikeLabel = t('common.bike', { number: bikeNumber })
  useChangeAnnouncement(bikeLabel)
  return (
    <>
      {selectedNumber !== bikeNumber && (
        <Note
          tone="warning"
          text={t('roster.walkIn.bikeReplaced', { from: selectedNumber, to: bikeNumber })}
        />
      )}
      <Inline spread>
        <Text variant="heading">{bikeLabel}</Text>
        <Text variant="small">
          {t(`roster.walkIn.pays.${payment}`, { remaining: balance - 1 })}
        </Text>
      </Inline>
      <ButtonGroup>
        {!paidWith && (
          <Button
            variant={trialAvailable ? 'outlined' : 'solid'}
            label={t('riders.sell')}
            onPress={onSell}
          />
        )}
        {trialAvailable && (
          <Button
            needsNetwork
            variant={paidWith ? 'outlined' : 'solid'}
            label={t('roster.walkIn.useTrial')}
            onPress={() => onBook(true)}
          />
        )}
        {paidWith ? (
          <Button needsNetwork label={t('roster.walkIn.book')} onPress={() => onBook(false)} />
        ) : null}
      </ButtonGroup>
    </>
  )
}
