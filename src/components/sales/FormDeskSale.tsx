import { price, type Product } from '@nabda/core/contract/products'
import { type Buyer, deskMethod, deskSale } from '@nabda/core/contract/studio/sales'
import { providerName } from '@nabda/core/format/providers'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { z } from 'zod'
import { useField } from '../../global/hooks/useField'
import { useFormat } from '../../global/hooks/useFormat'
import { useLanguage } from '../../global/hooks/useLanguage'
import { useZodForm } from '../../global/hooks/useZodForm'
import Button from '../common/Button'
import FieldSelect from '../common/FieldSelect'
import FieldText from '../common/FieldText'
import InputSelect from '../common/InputSelect'
import Note from '../common/Note'
import SheetConfirm from '../common/SheetConfirm'
import ListFacts from '../wallet/ListFacts'
import { useTermsText } from './useTermsText'

// The amount is always sent, so that it is the one that staff saw.
const saleForm = deskSale.extend({ amountQar: price })
type Sale = z.output<typeof saleForm>

type Props = {
  products: Product[]
  buyer: Buyer
  onSell: (sale: Sale) => Promise<unknown>
}

export default function FormDeskSale({ products, buyer, onSell }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const termsText = useTermsText()
  const { language } = useLanguage()
  const [sale, setSale] = useState<Sale | null>(null)
  const { control, setValue, submit } = useZodForm(saleForm, {
    productId: '',
    method: 'card_terminal',
    amountQar: '',
  })
  const choice = useField({ control, name: 'productId' })
  const product = products.find(({ id }) => id === choice.value)

  function choose(productId: string): void {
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
        onChange={choose}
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
      <Button
        needsNetwork
        label={t('sales.desk.record')}
        onPress={submit((checked) => setSale(checked))}
      />
      <SheetConfirm
        visible={sale !== null}
        title={t('sales.desk.confirmTitle')}
        message={
          product &&
          t('sales.desk.confirmText', { product: format.pick(product, 'name'), name: buyer.name })
        }
        confirmLabel={sale ? t('sales.desk.confirm', { price: format.money(sale.amountQar) }) : ''}
        onConfirm={() => sale && onSell(sale)}
        onClose={() => setSale(null)}>
        <ListFacts
          facts={[[t('wallet.order.paidWith'), sale && providerName(sale.method, language)]]}
        />
      </SheetConfirm>
    </>
  )
}
