import { productionAdapters } from './adapters/production'
import { grantStaffCommand } from './auth/grantStaff'
import type { AdminCommand } from './area'
import { readEnvironment, SetupError } from './environment'
import { runCommand } from './runCommand'
import { openContext } from './start'
import { importCommand } from './studio/imports/command'
import { verifyCommand } from './verify/verify'

const commands = new Map<string, AdminCommand>([
  ['grant-staff', grantStaffCommand],
  ['import-riders', importCommand],
  ['verify', verifyCommand],
])

await runCommand(async () => {
  const [name = '', ...args] = process.argv.slice(2)
  const command = commands.get(name)
  if (!command) {
    const usages = [...commands].map(([known, { usage }]) => `  ${known} ${usage}`.trimEnd())
    throw new SetupError(['Usage: npm run server:admin -- <command>', ...usages].join('\n'))
  }
  const env = readEnvironment(process.env)
  const ctx = await openContext(env, productionAdapters(env))
  const succeeded = await command.run(ctx, args, console.log)
  process.exitCode = succeeded ? 0 : 1
  await ctx.pool.end()
})
