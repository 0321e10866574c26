/** Tests how catalog versions are displayed. */
import { formatCatalogVersion } from '../catalogVersion';

describe('formatCatalogVersion', () => {
  it('separates the date and time of a published version', () => {
    expect(formatCatalogVersion(20270108153000)).toBe('2027.01.08.153000');
  });

  it('keeps the version of a catalog that was never published', () => {
    expect(formatCatalogVersion(1)).toBe('1');
  });
});
