import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '..');

interface ExpoOptions {
  /** The directory of the Expo project. */
  cwd?: string;
  env?: Record<string, string>;
}

/** Runs the Expo CLI without telemetry or network access. Rejects on a non-zero exit code. */
export async function runExpo(args: string[], options: ExpoOptions = {}): Promise<void> {
  const preloadPath = path.join(__dirname, 'promise-with-resolvers.js');
  const child = spawn(
    process.execPath,
    ['--require', preloadPath, require.resolve('expo/bin/cli'), ...args],
    {
      cwd: options.cwd ?? REPOSITORY_ROOT,
      env: { EXPO_OFFLINE: '1', ...process.env, EXPO_NO_TELEMETRY: '1', ...options.env },
      stdio: 'inherit',
    },
  );
  const stopChild = (): boolean => child.kill();
  process.on('SIGTERM', stopChild);
  const [exitCode] = await once(child, 'exit');
  process.off('SIGTERM', stopChild);
  if (exitCode !== 0) throw new Error(`expo ${args.join(' ')} exited with code ${exitCode}`);
}
