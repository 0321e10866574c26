/** Runs the production entry point in a child process on a loopback port. */
import { type ChildProcess, spawn } from 'node:child_process';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const ENTRY_PATH = path.resolve(__dirname, '../../backend/main.ts');

export interface ServerProcess {
  baseUrl: string;
  child: ChildProcess;
  /** Sends SIGTERM and resolves to the exit code and everything that the process printed. */
  stopServer(): Promise<{ exitCode: number | null; output: string }>;
}

interface ServerProcessOptions {
  environment: Record<string, string>;
  workingDirectory?: string;
  /** A command that runs Node, such as `taskset`. */
  launcher?: string[];
}

export function startServerProcess({
  environment,
  workingDirectory,
  launcher = [],
}: ServerProcessOptions): Promise<ServerProcess> {
  const loaderUrl = pathToFileURL(require.resolve('tsx')).href;
  const [command, ...args] = [
    ...launcher,
    process.execPath,
    '--import',
    loaderUrl,
    ENTRY_PATH,
  ];
  const child = spawn(command, args, {
    cwd: workingDirectory,
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      ...environment,
    },
  });
  const exitCode = new Promise<number | null>(resolve =>
    child.once('close', resolve),
  );
  let output = '';

  async function stopServer(): ReturnType<ServerProcess['stopServer']> {
    child.kill('SIGTERM');
    return { exitCode: await exitCode, output };
  }

  return new Promise((resolve, reject) => {
    function appendOutput(chunk: Buffer): void {
      output += chunk;
      const [, baseUrl] = /listening at (http:[^"]+)"/.exec(output) ?? [];
      if (baseUrl !== undefined) {
        resolve({ baseUrl, child, stopServer });
      }
    }
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    exitCode.then(code =>
      reject(new Error(`server exited with code ${code}: ${output}`)),
    );
  });
}
