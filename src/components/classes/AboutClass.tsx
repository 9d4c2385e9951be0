import type { ClassDetail, TimetableClass } from '@nabda/core/contract/classes'
import Music from 'lucide-react-native/icons/music'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import Avatar from '../common/Avatar'
import Divider from '../common/Divider'
import Icon from '../common/Icon'
import Inline from '../common/Inline'
import Prose from '../common/Prose'
import SectionTitle from '../common/SectionTitle'
import Tag from '../common/Tag'
import Text from '../common/Text'

type Props = {
  session: TimetableClass
  /** The longer texts, which the timetable does not carry. */
  detail: ClassDetail | undefined
}

export default function AboutClass({ session, detail }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { friends, instructor, playlistTags, playlistTitle } = session
  const name = format.pick(instructor, 'name')
  const description = detail && format.pick(detail, 'description')
  const bio = detail && format.pick(detail, 'instructorBio')
  return (
    <>
      {description ? <Prose text={description} /> : null}
      {description ? <Divider /> : null}
      <View style={styles.instructor}>
        <Avatar name={name} photoUrl={instructor.photoUrl} size={56} />
        <View style={styles.words}>
          <Text variant="subheading">{name}</Text>
          {bio ? (
            <Text variant="caption" color="quiet">
              {format.join(bio)}
            </Text>
          ) : null}
        </View>
      </View>
      {(playlistTitle !== '' || playlistTags.length > 0) && (
        <View style={styles.section}>
          <Divider />
          <SectionTitle title={t('classes.detail.music')} />
          {playlistTitle ? (
            <View style={styles.pair}>
              <Icon icon={Music} size={16} />
              <Text variant="subheading" style={styles.words}>
                {format.join(playlistTitle)}
              </Text>
            </View>
          ) : null}
          <Inline>
            {playlistTags.map((tag) => (
              <Tag key={tag} label={tag} />
            ))}
          </Inline>
        </View>
      )}
      {friends.length > 0 && (
        <View style={styles.section}>
          <Divider />
          <SectionTitle title={t('classes.detail.friends')} />
          <Inline gap={16}>
            {friends.map(({ id, firstName, initials, bikeNumber }) => (
              <View key={id} style={styles.pair}>
                <Avatar accent name={firstName} initials={initials} size={36} />
                <Text variant="small" style={styles.words}>
                  {t('classes.detail.friendOn', { name: firstName, number: bikeNumber })}
                </Text>
              </View>
            ))}
          </Inline>
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  instructor: { alignItems: 'center', flexDirection: 'row', gap: 14 },
  words: { flexShrink: 1, gap: 2 },
  section: { gap: 10 },
  pair: { alignItems: 'center', flexDirection: 'row', gap: 8, maxWidth: '100%' },
})
