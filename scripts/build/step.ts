import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export interface BuildStep {
  name: string;
  /** Files and folders whose content decides the output; the lockfile always counts. */
  inputs: string[];
  /** The folder that the step fills. It is emptied first. */
  output: string;
  needs?: BuildStep[];
  run(output: string): Promise<void> | void;
}

const STAMPS = 'generated/stamps';

export function filesUnder(entry: string): string[] {
  if (!existsSync(entry)) return [];
  if (statSync(entry).isFile()) return [entry];
  return readdirSync(entry)
    .sort()
    .flatMap((name) => filesUnder(path.join(entry, name)));
}

function fingerprint(step: BuildStep): string {
  const hash = createHash('sha256');
  const inputs = ['package-lock.json', ...step.inputs, ...(step.needs ?? []).map(({ output }) => output)];
  for (const file of inputs.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

export async function buildIfStale(step: BuildStep): Promise<void> {
  for (const needed of step.needs ?? []) await buildIfStale(needed);

  const stamp = path.join(STAMPS, step.name);
  const wanted = fingerprint(step);
  if (existsSync(step.output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;

  console.log(`Building ${step.name}…`);
  rmSync(stamp, { force: true });
  rmSync(step.output, { recursive: true, force: true });
  mkdirSync(step.output, { recursive: true });
  await step.run(step.output);
  mkdirSync(STAMPS, { recursive: true });
  writeFileSync(stamp, wanted);
}
