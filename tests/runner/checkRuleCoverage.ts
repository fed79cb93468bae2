import { readFile } from 'node:fs/promises';
import { RULES_PATH } from '../../dev/stack/directories';
import { printLine } from '../../dev/stack/runCommand';
import { sendRequest } from '../../dev/stack/sendRequest';
import { listRulesProjectIds } from '../rules/support/projectIds';
import { TEST_STACK_ADDRESS } from '../support/emulatorAddresses';
import type { TestCounts } from './testCounts';

interface Expression {
  sourcePosition: { line: number; currentOffset: number; endOffset: number };
  /** The results of its evaluations. Absent when there were none. */
  values?: unknown[];
  children?: Expression[];
}

function flattenExpression(expression: Expression): Expression[] {
  return [expression, ...(expression.children ?? []).flatMap(flattenExpression)];
}

function getSourceRange({ sourcePosition }: Expression): string {
  return `${sourcePosition.currentOffset}-${sourcePosition.endOffset}`;
}

async function fetchExpressions(projectId: string): Promise<Expression[]> {
  const url = `${TEST_STACK_ADDRESS.firestoreUrl}/emulator/v1/projects/${projectId}:ruleCoverage`;
  const response = await sendRequest(url, { method: 'GET' });
  const { report } = (await response.json()) as { report: Expression[] };
  return report.flatMap(flattenExpression);
}

/** The emulator records coverage by project, so one evaluation in any project is enough. */
async function listUnevaluatedLineNumbers(): Promise<number[]> {
  const expressions = (await Promise.all(listRulesProjectIds().map(fetchExpressions))).flat();
  const evaluatedRanges = new Set(expressions.filter(({ values }) => values).map(getSourceRange));
  const lineNumbers = expressions
    .filter((expression) => !evaluatedRanges.has(getSourceRange(expression)))
    .map(({ sourcePosition }) => sourcePosition.line);
  return [...new Set(lineNumbers)].sort((first, second) => first - second);
}

/** Counts as one test, which fails when tests/rules left an expression of the rules unevaluated. */
export async function checkRuleCoverage(): Promise<TestCounts> {
  const lineNumbers = await listUnevaluatedLineNumbers();
  if (lineNumbers.length === 0) {
    printLine('PASS tests/rules evaluated every expression in firestore.rules');
    return { passedCount: 1, failedCount: 0 };
  }

  const lines = (await readFile(RULES_PATH, 'utf8')).split('\n');
  printLine('FAIL tests/rules left an expression unevaluated on these lines of firestore.rules:');
  for (const lineNumber of lineNumbers) {
    printLine(`  ${lineNumber}: ${lines[lineNumber - 1]?.trim()}`);
  }
  return { passedCount: 0, failedCount: 1 };
}
