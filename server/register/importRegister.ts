import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { beginCatalogue } from '../catalogue/builder';
import { download } from './download';
import { readRegister } from './geopackage';
import { formatCount, throttled, type Report } from './progress';
import type { RegisterSource } from './source';
import { toRecord, type SkipReason } from './toRecord';

export interface ImportJob {
  sources: RegisterSource[];
  dataDir: string;
}

export interface ImportCounts {
  taken: number;
  skipped: Partial<Record<SkipReason, number>>;
}

const ROWS_BETWEEN_PAUSES = 1000;

export function describeCounts({ taken, skipped }: ImportCounts): string {
  const total = Object.values(skipped).reduce((sum, count) => sum + count, 0);
  const reasons = Object.entries(skipped).map(([reason, count]) => `${formatCount(count)} ${reason}`);
  return `Imported ${formatCount(taken)} remains, skipped ${formatCount(total)}${total ? `: ${reasons.join(', ')}` : ''}.`;
}

/** Replaces the catalogue with the sources' remains. On any failure the old catalogue stays whole. */
export async function importRegister(
  { sources, dataDir }: ImportJob,
  report: Report,
  signal: AbortSignal,
): Promise<ImportCounts> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const counts: ImportCounts = { taken: 0, skipped: {} };
  const catalogue = beginCatalogue(dataDir);
  const progress = throttled(report);

  async function addFile(file: string) {
    let read = 0;
    for (const { entry, total } of readRegister(file)) {
      const record = toRecord(entry);
      const reason = typeof record === 'string' ? record : catalogue.add(record) ? undefined : 'duplicate';
      if (reason) counts.skipped[reason] = (counts.skipped[reason] ?? 0) + 1;
      else counts.taken++;
      if (++read % ROWS_BETWEEN_PAUSES > 0) continue;
      progress(`Read ${formatCount(read)} of ${formatCount(total)} records`);
      await setImmediate();
      signal.throwIfAborted();
    }
  }

  async function addUrl(url: string) {
    const folder = mkdtempSync(path.join(dataDir, 'download-'));
    try {
      const file = path.join(folder, 'register.gpkg');
      await download(url, file, report, signal);
      await addFile(file);
    } finally {
      rmSync(folder, { recursive: true, force: true });
    }
  }

  try {
    for (const { kind, location } of sources) {
      await (kind === 'url' ? addUrl(location) : addFile(location)).catch((error: Error) => {
        throw new Error(`Could not import ${location}: ${error.message}.`);
      });
    }
    if (counts.taken === 0) throw new Error(`Found no remains to take. ${describeCounts(counts)}`);
    catalogue.commit(sources.map(({ location }) => location));
    return counts;
  } catch (error) {
    catalogue.abort();
    throw error;
  }
}
