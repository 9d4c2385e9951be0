import { type NewProduct, price, starterProducts } from '@nabda/core/contract/products'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { z } from 'zod'
import { useFormat } from '../../global/hooks/useFormat'
import { useZodForm } from '../../global/hooks/useZodForm'
import { makeStyles } from '../../global/theme/makeStyles'
import Button from '../common/Button'
import FieldText from '../common/FieldText'
import GuardUnsaved from '../common/GuardUnsaved'
import Text from '../common/Text'
import { useTermsText } from './useTermsText'

type Props = { onSave: (products: NewProduct[]) => Promise<unknown> }

const priceOrBlank = z
  .string()
  .transform((typed) => typed.trim() || undefined)
  .pipe(price.optional())

const starterPrices = z
  .object({ prices: z.array(priceOrBlank) })
  .refine(({ prices }) => prices.some(Boolean), {
    path: ['prices', 0],
    error: 'sales.products.starterNeeded',
  })

export default function FormStarterPrices({ onSave }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const termsText = useTermsText()
  const styles = useStyles()
  const form = useZodForm(starterPrices, { prices: starterProducts.map(() => '') })
  const save = form.submit(({ prices }) =>
    onSave(
      starterProducts.flatMap((starter, index) => {
        const priceQar = prices[index]
        return priceQar ? { ...starter, priceQar } : []
      }),
    ),
  )
  return (
    <View style={styles.form}>
      <Text role="heading" variant="headline">
        {t('sales.products.starterTitle')}
      </Text>
      <Text color="quiet">{t('sales.products.starterText')}</Text>
      {starterProducts.map((starter, index) => (
        <FieldText
          key={starter.storeId}
          control={form.control}
          name={`prices.${index}`}
          kind="price"
          label={t('sales.products.starterPrice', { name: format.pick(starter, 'name') })}
          hint={termsText(starter)}
        />
      ))}
      <Button needsNetwork label={t('sales.products.starterSave')} onPress={save} />
      <GuardUnsaved when={form.unsaved} />
    </View>
  )
}

const useStyles = makeStyles(({ margin }) => ({ form: { gap: 16, padding: margin } }))
