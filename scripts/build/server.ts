import { build } from 'esbuild';
import { filesUnder, type BuildStep } from './step';

/** The command, and every `*.worker.ts` as a file of its own for threads and child processes. */
export const serverStep: BuildStep = {
  name: 'server',
  inputs: ['server', 'domain', 'constants', 'content', 'scripts/build/server.ts'],
  output: 'dist/server',
  async run(output) {
    await build({
      entryPoints: ['server/cli.ts', ...filesUnder('server').filter((file) => file.endsWith('.worker.ts'))],
      entryNames: '[name]',
      outdir: output,
      outExtension: { '.js': '.mjs' },
      bundle: true,
      splitting: true,
      packages: 'external',
      platform: 'node',
      format: 'esm',
      target: 'node20',
      logLevel: 'warning',
    });
  },
};
