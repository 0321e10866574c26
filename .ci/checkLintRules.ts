/** Checks that ESLint rejects features that Hermes lacks, and imports that cross a layer. */
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';

const RULES_BY_FORBIDDEN_LINE = {
  "export * from 'react-native-vision-camera';": 'no-restricted-imports',
  "export * from '../../dev/server/fakeScenarios';":
    'import/no-restricted-paths',
  "export * from '../services/httpClient';": 'import/no-restricted-paths',
  "export * from 'node:fs';": 'import/no-nodejs-modules',
  '[].toSorted();': 'no-restricted-properties',
  'Object.groupBy([], String);': 'no-restricted-properties',
  'AbortSignal.timeout(1);': 'no-restricted-properties',
  'export const rules = new Intl.PluralRules();': 'no-restricted-properties',
  'export const decoder = new TextDecoder();': 'no-restricted-globals',
  'structuredClone({});': 'no-restricted-globals',
  "Buffer.from('');": 'no-restricted-globals',
};

const { stdout } = spawnSync(
  'node_modules/.bin/eslint',
  ['--stdin', '--stdin-filename=src/domain/sample.ts', '--format=json'],
  {
    input: Object.keys(RULES_BY_FORBIDDEN_LINE).join('\n'),
    encoding: 'utf8',
  },
);
const messages: { line: number; ruleId: string }[] =
  JSON.parse(stdout)[0].messages;
const acceptedLines = Object.entries(RULES_BY_FORBIDDEN_LINE).filter(
  ([, ruleId], lineIndex) =>
    !messages.some(
      message => message.line === lineIndex + 1 && message.ruleId === ruleId,
    ),
);
assert.deepEqual(acceptedLines, []);
console.log('ESLint rejects every forbidden sample');
