export default {
  errors: {},
}
