import type { ReactElement } from 'react'
import type { Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import FieldText from '../common/FieldText'

type Props = { control: Control<{ text: string; textAr: string }> }

/** A long text and its Arabic version. */
export default function FieldsDocument({ control }: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <FieldText
        multiline
        control={control}
        name="text"
        direction="ltr"
        label={t('settings.inEnglish')}
        style={styles.long}
      />
      <FieldText
        multiline
        control={control}
        name="textAr"
        kind="arabic"
        label={t('settings.inArabic')}
        hint={t('settings.arabicHint')}
        style={styles.long}
      />
    </>
  )
}

const styles = StyleSheet.create({ long: { lineHeight: 26, minHeight: 224 } })
