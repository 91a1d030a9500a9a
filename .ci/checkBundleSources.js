// Fails if one of the source maps given as arguments names a file that must not ship to phones.
const { readFileSync } = require('node:fs');

const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|office|tests|benchmarks)\/|^\/src\/.*\.test\.jsx?$/;

for (const sourceMapPath of process.argv.slice(2)) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  if (!sources.includes('/src/App.jsx')) {
    throw new Error(`${sourceMapPath} lacks source=/src/App.jsx, so FORBIDDEN_SOURCE_PATTERN cannot match its paths`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${sourceMapPath} has forbidden sources: ${forbiddenSources.join(', ')}`);
  }
  console.log(`${sourceMapPath}: ${sources.length} sources, none forbidden`);
}
