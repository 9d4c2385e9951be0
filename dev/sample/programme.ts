import { type StudioDate, weekdayOf } from '@nabda/core/rules/time'
import type { Looks } from './portrait'

type Coach = { name: string; nameAr: string; bio: string; bioAr: string; looks: Looks }

export const coaches: Coach[] = [
  {
    name: 'Maya',
    nameAr: 'مايا',
    bio: 'Former road racer who coaches by the beat.',
    bioAr: 'متسابقة دراجات سابقة تدرّب على الإيقاع.',
    looks: { ground: '#F3D9C6', skin: '#D9A279', hair: '#4A2C1D', style: 'bun' },
  },
  {
    name: 'Dana',
    nameAr: 'دانة',
    bio: 'Born in Doha, raised on Khaleeji drums. Expect to sing along.',
    bioAr: 'وُلدت في الدوحة ونشأت على الإيقاعات الخليجية. استعدي للغناء معها.',
    looks: { ground: '#FBE9EE', skin: '#D19A70', hair: '#8A1538', style: 'scarf' },
  },
  {
    name: 'Layla',
    nameAr: 'ليلى',
    bio: 'A physiotherapist by training, and the best start for a first ride.',
    bioAr: 'أخصائية علاج طبيعي، وحصصها أفضل بداية لجولتكِ الأولى.',
    looks: { ground: '#DCE8E4', skin: '#EBC1A0', hair: '#1E1614', style: 'long' },
  },
  {
    name: 'Amara',
    nameAr: 'أمارا',
    bio: 'A sprinter at heart. Short efforts, loud music, no excuses.',
    bioAr: 'تعشق السرعة: جهد قصير وموسيقى عالية ولا أعذار.',
    looks: { ground: '#F6E7B9', skin: '#9A6240', hair: '#221512', style: 'curls' },
  },
]

const rhythm = {
  type: 'Rhythm',
  typeAr: 'إيقاع',
  durationMin: 45,
  description: 'Ride on the beat with the lights down, with one song for the arms.',
  descriptionAr: 'قودي على الإيقاع في إضاءة خافتة، مع أغنية واحدة لتمارين الذراعين.',
  playlistTitle: 'Khaleeji Heat',
  playlistTags: ['Khaleeji', 'Arabic pop'],
}
const climb = {
  type: 'Climb',
  typeAr: 'صعود',
  durationMin: 45,
  description:
    'Three long hills with heavy resistance and short recoveries. Every level is welcome.',
  descriptionAr: 'ثلاث تلال طويلة بمقاومة عالية واستراحات قصيرة. تناسب كل المستويات.',
  playlistTitle: 'Afro House Ascent',
  playlistTags: ['Afro house', 'Amapiano'],
}
const express = {
  type: 'Express',
  typeAr: 'سريعة',
  durationMin: 30,
  description: 'A warm-up, five hard songs and a stretch. Back at your desk within the hour.',
  descriptionAr: 'إحماء وخمس أغنيات قوية وتمارين إطالة. تعودين إلى مكتبكِ خلال ساعة.',
  playlistTitle: 'Lunch Break Pop',
  playlistTags: ['Pop', 'Dance'],
}
const endurance = {
  type: 'Endurance',
  typeAr: 'تحمّل',
  durationMin: 60,
  description: 'A steady hour on flat roads and rolling hills, to build your base.',
  descriptionAr: 'ساعة بوتيرة ثابتة على طرق مستوية وتلال خفيفة لبناء لياقتكِ.',
  playlistTitle: '2000s Throwbacks',
  playlistTags: ['R&B', 'Throwbacks'],
}
const intervals = {
  type: 'Intervals',
  typeAr: 'فترات',
  durationMin: 45,
  description: 'Sprints of 20 to 60 seconds, with full rests between them.',
  descriptionAr: 'انطلاقات من 20 إلى 60 ثانية تفصل بينها استراحات كاملة.',
  playlistTitle: 'Sunrise Bass',
  playlistTags: ['Drum and bass', 'Electronic'],
}

export type Slot = { time: string; coach: string; format: typeof rhythm; demand: number }

const workday: Slot[] = [
  { time: '06:00', coach: 'Amara', format: intervals, demand: 0.55 },
  { time: '08:00', coach: 'Layla', format: rhythm, demand: 0.5 },
  { time: '09:30', coach: 'Maya', format: climb, demand: 0.45 },
  { time: '12:30', coach: 'Layla', format: express, demand: 0.3 },
  { time: '17:00', coach: 'Dana', format: rhythm, demand: 0.8 },
  { time: '18:30', coach: 'Maya', format: climb, demand: 0.6 },
  { time: '20:00', coach: 'Dana', format: endurance, demand: 1.2 },
]
const friday: Slot[] = [
  { time: '08:30', coach: 'Maya', format: endurance, demand: 0.6 },
  { time: '16:00', coach: 'Amara', format: intervals, demand: 0.4 },
  { time: '17:30', coach: 'Dana', format: rhythm, demand: 1.2 },
  { time: '19:00', coach: 'Maya', format: climb, demand: 0.5 },
]

/** 45 classes a week. Saturday skips the dawn class, and Friday leaves midday free. */
export function slotsOn(day: StudioDate): Slot[] {
  if (weekdayOf(day) === 5) return friday
  return weekdayOf(day) === 6 ? workday.slice(1) : workday
}
