import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native'
import { type ReactElement, useContext, useLayoutEffect, useState } from 'react'
import { Keyboard } from 'react-native'
import { Portal } from 'react-native-paper'
import SheetLayer, { type SheetProps } from './SheetLayer'

/**
 * A bottom sheet. It is drawn in the app's own view and is never a native modal, of which iOS
 * presents one at a time. So another sheet, a picker or the payment sheet can always open over it.
 */
export default function Sheet(props: SheetProps): ReactElement | null {
  const navigation = useContext(NavigationContext)
  const route = useContext(NavigationRouteContext)
  const visible = useIsFocused() && props.visible
  // While it slides away it keeps what it last showed.
  const [shown, setShown] = useState<SheetProps | null>(null)
  if (visible && shown !== props) setShown(props)
  // The keyboard would otherwise go on typing into a field that the sheet covers.
  useLayoutEffect(() => {
    if (visible) Keyboard.dismiss()
  }, [visible])
  if (!shown) return null
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <SheetLayer {...shown} visible={visible} onHidden={() => setShown(null)} />
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  )
}
