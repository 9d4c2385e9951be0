import { embed } from '@nabda/core/format/text'
import { isBefore } from '@nabda/core/rules/time'
import type { ClassEvent, Returned } from './events'
import type { Phrases, Sentences } from './phrases'

export function aboutClass(event: ClassEvent, phrases: Phrases, happenedAt: Date): Sentences {
  const { t, when, name, language } = phrases
  const values = {
    ...phrases.about(event.class),
    ...('bikeNumber' in event && { bike: event.bikeNumber }),
    ...('friendName' in event && { friend: embed(event.friendName, language) }),
  }
  const title = t(`notices.${event.kind}.title`, values)
  const given = (returned: Returned): string | false =>
    returned !== 'nothing' && t(`notices.returned.${returned}`)

  switch (event.kind) {
    case 'waitlist_booked':
      return [
        title,
        t('notices.waitlist_booked.body', values),
        event.paidWith !== 'trial' && t(`notices.waitlist_booked.${event.paidWith}`),
        isBefore(happenedAt, event.cancelBy)
          ? t('notices.waitlist_booked.freeUntil', { deadline: when(event.cancelBy) })
          : t('notices.waitlist_booked.late'),
      ]
    case 'waitlist_skipped':
      return [
        title,
        t('notices.waitlist_skipped.body', values),
        t(`notices.waitlist_skipped.${event.reason}`),
        t(`notices.waitlist_skipped.${event.bikeIsFree ? 'stillFree' : 'placeKept'}`),
      ]
    case 'class_cancelled':
      return [
        title,
        t('notices.class_cancelled.body', values),
        event.wasWaiting && t('notices.class_cancelled.waiting'),
        given(event.returned),
      ]
    case 'class_changed': {
      const { before, class: after } = event
      const was = phrases.about(before)
      const isRetimed = before.startsAt !== after.startsAt
      const isResized = before.durationMin !== after.durationMin
      return [
        t('notices.class_changed.title', was),
        isRetimed
          ? t('notices.class_changed.time', { ...was, now: values.when })
          : t('notices.class_changed.body', was),
        before.type !== after.type && t('notices.class_changed.type', values),
        before.instructorId !== after.instructorId &&
          t('notices.class_changed.instructor', { ...values, was: name(before.instructor) }),
        isResized && t('notices.class_changed.duration', { count: after.durationMin }),
        t(`notices.class_changed.${before.roomId === after.roomId ? 'bike' : 'room'}`, values),
        (isRetimed || isResized) && t('notices.class_changed.freeCancel'),
      ]
    }
    case 'waitlist_class_changed':
      return [
        title,
        t('notices.class_changed.time', { ...phrases.about(event.before), now: values.when }),
        t('notices.waitlist_class_changed.body'),
      ]
    case 'bike_changed':
      return [title, t('notices.bike_changed.body', { ...values, was: event.previousBikeNumber })]
    case 'class_message':
      // A line break terminates a bidi isolate, so each line is embedded separately.
      return [title, event.text.replace(/.+/g, (line) => embed(line, language))]
    case 'cancelled_by_staff':
    case 'bike_lost':
    case 'forfeit_returned':
      return [title, t(`notices.${event.kind}.body`, values), given(event.returned)]
    case 'waitlist_ended':
    case 'reminder':
    case 'booked_by_staff':
    case 'invite':
      return [title, t(`notices.${event.kind}.body`, values)]
  }
}
