import { stat } from 'node:fs/promises';
import { CATEGORIES } from '@embellie/domain/categories';
import { Command, Option } from 'commander';
import { connectDatabase } from './connectDatabase.js';
import { createProgress } from './createProgress.js';
import { importCsvFiles } from './csv/importCsvFiles.js';
import { parseColumnOption } from './csv/columns.js';
import { ImportError } from './ImportError.js';
import { GEODATA_EXTENSIONS, importGeodataFiles } from './osm/importGeodataFiles.js';
import { describeMissingTowns } from './towns/describeMissingTowns.js';
import { importTowns } from './towns/importTowns.js';
import { readTownCountries } from './towns/readTownCountries.js';

/** Each importer receives all of its files at once. They run in this order. */
const IMPORTERS = [
  { extensions: GEODATA_EXTENSIONS, importFiles: importGeodataFiles },
  { extensions: ['.csv', '.tsv'], importFiles: importCsvFiles },
];
const EXTENSIONS = IMPORTERS.flatMap(({ extensions }) => extensions);

function hasExtension(path, extensions) {
  return extensions.some((extension) => path.toLowerCase().endsWith(extension));
}

async function assertImportable(path) {
  if (!hasExtension(path, EXTENSIONS)) {
    throw new ImportError(`${path} must have one of the extensions ${EXTENSIONS.join(', ')}.`);
  }
  const stats = await stat(path).catch((error) => {
    throw new ImportError(`${path} cannot be read (${error.code}).`);
  });
  if (!stats.isFile()) throw new ImportError(`${path} is not a file.`);
}

async function logMissingTowns(results, { database, log }) {
  if (results.length === 0) return;
  const placeCountries = results.map(({ country }) => country);
  for (const line of describeMissingTowns(placeCountries, await readTownCountries(database))) {
    log(line);
  }
}

async function runImport(paths, options) {
  if (paths.length === 0 && !options.towns) {
    throw new ImportError('Name at least one file, or use --towns. See --help.');
  }
  await Promise.all(paths.map(assertImportable));
  const { database, description } = await connectDatabase(options.project);
  const context = {
    database,
    runPaths: paths,
    options,
    progress: createProgress(),
    log: console.log,
  };
  context.log(`Importing into ${description}.`);
  try {
    if (options.towns) context.log(`Towns: ${await importTowns(database)} imported.`);
    const resultLists = [];
    for (const { extensions, importFiles } of IMPORTERS) {
      const matchingPaths = paths.filter((path) => hasExtension(path, extensions));
      if (matchingPaths.length > 0) resultLists.push(await importFiles(matchingPaths, context));
    }
    await logMissingTowns(resultLists.flat(), context);
  } finally {
    context.progress.stop();
    await database.terminate();
  }
}

const program = new Command('npm run import --')
  .description('Imports places, towns, trails and map data. See docs/data-import.md.')
  .argument('[files...]', `files to import (${EXTENSIONS.join(', ')})`)
  .option('--project <id>', 'import into this Firebase project instead of the running emulators')
  .option('--towns', 'import the GeoNames towns of the covered countries first')
  .option('--replace', 'allow the run to drop active extracts, or to reroute an imported GPX trail')
  .optionsGroup('CSV options:')
  .addOption(
    new Option('--category <category>', 'category of the rows that have none').choices(CATEGORIES),
  )
  .option('--column <field=header>', 'read a field from this column; repeatable', parseColumnOption)
  .option('--source <name>', 'scope of the id column (default: the file name)')
  .option('--encoding <label>', 'text encoding, such as windows-1252', 'utf-8')
  .action(runImport);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof ImportError)) throw error;
  program.error(`error: ${error.message}`);
}
