import {execFileSync} from 'node:child_process';
import {mkdirSync, writeFileSync} from 'node:fs';

const FILE = 'build/contentAsLiterals.ts';

const TSC =
  'node_modules/typescript/bin/tsc --ignoreConfig --noEmit --strict --skipLibCheck --module preserve --target es2022';

/** Checks each `[value, type]`. Imported JSON has `string` for every word, so it is written out as literals. */
export function typeErrors(pairs) {
  mkdirSync('build', {recursive: true});
  writeFileSync(
    FILE,
    pairs
      .map(([value, type]) => `(${JSON.stringify(value)}) satisfies ${type};`)
      .join('\n'),
  );
  try {
    execFileSync(process.execPath, [...TSC.split(' '), FILE]);
    return [];
  } catch ({stdout}) {
    return String(stdout)
      .trim()
      .split(/\n(?! )/);
  }
}
