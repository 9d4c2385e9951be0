import Heart from 'lucide-react-native/icons/heart'
import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import UserRound from 'lucide-react-native/icons/user-round'
import Wallet from 'lucide-react-native/icons/wallet'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Divider from '../../components/common/Divider'
import Row from '../../components/common/Row'
import SectionTitle from '../../components/common/SectionTitle'
import { formatBalance } from '../../components/wallet/wording'
import { useAppNavigation } from '../../global/hooks/useAppNavigation'
import { useFormat } from '../../global/hooks/useFormat'
import { useUser } from '../../redux/session/useUser'
import { useReadWalletQuery } from '../../redux/wallet/endpoints'

export default function MenuRiding(): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const format = useFormat()
  const { ownShoes, shoeSize, saddleHeight } = useUser()
  const { data: wallet } = useReadWalletQuery()
  const fit = format.join(
    ownShoes
      ? t('account.fit.ownShoesShort')
      : shoeSize !== null && t('account.fit.shoesShort', { size: shoeSize }),
    saddleHeight && t('account.fit.saddleShort', { mark: saddleHeight }),
  )
  return (
    <>
      <SectionTitle inset title={t('account.sections.riding')} />
      <Row
        icon={Wallet}
        title={t('account.wallet')}
        value={wallet && formatBalance(wallet, t, format)}
        onPress={() => navigation.navigate('Wallet')}
      />
      <Row
        icon={ShoppingBag}
        title={t('account.shop')}
        onPress={() => navigation.navigate('Shop')}
      />
      <Row
        icon={UserRound}
        title={t('account.profile')}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <Row
        icon={SlidersHorizontal}
        title={t('account.fit.title')}
        value={fit}
        onPress={() => navigation.navigate('BikeFit')}
      />
      <Row
        icon={Heart}
        title={t('account.favourites.title')}
        onPress={() => navigation.navigate('FavouriteBikes')}
      />
      <Divider />
    </>
  )
}
