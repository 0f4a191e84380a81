// Fails when the source map at argv[2] lists a module from dev/ or test/.
const assert = require('node:assert');
const { readFileSync } = require('node:fs');

const { sources } = JSON.parse(readFileSync(process.argv[2], 'utf8'));

assert(sources.includes('/src/App.tsx'), 'source paths are not relative to the repository root');
assert.deepStrictEqual(
  sources.filter(source => /^\/(dev|test)\//.test(source)),
  [],
);
