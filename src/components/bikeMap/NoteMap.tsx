import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useAnnouncement } from '../../global/hooks/useAnnouncement'
import type { Tone } from '../../global/theme/colors'
import { makeStyles } from '../../global/theme/makeStyles'
import Note from '../common/Note'

type Props = { text: string; tone: Tone }

/** Takes the summary's place, at its height, when something is in her way. */
export default function NoteMap({ text, tone }: Props): ReactElement {
  const styles = useStyles()
  // `Note` announces the danger tone itself.
  useAnnouncement(tone === 'danger' ? null : text)
  return (
    <View style={styles.place}>
      <Note text={text} tone={tone} icon={tone === 'neutral' ? undefined : TriangleAlert} />
    </View>
  )
}

const useStyles = makeStyles(({ target, type }) => ({
  place: {
    justifyContent: 'center',
    minHeight: target + 2 * type('small').lineHeight,
    paddingTop: 8,
  },
}))
