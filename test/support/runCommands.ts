import { ROOT_DIRECTORY, runProgram, type Variables } from '../../bench/support/serverProcess'

/** Runs Node with `args` to completion. `output` is stdout followed by stderr. */
export async function runNode(args: string[], variables: Variables) {
  const options = { cwd: ROOT_DIRECTORY, env: { ...process.env, ...variables } }
  const result = await runProgram(process.execPath, args, options).catch((error) => error)
  return { exitCode: result.code ?? 0, output: result.stdout + result.stderr }
}

export function runAdmin(args: string[], variables: Variables) {
  return runNode(['server/dist/admin.js', ...args], variables)
}
