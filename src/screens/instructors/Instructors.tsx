import MicVocal from 'lucide-react-native/icons/mic-vocal'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Avatar from '../../components/common/Avatar'
import ButtonIcon from '../../components/common/ButtonIcon'
import List from '../../components/common/List'
import Row from '../../components/common/Row'
import Screen from '../../components/common/Screen'
import StateEmpty from '../../components/common/StateEmpty'
import { useFormat } from '../../global/hooks/useFormat'
import type { ScreenProps } from '../../global/routes'
import { useListInstructorsQuery } from '../../redux/instructors/endpoints'

export default function Instructors({ navigation }: ScreenProps<'Instructors'>): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const query = useListInstructorsQuery()
  const add = {
    label: t('instructors.add'),
    onPress: () => navigation.navigate('InstructorEditor'),
  }
  return (
    <Screen
      title={t('studio.menu.Instructors')}
      query={query}
      body="fixed"
      actions={<ButtonIcon icon={Plus} {...add} />}>
      <List
        query={query}
        items={query.data?.instructors}
        keyOf={({ id }) => id}
        empty={
          <StateEmpty
            icon={MicVocal}
            title={t('instructors.empty')}
            message={t('studio.opening.instructor.detail')}
            action={add}
          />
        }
        renderItem={(instructor) => (
          <Row
            title={format.pick(instructor, 'name')}
            detail={format.join(
              t('instructors.comingClasses', { count: instructor.comingClasses }),
              !instructor.email && t('instructors.unlinked'),
            )}
            leading={
              <Avatar name={format.pick(instructor, 'name')} photoUrl={instructor.photoUrl} />
            }
            onPress={() => navigation.navigate('InstructorEditor', { instructorId: instructor.id })}
          />
        )}
      />
    </Screen>
  )
}
