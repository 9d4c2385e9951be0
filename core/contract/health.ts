import { z } from 'zod'
import { route } from './route'

export const healthRoutes = {
  checkHealth: route({
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Answers 200 while the database does',
    reply: z.object({ status: z.literal('ok') }),
    errors: ['unavailable'],
  }),
}
