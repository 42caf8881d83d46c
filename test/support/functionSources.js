// Reads the imports of the functions' source, which Prettier keeps in one form.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/project.js';

export const FUNCTIONS_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions');
const DOMAIN_PREFIX = '@embellie/domain/';
const STATIC_IMPORT_PATTERN = /^(?:import |(?:import|export|\})[^'\n]* from )'([^']+)';$/gm;
const DYNAMIC_IMPORT_PATTERN = /\bimport\('([^']+)'\)/g;

function listSpecifiers(filePath, pattern) {
  return [...readFileSync(filePath, 'utf8').matchAll(pattern)].map(([, specifier]) => specifier);
}

/** Returns the file that `specifier` names, or undefined for a library. */
function resolveSourceFile(specifier, importerPath) {
  if (specifier.startsWith('.')) return path.join(path.dirname(importerPath), specifier);
  if (!specifier.startsWith(DOMAIN_PREFIX)) return undefined;
  return path.join(FUNCTIONS_DIRECTORY, 'domain', `${specifier.slice(DOMAIN_PREFIX.length)}.js`);
}

/** Returns the path of each handler by its file name, which is the name of its function. */
export function listHandlerPaths() {
  const declarationPaths = readdirSync(FUNCTIONS_DIRECTORY, { recursive: true })
    .filter((name) => /^[^/]+\/index\.js$/.test(name))
    .map((name) => path.join(FUNCTIONS_DIRECTORY, name));
  return new Map(
    declarationPaths.flatMap((declarationPath) =>
      listSpecifiers(declarationPath, DYNAMIC_IMPORT_PATTERN).map((specifier) => [
        path.basename(specifier, '.js'),
        resolveSourceFile(specifier, declarationPath),
      ]),
    ),
  );
}

/** Lists the library specifiers that loading `entryPath` imports, through any of our modules. */
export function listLoadedLibraries(entryPath) {
  const filePaths = new Set([entryPath]);
  const libraries = new Set();
  for (const filePath of filePaths) {
    for (const specifier of listSpecifiers(filePath, STATIC_IMPORT_PATTERN)) {
      const importedPath = resolveSourceFile(specifier, filePath);
      if (importedPath) filePaths.add(importedPath);
      else if (!specifier.startsWith('node:')) libraries.add(specifier);
    }
  }
  return [...libraries].sort();
}
