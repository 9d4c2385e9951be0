export const commonErrors = {
  bad_input: [400, 'The request is not valid'],
  signed_out: [401, 'Sign in to continue'],
  forbidden: [403, 'This account is not allowed to do that'],
  not_found: [404, 'Not found'],
  too_large: [413, 'The request is too large'],
  too_often: [429, 'Too many tries. Wait a while and try again'],
  server_error: [500, 'Something went wrong on the server'],
  unavailable: [503, 'The server cannot answer just now. Try again'],
} as const
