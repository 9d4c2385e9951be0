import type { Input } from '@nabda/core/contract'
import { fixedCredits, type NewProduct, productKind } from '@nabda/core/contract/products'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { ZodForm } from '../../global/hooks/useZodForm'
import FieldText from '../common/FieldText'
import InputSelect from '../common/InputSelect'

type Props = { form: ZodForm<Input<'createProduct'>['body'], NewProduct> }

export default function FieldsProduct({ form }: Props): ReactElement {
  const { control, setValue } = form
  const { t } = useTranslation()
  const kind = useWatch({ control, name: 'kind' })

  function selectKind(nextKind: NewProduct['kind']): void {
    if (nextKind === kind) return
    const saved = form.formState.defaultValues
    const savedCredits = saved?.kind === nextKind ? saved.credits : undefined
    setValue('kind', nextKind, { shouldDirty: true })
    setValue('credits', fixedCredits[nextKind] ?? savedCredits ?? '', { shouldDirty: true })
  }

  return (
    <>
      <FieldText control={control} name="name" direction="ltr" label={t('sales.products.name')} />
      <FieldText control={control} name="nameAr" kind="arabic" label={t('sales.products.nameAr')} />
      <InputSelect
        look="chips"
        label={t('sales.products.kind')}
        options={productKind.options.map((value) => ({
          value,
          label: t(`sales.products.kinds.${value}`),
        }))}
        value={kind}
        onChange={selectKind}
      />
      {kind === 'pack' && (
        <FieldText
          control={control}
          name="credits"
          kind="number"
          label={t('sales.products.credits')}
        />
      )}
      <FieldText control={control} name="priceQar" kind="price" label={t('sales.products.price')} />
      <FieldText
        control={control}
        name="validityDays"
        kind="number"
        label={t('sales.products.validity')}
        hint={t('sales.products.validityHint')}
      />
      <FieldText
        control={control}
        name="storeId"
        kind="code"
        label={t('sales.products.storeId')}
        hint={t('sales.products.storeIdHint')}
      />
    </>
  )
}
