// Builds every production bundle, and fails if one holds a file that is not product code.
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { bundleHub, bundleServer, ROOT_DIRECTORY } from './bundle.ts';
import { runExpoExport } from './expo-export.ts';

const FORBIDDEN_SOURCE = /^(dev|test|bench|scripts)\/|^(apps|packages)\/.*\.test\.tsx?$/;
// The source map of Hermes bytecode omits JSON files.
const SOURCE_MAP_ARGS = ['--source-maps', '--no-bytecode'];

/** Returns the sources that the source maps name, relative to the repository's root. */
async function listSources(outputDirectory: string, sourceRoot: string): Promise<string[]> {
  const fileNames = await readdir(outputDirectory, { recursive: true });
  const sources: string[] = [];
  for (const fileName of fileNames.filter((name) => name.endsWith('.map'))) {
    const sourceMap = await readFile(path.join(outputDirectory, fileName), 'utf8');
    sources.push(...(JSON.parse(sourceMap) as { sources: string[] }).sources);
  }
  return sources.map((source) =>
    path.relative(ROOT_DIRECTORY, path.join(sourceRoot, source)).replaceAll(path.sep, '/'),
  );
}

function listProgramSources(bundlePath: string): Promise<string[]> {
  const outputDirectory = path.dirname(bundlePath);
  return listSources(outputDirectory, outputDirectory);
}

async function listAppSources(projectPath: string, platform: string): Promise<string[]> {
  const outputDirectory = path.join(ROOT_DIRECTORY, '.cache/bundles', platform);
  const args = [...SOURCE_MAP_ARGS, '--platform', platform, '--output-dir', outputDirectory];
  await runExpoExport(path.join(ROOT_DIRECTORY, projectPath), args);
  return listSources(outputDirectory, ROOT_DIRECTORY);
}

function checkSources(bundleName: string, sources: string[]): void {
  // Paths in an unexpected form would match nothing, and so pass.
  if (!sources.some((source) => source.startsWith('packages/core/'))) {
    throw new Error(`The source map of bundle "${bundleName}" names no file in packages/core`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) process.exitCode = 1;
  console.log(`${bundleName}: ${sources.length} sources, ${forbiddenSources.length} forbidden`);
  for (const source of forbiddenSources) console.log(`  ${source}`);
}

checkSources('server', await listProgramSources(await bundleServer()));
checkSources('hub', await listProgramSources(await bundleHub()));
checkSources('web', await listAppSources('apps/web', 'web'));
checkSources('ios', await listAppSources('apps/mobile', 'ios'));
checkSources('android', await listAppSources('apps/mobile', 'android'));
