/** Tests the size and the accessible description of a footprint drawing. */
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import Svg from 'react-native-svg';
import { openBundledCatalog } from '../../../../test/support/bundledCatalog';
import { CatalogContext } from '../../../context/CatalogContext';
import FootprintDrawing from '../FootprintDrawing';

function renderDrawing(props) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  render(
    <QueryClientProvider client={queryClient}>
      <CatalogContext.Provider value={openBundledCatalog()}>
        <FootprintDrawing foot="front" {...props} />
      </CatalogContext.Provider>
    </QueryClientProvider>,
  );
  return screen.findByRole('img');
}

describe('FootprintDrawing', () => {
  it('describes the diagnostic trait to screen readers', async () => {
    const image = await renderDrawing({
      formKey: 'red-fox',
      width: 80,
      height: 80,
    });
    expect(image).toHaveAccessibleName(/bar across the front heel pad/);
  });

  it('sizes a clawless footprint to its dimensions times pointsPerMm', async () => {
    const image = await renderDrawing({
      formKey: 'cougar',
      lengthMm: 80,
      widthMm: 90,
      pointsPerMm: 6,
    });
    expect(image).toHaveStyle({
      width: expect.closeTo(540),
      height: expect.closeTo(480),
    });
  });

  it('caps the raster size of a life-size elephant footprint', async () => {
    const image = await renderDrawing({
      formKey: 'elephant',
      lengthMm: 500,
      widthMm: 450,
      pointsPerMm: 6,
    });
    expect(image.findByType(Svg).props).toMatchObject({
      width: 810,
      height: 900,
    });
  });
});
