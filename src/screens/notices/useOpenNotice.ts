import type { NoticeLink } from '@nabda/core/contract/notices'
import { useAppNavigation, useOpenTab } from '../../global/hooks/useAppNavigation'
import { useMarkNoticesReadMutation } from '../../redux/notices/endpoints'

/** A reminder that the phone scheduled for itself has no id. */
type Opened = { id?: string; link: NoticeLink; read?: boolean }

export function useOpenNotice(): (notice: Opened) => void {
  const navigation = useAppNavigation()
  const openTab = useOpenTab()
  const [markRead] = useMarkNoticesReadMutation()

  return ({ id, link, read }) => {
    if (id && !read) void markRead({ body: { ids: [id] } })
    switch (link.to) {
      case 'booking':
        return openTab('Bookings', { bookingId: link.bookingId })
      case 'waitlist':
        return openTab('Bookings', { list: 'waitlist' })
      case 'invite':
        return navigation.navigate('BikeMap', {
          classId: link.classId,
          nearFriendId: link.friendId,
        })
      case 'class':
        return navigation.navigate('ClassDetail', { classId: link.classId })
      case 'wallet':
        return navigation.navigate('Wallet')
      case 'timetable':
        return openTab('Classes')
      case 'friends':
        return openTab('Friends', { tab: 'mine' })
      case 'products':
        return navigation.navigate('Products')
      case 'studio':
        return openTab('Studio')
    }
  }
}
