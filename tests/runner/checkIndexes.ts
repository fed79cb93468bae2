import { printLine } from '../../dev/stack/runCommand';
import { sendRequest } from '../../dev/stack/sendRequest';
import indexConfig from '../../firestore.indexes.json';
import { TEST_PROJECT_ID, TEST_STACK_ADDRESS } from '../support/emulatorAddresses';
import { readIsolatedProjectIds } from '../support/isolatedProjectLog';
import { EQUALITY_ONLY_QUERIES } from './equalityOnlyQueries';
import type { TestCounts } from './testCounts';

interface CompositeIndex {
  collectionGroup: string;
  queryScope: string;
  fields: { fieldPath: string; order?: string; arrayConfig?: string }[];
}

interface IndexUsage {
  reports?: { index: Omit<CompositeIndex, 'collectionGroup'> & { name: string } }[];
}

/** Returns a text such as "reports: rinkId, observedAt DESCENDING". */
function describeIndex({ collectionGroup, queryScope, fields }: CompositeIndex): string {
  const scope = queryScope === 'COLLECTION' ? collectionGroup : `${collectionGroup} ${queryScope}`;
  const fieldTexts = fields.map(({ fieldPath, order, arrayConfig }) =>
    order === 'ASCENDING' ? fieldPath : `${fieldPath} ${order ?? arrayConfig}`,
  );
  return `${scope}: ${fieldTexts.join(', ')}`;
}

/** The emulator enforces no index, but this undocumented endpoint lists those that queries used. */
async function fetchUsedIndexes(projectId: string): Promise<CompositeIndex[]> {
  const projectName = `projects/${projectId}`;
  const url = `${TEST_STACK_ADDRESS.firestoreUrl}/emulator/v1/${projectName}:indexUsage?database=${projectName}/databases/(default)`;
  const response = await sendRequest(url, { method: 'GET' });
  const { reports = [] } = (await response.json()) as IndexUsage;
  return reports.map(({ index: { name, queryScope, fields } }) => ({
    collectionGroup: name.replace(/.*\/collectionGroups\/([^/]+).*/, '$1'),
    queryScope,
    fields: fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

/** Counts as one test, which fails when a query so far needs an index that is not declared. */
export async function checkIndexes(): Promise<TestCounts> {
  const projectIds = [TEST_PROJECT_ID, ...readIsolatedProjectIds()];
  const usedIndexes = (await Promise.all(projectIds.map(fetchUsedIndexes))).flat();
  const declaredTexts = [...indexConfig.indexes.map(describeIndex), ...EQUALITY_ONLY_QUERIES];
  const missingTexts = [...new Set(usedIndexes.map(describeIndex))]
    .filter((text) => !declaredTexts.includes(text))
    .sort();

  if (missingTexts.length === 0) {
    printLine('PASS firestore.indexes.json has every composite index that the queries used');
    return { passedCount: 1, failedCount: 0 };
  }
  printLine('FAIL firestore.indexes.json lacks these indexes:');
  for (const text of missingTexts) printLine(`  ${text}`);
  printLine(
    'List a query with no range and no sort in tests/runner/equalityOnlyQueries.ts instead.',
  );
  return { passedCount: 0, failedCount: 1 };
}
