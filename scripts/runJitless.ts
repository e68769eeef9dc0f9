import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/**
 * Runs the TypeScript file at `entryPath` under `node --jitless`, whose speed is close to that of
 * Hermes, and returns its standard output. Throws if it exits with an error. The file is bundled
 * first, because tsx needs WebAssembly and `--jitless` disables it.
 */
export function runJitless(entryPath: string, args: readonly string[] = []): string {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'jitless-'));
  const bundlePath = join(outputDirectory, 'bundle.cjs');
  try {
    buildSync({ entryPoints: [entryPath], outfile: bundlePath, bundle: true, platform: 'node' });
    // Piping standard error hides V8's notice about WebAssembly; a thrown error includes it.
    return execFileSync(process.execPath, ['--jitless', bundlePath, ...args], {
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'pipe'],
      maxBuffer: MAX_OUTPUT_BYTES,
    });
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
