import room from './classesRoom'

export default {
  room,
  errors: {},
}
