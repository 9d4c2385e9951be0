import { SetupError } from './environment'
import { Refusal } from './refusal'

/** Runs an entry point. A fault that its user can mend is one sentence, not a stack. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command()
  } catch (error) {
    console.error(error instanceof SetupError || error instanceof Refusal ? error.message : error)
    process.exit(1)
  }
}
