import { runCommand } from './cli/run-command';

process.exitCode = await runCommand(process.argv.slice(2), {
  databaseUrl: process.env.DATABASE_URL,
  // npm runs a script in the repository's root, and keeps the caller's directory in INIT_CWD.
  workingDirectory: process.env.INIT_CWD ?? process.cwd(),
  printOutput: console.log,
  printError: console.error,
});
