import { countText } from '@photo-cleaner/core/model/amounts';
import type { SkippedPhoto } from '@photo-cleaner/core/model/photo';
import { columns, print } from './terminal';

export interface OutputOptions {
  json?: boolean;
}

export interface Report {
  json: () => object;
  summary: () => string[];
}

export function printReport(report: Report, { json }: OutputOptions): void {
  print(json ? [JSON.stringify(report.json())] : report.summary());
}

export function withSkipped(report: Report, skipped: readonly SkippedPhoto[]): Report {
  const listed = (): string[] => [
    '',
    `Skipped ${countText(skipped.length, 'file')}`,
    ...columns(skipped.map(({ assetId, cause }) => [assetId, cause])),
  ];
  return {
    json: () => ({
      ...report.json(),
      skipped: skipped.map(({ assetId, cause }) => ({ path: assetId, reason: cause })),
    }),
    summary: () => [...report.summary(), ...(skipped.length > 0 ? listed() : [])],
  };
}
