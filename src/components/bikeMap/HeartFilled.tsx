import type { LucideIcon } from 'lucide-react-native'
import Heart from 'lucide-react-native/icons/heart'
import { forwardRef } from 'react'

const HeartFilled: LucideIcon = forwardRef((props, _ref) => <Heart {...props} fill={props.color} />)

export default HeartFilled
