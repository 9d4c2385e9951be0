import type { Product } from '@nabda/core/contract/products'
import { type Buyer, deskMethod } from '@nabda/core/contract/studio/sales'
import { providerName } from '@nabda/core/format/providers'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { z } from 'zod'
import { useField } from '../../global/hooks/useField'
import { useFormat } from '../../global/hooks/useFormat'
import { useLanguage } from '../../global/hooks/useLanguage'
import type { ZodForm } from '../../global/hooks/useZodForm'
import FieldSelect from '../common/FieldSelect'
import FieldText from '../common/FieldText'
import InputSelect from '../common/InputSelect'
import Note from '../common/Note'
import type { Sale, saleSchema } from './saleSchema'
import { useTermsText } from './useTermsText'

type Props = { form: ZodForm<z.input<typeof saleSchema>, Sale>; products: Product[]; buyer: Buyer }

export default function FieldsDeskSale({ form, products, buyer }: Props): ReactElement {
  const { control, setValue } = form
  const { t } = useTranslation()
  const format = useFormat()
  const termsText = useTermsText()
  const { language } = useLanguage()
  const choice = useField({ control, name: 'productId' })
  const product = products.find(({ id }) => id === choice.value)

  function selectProduct(productId: string): void {
    if (productId === choice.value) return
    choice.onChange(productId)
    const { priceQar = '' } = products.find(({ id }) => id === productId) ?? {}
    setValue('amountQar', priceQar, { shouldValidate: true })
  }

  return (
    <>
      <InputSelect
        look="radios"
        label={t('sales.desk.product')}
        options={products.map((each) => ({
          value: each.id,
          label: format.pick(each, 'name'),
          detail: termsText(each),
        }))}
        value={choice.value}
        error={choice.error}
        onChange={selectProduct}
      />
      {product?.kind === 'membership' && buyer.membershipEndsAt ? (
        <Note
          text={t('sales.desk.afterMembership', { date: format.date(buyer.membershipEndsAt) })}
        />
      ) : null}
      <FieldSelect
        control={control}
        name="method"
        look="chips"
        label={t('sales.desk.method')}
        options={deskMethod.options.map((value) => ({
          value,
          label: providerName(value, language),
        }))}
      />
      {product && (
        <FieldText
          control={control}
          name="amountQar"
          kind="price"
          label={t('sales.desk.amount')}
          hint={t('sales.desk.amountHint', { price: format.money(product.priceQar) })}
        />
      )}
    </>
  )
}
