/** Formats metrics as a Markdown table. */
import { isTargetMet, type Metric } from './metrics';

function formatPercent(value: number): string {
  return `${(100 * value).toFixed(1)}%`;
}

function formatTarget(metric: Metric): string {
  const { target, sampleCount } = metric;
  if (target === null || sampleCount === 0) {
    return '';
  }
  const description =
    'min' in target
      ? `at least ${formatPercent(target.min)}`
      : `at most ${formatPercent(target.max)}`;
  return `${description}: ${isTargetMet(metric) ? 'met' : 'missed'}`;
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
