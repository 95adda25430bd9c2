import { fork } from 'node:child_process';
import { loadedSources } from '../catalogue/file';
import type { Api } from '../http/api';
import { workerPath } from '../paths';
import { readSettings, type Settings } from '../settings';
import type { ImportMessage } from './import.worker';
import type { ImportJob } from './importRegister';
import { resolveSource } from './source';

const ADVICE = 'The app still runs. To import a file: npm run import -- FILE.gpkg';

function pendingJob({ REGISTER_SOURCE, REGISTER_BASE_URL, DATA_DIR }: Settings): ImportJob | undefined {
  if (REGISTER_SOURCE.toLowerCase() === 'none') return undefined;
  const source = resolveSource(REGISTER_SOURCE, REGISTER_BASE_URL);
  const loaded = loadedSources(DATA_DIR);
  // The default area only fills an empty catalogue: it must not replace what someone chose to import.
  const isDefault = REGISTER_SOURCE === readSettings({}).REGISTER_SOURCE;
  if (isDefault ? loaded.length > 0 : loaded.includes(source.location)) return undefined;
  return { sources: [source], dataDir: DATA_DIR };
}

/** Imports REGISTER_SOURCE in a child process while the server answers. */
export async function mountRegister(api: Api): Promise<void> {
  const job = pendingJob(api.settings);
  if (!job) return;
  const inform = (line: string) => {
    if (api.settings.LOG_LEVEL === 'info') console.log(line);
  };
  let closing = false;
  let failure = 'The register import stopped unexpectedly.';

  inform(`Importing ${api.settings.REGISTER_SOURCE} in the background`);
  api.catalogue.importing = true;
  const child = fork(workerPath('import'), [JSON.stringify(job)], { execArgv: [] });
  child.on('message', ({ kind, line }: ImportMessage) => {
    if (kind === 'failed') failure = line;
    else inform(line);
  });
  child.on('error', (error) => (failure = `The register import could not run: ${error.message}.`));
  const ended = new Promise<number | null>((resolve) => child.once('close', resolve)).then((code) => {
    if (closing) return;
    if (code === 0) api.catalogue.reload();
    else console.error(`${failure} ${ADVICE}`);
    api.catalogue.importing = false;
  });

  api.addHook('onClose', async () => {
    closing = true;
    child.kill();
    await ended;
  });
}
