import {readdirSync} from 'node:fs';

/** `[name, data]` for each file on disk, so that a new one cannot go unchecked. */
export const CONTENT = readdirSync('src/content', {recursive: true})
  .filter(name => name.endsWith('.json'))
  .map(name => [name, require(`../../src/content/${name}`)]);
