export default {
  errors: { export_busy: 'Other exports are still downloading. Try again in a minute.' },
}
