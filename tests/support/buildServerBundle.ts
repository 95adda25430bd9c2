import { execFileSync } from 'node:child_process';

/** Workers and command tests run the built server, so it must match the source. */
export default function buildServerBundle() {
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/build.ts', 'server'], { stdio: 'inherit' });
}
