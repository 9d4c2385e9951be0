import { api } from '../api/api'
import { write } from '../api/endpoints'

const settingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    changeSettings: write(build, 'changeSettings', {
      tags: ['Studio', 'Setup', 'Classes', 'Bookings'],
    }),
    publishWaiver: write(build, 'publishWaiver', { tags: ['Studio', 'Me', 'Riders'] }),
  }),
})

export const { useChangeSettingsMutation, usePublishWaiverMutation } = settingsApi
