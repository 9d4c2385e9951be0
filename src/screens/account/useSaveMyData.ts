import { useTranslation } from 'react-i18next'
import { useToast } from '../../global/hooks/useToast'
import { useExportMyDataMutation } from '../../redux/account/endpoints'

export function useSaveMyData(): () => Promise<void> {
  const { t } = useTranslation()
  const toast = useToast()
  const [exportMyData] = useExportMyDataMutation()
  return async () => {
    const isSaved = await exportMyData({ fileName: 'nabda-my-data.json' }).unwrap()
    if (isSaved) toast.show(t('account.dataSaved'))
  }
}
