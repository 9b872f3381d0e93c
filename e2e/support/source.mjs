import { fileURLToPath } from 'node:url';
import { runnerImport } from 'vite';

/** Imports a module of the app, by its path from the project's root. Node alone cannot resolve them. */
export default async function importSource(path) {
  const { module } = await runnerImport(fileURLToPath(new URL(`../../${path}`, import.meta.url)));
  return module;
}
