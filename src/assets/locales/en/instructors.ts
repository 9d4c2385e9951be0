export default {
  add: 'Add an instructor',
  new: 'New instructor',
  edit: 'Instructor',
  empty: 'No instructors yet',
  unlinked: 'No account linked',
  comingClasses_one: '{{count}} class to come',
  comingClasses_other: '{{count}} classes to come',
  form: {
    name: 'Name',
    nameHint: 'As riders will see it on the timetable.',
    bio: 'Bio',
    nameAr: 'Name in Arabic',
    bioAr: 'Bio in Arabic',
    account: 'Her account',
    email: 'E-mail (optional)',
    emailHint:
      'When she signs in with this address, she sees her own classes and rosters and can edit their playlists.',
  },
  photo: {
    add: 'Add photo',
    change: 'Change photo',
    remove: 'Remove photo',
    tooLarge: 'That photo is over 8 MB. Choose a smaller one.',
  },
  remove: {
    action: 'Remove this instructor',
    message:
      'Her photo is deleted and she no longer sees rosters as an instructor. Past classes and reports keep her name.',
    done: 'Instructor removed',
  },
  errors: {
    photo_unreadable:
      'That photo cannot be used. Choose a JPEG, PNG or WebP of up to 50 megapixels.',
    account_already_linked: 'That e-mail address belongs to another instructor.',
    instructor_has_classes: 'She has classes to come. Swap or cancel them first.',
  },
}
