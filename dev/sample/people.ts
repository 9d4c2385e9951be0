import type { Role } from '@nabda/core/contract/account'

export type SamplePerson = { email: string; firstName: string; lastName: string; role: Role }

function person(firstName: string, lastName: string, role: Role = 'rider'): SamplePerson {
  const email = `${firstName}.${lastName}@example.com`.toLowerCase().replace(/ /g, '')
  return { email, firstName, lastName, role }
}

export const rider = person('Aisha', 'Rahman')
export const member = person('Noor', 'Karim')
export const manager = person('Mariam', 'Al Kuwari', 'staff')
export const instructor = person('Maya', 'Rizk', 'instructor')

/** Friends of the rider and the member. */
export const friends = [person('Sara', 'Amin'), person('Hessa', 'Ali'), person('Priya', 'Nair')]
/** She has asked to be the rider's friend. */
export const admirer = person('Reem', 'Saleh')

const FIRST_NAMES = `Fatima Lulwa Amna Dalia Emma Farah Ghada Hind Imane Jawaher Khadija Leila Moza
  Nadia Olivia Rana Salma Tala Wafa Yasmin Zainab Anjali Chloe`.split(/\s+/)
const LAST_NAMES = ['Al Marri', 'Haddad', 'Al Sulaiti', 'Khan', 'Mansour', 'Al Naimi', 'Santos']
const ARABIC_NAMES = [
  'نورة المهندي',
  'شيخة الهاجري',
  'عائشة الكعبي',
  'منيرة السادة',
  'العنود الدوسري',
]

/** The riders who fill the classes. */
export const crowd: SamplePerson[] = [
  ...LAST_NAMES.flatMap((lastName) => FIRST_NAMES.map((firstName) => person(firstName, lastName))),
  ...ARABIC_NAMES.map((name, index) => {
    const [firstName = '', lastName = ''] = name.split(' ')
    return { ...person(firstName, lastName), email: `rider${index + 1}@example.com` }
  }),
]

export const testLogins = [
  { key: 'new', label: 'New rider', email: 'new@example.com' },
  { key: 'rider', label: 'Rider with credits', email: rider.email },
  { key: 'member', label: 'Member', email: member.email },
  { key: 'staff', label: 'Staff', email: manager.email },
  { key: 'instructor', label: 'Instructor', email: instructor.email },
]
