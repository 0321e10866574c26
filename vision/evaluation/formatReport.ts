/** Formats metrics as a Markdown table. */
import type { Metric } from './metrics';

function formatPercent(value: number): string {
  return `${(100 * value).toFixed(1)}%`;
}

function formatTarget({ value, target, sampleCount }: Metric): string {
  if (target === null || sampleCount === 0) {
    return '';
  }
  const [description, isMet] =
    'min' in target
      ? [`at least ${formatPercent(target.min)}`, value >= target.min]
      : [`at most ${formatPercent(target.max)}`, value <= target.max];
  return `${description}: ${isMet ? 'met' : 'missed'}`;
}

function formatCells(metric: Metric): string[] {
  const { name, value, sampleCount, interval } = metric;
  return [
    name,
    String(sampleCount),
    sampleCount > 0 ? formatPercent(value) : '',
    interval
      ? `${formatPercent(interval.lower)} to ${formatPercent(interval.upper)}`
      : '',
    formatTarget(metric),
  ];
}

export function formatReport(metrics: readonly Metric[]): string {
  const header = ['Metric', 'Samples', 'Result', '95% interval', 'Target'];
  return [header, header.map(() => '---'), ...metrics.map(formatCells)]
    .map(cells => `| ${cells.join(' | ')} |`)
    .join('\n');
}
