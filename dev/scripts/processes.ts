import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { concurrently } from 'concurrently';
import pWaitFor from 'p-wait-for';

const POLL_INTERVAL_MS = 100;

export interface Command {
  name: string;
  command: string;
  cwd: string;
  /** Added to this process's variables. */
  env: Record<string, string>;
}

/** Runs a command to its end, and throws unless it succeeds. */
export async function runCommand({ command, cwd, env }: Omit<Command, 'name'>): Promise<void> {
  const child = spawn(command, {
    cwd,
    env: { ...process.env, ...env },
    shell: true,
    stdio: 'inherit',
  });
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`"${command}" exited with ${exitCode ?? signal}`);
}

/**
 * Runs the commands until one exits or this process is interrupted, then stops them all.
 * `initialize` runs beside them: its signal aborts when they stop, and its failure stops them.
 */
export async function superviseCommands(
  commands: Command[],
  initialize: (signal: AbortSignal) => Promise<void>,
): Promise<void> {
  const group = concurrently(commands, {
    killOthersOn: ['success', 'failure'],
    prefixColors: 'auto',
    padPrefix: true,
  });
  const exitController = new AbortController();
  const exited = group.result
    .catch(() => {
      // concurrently has already printed which command failed.
      process.exitCode = 1;
    })
    .finally(() => exitController.abort());

  try {
    await initialize(exitController.signal);
  } catch (error) {
    if (exitController.signal.aborted) return;
    for (const command of group.commands) command.kill();
    throw error;
  } finally {
    await exited;
  }
}

/** Has no timeout, because the first build of the server takes minutes. */
export async function waitForUrl(url: string, signal: AbortSignal): Promise<void> {
  async function isResponding(): Promise<boolean> {
    signal.throwIfAborted();
    const response = await fetch(url).catch(() => null);
    return response?.ok ?? false;
  }
  await pWaitFor(isResponding, { interval: POLL_INTERVAL_MS });
}
