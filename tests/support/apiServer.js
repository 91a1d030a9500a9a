import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createApiDatabase } from './apiDatabase';
import { startApiProcess } from './apiProcess';
import { buildCompany, buildMembership } from './factories';
import { runPythonProgram } from './pythonProcess';

function buildSeedArguments({ records = {}, accounts = [] } = {}) {
  const { companies = [buildCompany()], memberships = [buildMembership()] } = records;
  return {
    records: { ...records, companies, memberships },
    accounts: memberships.map(
      ({ role }, index) =>
        accounts[index] ?? { email: `${role}.${randomUUID().slice(-12)}@windrow.example`, password: randomUUID() },
    ),
  };
}

/**
 * Starts the real server on a temporary database and a free loopback port.
 *
 * @param {{ environment?: Record<string, string> }} [options] Further server settings.
 */
export async function startApiServer({ environment: extraEnvironment } = {}) {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'windrow-media-'));
  const mailDirectory = await mkdtemp(path.join(tmpdir(), 'windrow-mail-'));
  const settings = { JWT_SECRET: randomUUID(), MEDIA_DIRECTORY: mediaDirectory, ...extraEnvironment };
  const database = await createApiDatabase(settings);
  const environment = { ...settings, DATABASE_URL: database.databaseUrl, MAIL_DIRECTORY: mailDirectory };
  const apiProcesses = [];

  async function startProcess() {
    const apiProcess = await startApiProcess(environment);
    apiProcesses.push(apiProcess);
    return apiProcess;
  }

  function killProcesses() {
    return Promise.all(apiProcesses.map((apiProcess) => apiProcess.kill()));
  }

  // PostgreSQL copies a database only while nothing is connected to it.
  async function sendCommandWhileStopped(command) {
    await killProcesses();
    await database.sendCommand(command);
    await Promise.all(apiProcesses.map((apiProcess) => apiProcess.restart()));
  }

  async function stop() {
    await killProcesses();
    await database.dropDatabase();
    await rm(mediaDirectory, { recursive: true, force: true });
    await rm(mailDirectory, { recursive: true, force: true });
  }

  /** Resolves with the code in the last mail to email. */
  async function readMailedCode(email) {
    return JSON.parse(await readFile(path.join(mailDirectory, `${email}.json`), 'utf8')).code;
  }

  const firstProcess = await startProcess().catch(async (error) => {
    await stop();
    throw error;
  });

  return {
    ...firstProcess,
    databaseUrl: database.databaseUrl,
    /**
     * Inserts `records` (arrays by table) as given, but under a new company id and new user ids. `accounts` holds an
     * optional `{ email, password }` per membership. Resolves with `{ companyId, accounts }`, where each account is
     * signed in: `{ email, password, userId, membershipId, companyId, role, token, refreshToken, cursor }`. A pull
     * from that cursor skips the seeded records.
     */
    seedCompany: (options) => database.sendCommand('seed_company', buildSeedArguments(options)),
    startProcess,
    readMailedCode,
    runCommand: (...commandArguments) => runPythonProgram('windrow', commandArguments, environment),
    terminateConnections: () => database.sendCommand('terminate_connections'),
    vacuumDatabase: () => database.sendCommand('vacuum_database'),
    createBackup: () => sendCommandWhileStopped('create_backup'),
    restoreBackup: () => sendCommandWhileStopped('restore_backup'),
    stop,
  };
}
