import { execFileSync } from 'node:child_process';

const SCRIPT = `
  const { createDateFormatters } = require(${JSON.stringify(require.resolve('./dateFormatters'))});
  process.stdout.write(createDateFormatters({ locale: 'en-GB' }).formatFullDate('2026-08-01'));
`;

// A Jest worker cannot change its time zone, so the formatter runs in a child process.
test('a calendar date shows the same day in America/Chicago', () => {
  const env = { ...process.env, TZ: 'America/Chicago', TSX_TSCONFIG_PATH: 'jsconfig.json' };

  const text = execFileSync(process.execPath, ['--import', 'tsx', '--eval', SCRIPT], { env, encoding: 'utf8' });

  expect(text).toContain(' 1 Aug 2026');
});
