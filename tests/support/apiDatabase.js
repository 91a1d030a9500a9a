import { createInterface } from 'node:readline';

import { spawnPythonProgram } from './pythonProcess';

/**
 * Creates a migrated temporary database. One Python process (server/tests/support/database_process.py) serves all
 * commands, because starting Python takes longer than seeding a company.
 */
export async function createApiDatabase(environment) {
  const { childProcess, exitPromise } = spawnPythonProgram(
    'python',
    ['-m', 'tests.support.database_process'],
    environment,
  );
  const replyLines = createInterface({ input: childProcess.stdout })[Symbol.asyncIterator]();

  async function sendCommand(command, commandArguments = {}) {
    childProcess.stdin.write(`${JSON.stringify({ command, arguments: commandArguments })}\n`);
    const { value: replyLine, done } = await replyLines.next();
    const reply = done ? { error: 'the database process exited' } : JSON.parse(replyLine);
    if (reply.error) {
      throw new Error(`command=${command} failed: ${reply.error}`);
    }
    return reply.result;
  }

  async function dropDatabase() {
    childProcess.stdin.end();
    await exitPromise;
  }

  return { databaseUrl: await sendCommand('get_database_url'), sendCommand, dropDatabase };
}
