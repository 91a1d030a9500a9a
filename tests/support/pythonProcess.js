import { execFile, spawn } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const PROGRAM_DIRECTORY = path.join(SERVER_DIRECTORY, '.venv', process.platform === 'win32' ? 'Scripts' : 'bin');

function buildOptions(environment) {
  return { cwd: SERVER_DIRECTORY, env: { ...process.env, ...environment } };
}

/** Starts a program of the server's virtualenv. `exitPromise` resolves when it has ended. */
export function spawnPythonProgram(programName, programArguments, environment) {
  const childProcess = spawn(path.join(PROGRAM_DIRECTORY, programName), programArguments, {
    ...buildOptions(environment),
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exitPromise = new Promise((resolve) => childProcess.once('close', resolve));
  return { childProcess, exitPromise };
}

/** Runs a program of the server's virtualenv, and resolves with its output. */
export async function runPythonProgram(programName, programArguments, environment) {
  const programPath = path.join(PROGRAM_DIRECTORY, programName);
  const { stdout } = await promisify(execFile)(programPath, programArguments, buildOptions(environment));
  return stdout;
}
