/** Errors in content/ that an editor must fix, each with its file, row and cause. */
export interface ContentIssue {
  fileName: string;
  rowNumber?: number;
  message: string;
}

const MAX_LISTED_ISSUES = 40;

function formatIssue({ fileName, rowNumber, message }: ContentIssue): string {
  const rowLabel = rowNumber === undefined ? '' : `, row ${rowNumber}`;
  return `${fileName}${rowLabel}: ${message}`;
}

export class ContentError extends Error {
  constructor(readonly issues: readonly ContentIssue[]) {
    const lines = issues.slice(0, MAX_LISTED_ISSUES).map(formatIssue);
    if (issues.length > MAX_LISTED_ISSUES) {
      lines.push(`and ${issues.length - MAX_LISTED_ISSUES} more`);
    }
    super(lines.join('\n'));
    this.name = 'ContentError';
  }
}

export function assertNoIssues(issues: readonly ContentIssue[]): void {
  if (issues.length > 0) {
    throw new ContentError(issues);
  }
}
