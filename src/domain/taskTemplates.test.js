import { buildTaskTemplate } from '@tests/support/factories';

import { indexById } from './collections';
import { findRootTemplate } from './taskTemplates';

test('findRootTemplate follows a copy of a copy to the original', () => {
  const original = buildTaskTemplate();
  const copy = buildTaskTemplate({ parentId: original.id });
  const copyOfCopy = buildTaskTemplate({ parentId: copy.id });

  expect(findRootTemplate(indexById([original, copy, copyOfCopy]), copyOfCopy)).toBe(original);
});
