import {readdirSync, readFileSync} from 'node:fs';

/** The bytes of the one bundle that `expo export` wrote for a platform. */
export function readBundle(exportFolder, platform) {
  const folder = `${exportFolder}/_expo/static/js/${platform}`;
  return readFileSync(`${folder}/${readdirSync(folder)[0]}`);
}
