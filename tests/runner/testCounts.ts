export interface TestCounts {
  passedCount: number;
  failedCount: number;
}

export function sumTestCounts(suiteCounts: TestCounts[]): TestCounts {
  return {
    passedCount: suiteCounts.reduce((sum, { passedCount }) => sum + passedCount, 0),
    failedCount: suiteCounts.reduce((sum, { failedCount }) => sum + failedCount, 0),
  };
}
