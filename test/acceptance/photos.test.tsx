/** Tests thumbnails, heroes and the Photos section on a catalog that has photos. */
import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Image } from 'react-native';
import {
  getCreditChunkName,
  getThumbnailChunkName,
  PHOTO_CHUNK_NAMES,
} from '../../src/domain/photos/photoChunks';
import { serializeChunks } from '../../publisher/serializeChunks';
import {
  BUNDLED_VERSION,
  createTestRelease,
} from '../factories/catalogRelease';
import { installCatalog } from '../support/installCatalog';
import {
  createTestDevice,
  pressButton,
  pressControl,
  renderApp,
  renderRoute,
} from '../support/renderApp';
import { findSection } from '../support/sectionQueries';

const SPECIES_ID = 'orycteropus-afer';
const SPECIES_PATH = `/species/${SPECIES_ID}`;
const CREDIT = 'Ann Author · CC BY 4.0';
const PHOTO = {
  kind: 'animal',
  imageKey: 'images/first.0123456789.jpg',
  aspectRatio: 1.5,
  author: 'Ann Author',
  license: 'CC BY 4.0',
  sourcePageUrl: 'https://photos.test/first',
};

function createDeviceWithPhotos({
  subjectKey = `species/${SPECIES_ID}`,
  photos = [PHOTO],
  isOnline = true,
} = {}) {
  const device = createTestDevice({ isOnline });
  const chunks = serializeChunks({
    [PHOTO_CHUNK_NAMES.thumbnailIndex]: [subjectKey],
    [getThumbnailChunkName(0)]: { [subjectKey]: 'AAAA' },
    [getCreditChunkName(subjectKey)]: { [subjectKey]: photos },
    [PHOTO_CHUNK_NAMES.footprints]: [
      { ...PHOTO, kind: 'print', speciesId: SPECIES_ID },
    ],
  });
  installCatalog(device, createTestRelease(BUNDLED_VERSION + 1, chunks));
  return device;
}

async function findCarouselImage() {
  return (await findSection('Photos')).findByLabelText(/^Photo: /);
}

describe('photos', () => {
  it('displays the thumbnail in a list row while offline', async () => {
    await renderApp('/animals', createDeviceWithPhotos({ isOnline: false }));
    const row = within(
      await screen.findByRole('button', { name: /^Aardvark/ }),
    );
    await waitFor(() =>
      expect(row.UNSAFE_getByType(Image).props.source.uri).toBe(
        'data:image/jpeg;base64,AAAA',
      ),
    );
  });

  it('credits the hero once it has loaded', async () => {
    await renderApp(SPECIES_PATH, createDeviceWithPhotos());
    const [heroImage] = await screen.findAllByLabelText(/^Photo: /);
    fireEvent(heroImage, 'load');
    expect(screen.getByText(CREDIT)).toBeOnTheScreen();
  });

  it('lists a footprint photo in the gallery with its credit', async () => {
    await renderRoute(
      'FootprintGallery',
      { speciesIds: [SPECIES_ID] },
      createDeviceWithPhotos(),
    );
    expect(await screen.findByText(CREDIT)).toBeOnTheScreen();
  });
});

describe('Photos section', () => {
  it('loads the image from media storage', async () => {
    await renderApp(SPECIES_PATH, createDeviceWithPhotos());
    expect(await findCarouselImage()).toHaveProp('source', {
      uri: `https://media.test/${PHOTO.imageKey}`,
    });
  });

  it('does not crop a portrait photo', async () => {
    await renderApp(
      SPECIES_PATH,
      createDeviceWithPhotos({ photos: [{ ...PHOTO, aspectRatio: 0.67 }] }),
    );
    expect(await findCarouselImage()).toHaveProp('resizeMode', 'contain');
  });

  it('opens the source page from the credit', async () => {
    const device = await renderApp(SPECIES_PATH, createDeviceWithPhotos());
    await pressControl('link', `Photo: ${CREDIT}`);
    expect(device.linking.openUrl).toHaveBeenCalledWith(PHOTO.sourcePageUrl);
  });

  it('loads a failed image again on Retry', async () => {
    await renderApp(SPECIES_PATH, createDeviceWithPhotos());
    fireEvent(await findCarouselImage(), 'error');
    await pressButton('Retry photo');
    expect(await findCarouselImage()).toBeOnTheScreen();
  });

  it.each([
    ['"Needs connection"', 'Needs connection'],
    ["the thumbnail's credit", `Photo in lists: ${CREDIT}`],
  ])('displays %s while offline', async (_description, expectedText) => {
    await renderApp(SPECIES_PATH, createDeviceWithPhotos({ isOnline: false }));
    expect(
      (await findSection('Photos')).getByText(expectedText),
    ).toBeOnTheScreen();
  });

  it('reports that photos are unavailable without media storage', async () => {
    await renderApp(SPECIES_PATH, createDeviceWithPhotos(), { mediaUrl: null });
    expect(
      await screen.findByText(/^Full-size photos aren’t available/),
    ).toBeOnTheScreen();
  });

  it('is omitted for a species without photos', async () => {
    await renderApp(SPECIES_PATH, createDeviceWithPhotos({ photos: [] }));
    await findSection('Videos');
    expect(screen.queryByRole('heading', { name: 'Photos' })).toBeNull();
  });

  it("is on a park's page", async () => {
    await renderApp(
      '/parks/za-kruger',
      createDeviceWithPhotos({ subjectKey: 'park/za-kruger' }),
    );
    expect(await findCarouselImage()).toHaveAccessibleName(
      'Photo: Kruger National Park',
    );
  });
});
