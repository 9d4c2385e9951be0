import type { Screens } from '../../global/routes'
import AcceptedWaiver from '../../screens/account/AcceptedWaiver'
import BikeFit from '../../screens/account/BikeFit'
import DeleteAccount from '../../screens/account/DeleteAccount'
import EditProfile from '../../screens/account/EditProfile'
import FavouriteBikes from '../../screens/account/FavouriteBikes'
import Privacy from '../../screens/account/Privacy'
import YourVisit from '../../screens/account/YourVisit'

export type AccountParams = {
  AcceptedWaiver: undefined
  BikeFit: undefined
  DeleteAccount: undefined
  EditProfile: undefined
  FavouriteBikes: undefined
  Privacy: undefined
  YourVisit: undefined
}

export const accountScreens: Screens<AccountParams> = {
  AcceptedWaiver,
  BikeFit,
  DeleteAccount,
  EditProfile,
  FavouriteBikes,
  Privacy,
  YourVisit,
}
