import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Runs a server as a Node process of its own, and resolves once `/health` answers. */
export async function startServerProcess(
  nodeArguments: string[],
  settings: Record<string, string>,
  cwd?: string,
) {
  const PORT = settings.PORT ?? String(await freePort());
  const url = `http://127.0.0.1:${PORT}`;
  const env = {
    ...process.env,
    NODE_ENV: 'production',
    PORT,
    HOST: '127.0.0.1',
    PUBLIC_URL: url,
    SMTP_URL: 'smtp://127.0.0.1:1',
    MAIL_FROM: 'hello@celerate.test',
    // A key in the shell must not let a test reach Apple.
    APPLE_TEAM_ID: '',
    APPLE_KEY_ID: '',
    APPLE_PRIVATE_KEY: '',
    ...settings,
  };
  const child = spawn(process.execPath, nodeArguments, {
    env,
    cwd,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');

  while (
    !(await fetch(`${url}/health`).then(
      response => response.ok,
      () => false,
    ))
  ) {
    if (child.exitCode !== null) throw new Error(`The server exited with ${child.exitCode}`);
    await pause(100);
  }
  return {
    url,
    pid: child.pid,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
