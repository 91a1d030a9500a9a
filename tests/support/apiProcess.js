import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { spawnPythonProgram } from './pythonProcess';

const HOST = '127.0.0.1';
const POLL_INTERVAL_MS = 50;
const UVICORN_ARGUMENTS = [
  'tests.support.api_app:create_test_app',
  '--factory',
  `--host=${HOST}`,
  '--timeout-keep-alive=75',
  '--log-level=warning',
];

async function findFreePort() {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

function isPortOpen(port) {
  return new Promise((resolve) => {
    const socket = connect(port, HOST, () => socket.end(() => resolve(true)));
    socket.once('error', () => resolve(false));
  });
}

/** Resolves, once uvicorn accepts connections, with a function that kills it. */
async function startUvicorn(port, environment) {
  const { childProcess, exitPromise } = spawnPythonProgram(
    'uvicorn',
    [...UVICORN_ARGUMENTS, `--port=${port}`],
    environment,
  );
  function killUvicorn() {
    process.off('exit', killUvicorn);
    childProcess.kill('SIGKILL');
    return exitPromise;
  }
  process.on('exit', killUvicorn);

  while (!(await isPortOpen(port))) {
    const exitReason = childProcess.exitCode ?? childProcess.signalCode;
    if (exitReason !== null) {
      throw new Error(`uvicorn exited with ${exitReason} before it listened on port=${port}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return killUvicorn;
}

/** Starts one API process on a free loopback port. `kill` is a crash, and `restart` keeps the port. */
export async function startApiProcess(environment) {
  const port = await findFreePort();
  let killUvicorn = await startUvicorn(port, environment);
  return {
    apiUrl: `http://${HOST}:${port}`,
    kill: () => killUvicorn(),
    async restart() {
      await killUvicorn();
      killUvicorn = await startUvicorn(port, environment);
    },
  };
}
