import { newProduct } from '@nabda/core/contract/products'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/common/Button'
import ButtonGroup from '../../components/common/ButtonGroup'
import GuardUnsaved from '../../components/common/GuardUnsaved'
import Note from '../../components/common/Note'
import Screen from '../../components/common/Screen'
import SheetConfirm from '../../components/common/SheetConfirm'
import FieldsProduct from '../../components/sales/FieldsProduct'
import { pickDirtyValues } from '../../components/studio/pickDirtyValues'
import { useCloseScreen } from '../../global/hooks/useAppNavigation'
import { useFormat } from '../../global/hooks/useFormat'
import { useToast } from '../../global/hooks/useToast'
import { useZodForm } from '../../global/hooks/useZodForm'
import type { ScreenProps } from '../../global/routes'
import { useCreateProductMutation, useUpdateProductMutation } from '../../redux/sales/endpoints'

const blank = {
  name: '',
  nameAr: '',
  kind: 'pack',
  credits: '',
  priceQar: '',
  validityDays: '',
  storeId: '',
} as const

export default function ProductEditor({ route }: ScreenProps<'ProductEditor'>): ReactElement {
  const { product } = route.params
  const { t } = useTranslation()
  const format = useFormat()
  const closeScreen = useCloseScreen()
  const toast = useToast()
  const [create] = useCreateProductMutation()
  const [update] = useUpdateProductMutation()
  const [retiring, setRetiring] = useState(false)
  const form = useZodForm(newProduct, product ?? blank)
  const { dirtyFields } = form.formState
  const name = product ? format.pick(product, 'name') : ''

  /** Retiring and bringing back also save what she has edited. */
  function save(done: string, active?: boolean): () => Promise<void> {
    return form.submit(async (values) => {
      if (product) {
        const body = { ...pickDirtyValues(values, dirtyFields), active }
        await update({ params: { id: product.id }, body }).unwrap()
      } else {
        await create({ body: values }).unwrap()
      }
      toast.show(done)
      closeScreen()
    })
  }

  return (
    <Screen
      title={t(product ? 'sales.products.edit' : 'sales.products.add')}
      footer={
        <ButtonGroup>
          {product?.active && (
            <Button
              variant="danger"
              label={t('sales.products.retire')}
              onPress={() => setRetiring(true)}
            />
          )}
          {product?.active === false && (
            <Button
              needsNetwork
              variant="outlined"
              label={t('sales.products.bringBack')}
              onPress={save(t('sales.products.backDone', { name }), true)}
            />
          )}
          <Button needsNetwork label={t('common.save')} onPress={save(t('common.saved'))} />
        </ButtonGroup>
      }>
      <FieldsProduct form={form} />
      {product && <Note text={t('sales.products.soldKeepTerms')} />}
      <GuardUnsaved when={form.unsaved} />
      <SheetConfirm
        danger
        visible={retiring}
        title={t('sales.products.retireTitle')}
        message={t('sales.products.retireText', { name })}
        confirmLabel={t('sales.products.retire')}
        cancelLabel={t('sales.products.keep')}
        onConfirm={async () => {
          await save(t('sales.products.retiredDone', { name }), false)()
          setRetiring(false)
        }}
        onClose={() => setRetiring(false)}
      />
    </Screen>
  )
}
