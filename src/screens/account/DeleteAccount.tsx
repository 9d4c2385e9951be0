import Download from 'lucide-react-native/icons/download'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import ListLosses from '../../components/account/ListLosses'
import Button from '../../components/common/Button'
import Loaded from '../../components/common/Loaded'
import Note from '../../components/common/Note'
import Screen from '../../components/common/Screen'
import SheetConfirm from '../../components/common/SheetConfirm'
import Text from '../../components/common/Text'
import { useToast } from '../../global/hooks/useToast'
import { useDeleteMeMutation, useReadDeletionCostQuery } from '../../redux/account/endpoints'
import { useAppDispatch } from '../../redux/hooks'
import { signedOut } from '../../redux/session/slice'
import { useSaveMyData } from './useSaveMyData'

export default function DeleteAccount(): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const toast = useToast()
  const saveMyData = useSaveMyData()
  const query = useReadDeletionCostQuery()
  const [deleteMe] = useDeleteMeMutation()
  const [asking, setAsking] = useState(false)

  async function deleteAccount(): Promise<void> {
    await deleteMe().unwrap()
    dispatch(signedOut())
    toast.show(t('account.deletion.done'))
  }

  return (
    <Screen
      title={t('account.deletion.title')}
      query={query}
      footer={
        query.data && (
          <Button
            needsNetwork
            variant="danger"
            label={t('account.deletion.action')}
            disabled={query.isFetching || query.data.isLastStaff}
            onPress={() => setAsking(true)}
          />
        )
      }>
      <Loaded query={query}>
        {(cost) => (
          <>
            {cost.isLastStaff && <Note tone="warning" text={t('account.deletion.lastStaff')} />}
            <Text role="heading" variant="headline">
              {t('account.deletion.heading')}
            </Text>
            <ListLosses cost={cost} />
            <Text variant="small" color="quiet">
              {t('account.deletion.kept')}
            </Text>
            <Button
              small
              needsNetwork
              variant="grey"
              icon={Download}
              label={t('account.saveData')}
              onPress={saveMyData}
            />
          </>
        )}
      </Loaded>
      <SheetConfirm
        danger
        visible={asking}
        title={t('account.deletion.sure')}
        message={t('account.deletion.final')}
        confirmLabel={t('account.deletion.confirm')}
        cancelLabel={t('account.deletion.keep')}
        onConfirm={deleteAccount}
        onClose={() => setAsking(false)}
      />
    </Screen>
  )
}
