import type { Command } from 'commander';
import { readSettings } from '../settings';
import { interruption } from './interruption';
import { resolveSource } from './source';

async function runImport(given: string[]): Promise<void> {
  const { describeCounts, importRegister } = await import('./importRegister');
  const settings = readSettings();
  const sources = given.map((source) => resolveSource(source, settings.REGISTER_BASE_URL));
  console.log(`Importing ${given.join(', ')} into ${settings.DATA_DIR}`);
  try {
    console.log(
      describeCounts(await importRegister({ sources, dataDir: settings.DATA_DIR }, console.log, interruption())),
    );
  } catch (error) {
    throw new Error(`${(error as Error).message} The catalogue is unchanged.`);
  }
}

export function addRegisterCommands(program: Command): void {
  program
    .command('import')
    .description('replace the catalogue with the remains in the given register extracts')
    .argument('<source...>', 'a GeoPackage path or URL, or an area: Sverige, "Uppsala län", "Sigtuna kommun"')
    .action(runImport);
}
