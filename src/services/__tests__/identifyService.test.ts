import MockAdapter from 'axios-mock-adapter';
import { FakeFileSystem } from '../../../test/fakes/FakeFileSystem';
import { axiosInstance } from '../httpClient';
import {
  describeIdentifyError,
  requestIdentification,
} from '../identifyService';

const mockHttp = new MockAdapter(axiosInstance);
const coyote = {
  scientificName: 'Canis latrans',
  name: 'Coyote',
  confidence: 0.8,
  reason: 'Check the claws.',
};

function identifyPhoto() {
  const fileSystem = new FakeFileSystem();
  fileSystem.writeFile('/photo.jpg', 'JPEG');
  return requestIdentification(fileSystem, {
    backendUrl: 'https://backend.test',
    imagePath: '/photo.jpg',
    mode: 'print',
  }).catch(describeIdentifyError);
}

afterEach(() => {
  mockHttp.reset();
  jest.useRealTimers();
});

describe('requestIdentification', () => {
  it.each([87, -1, null])(
    'drops a candidate whose confidence is %s',
    async confidence => {
      mockHttp.onPost().reply(200, [{ ...coyote, confidence }, coyote]);
      expect(await identifyPhoto()).toEqual([coyote]);
    },
  );

  it('keeps at most three candidates', async () => {
    mockHttp.onPost().reply(200, Array(5).fill(coyote));
    expect(await identifyPhoto()).toHaveLength(3);
  });

  it('fails when every candidate is invalid', async () => {
    mockHttp.onPost().reply(200, [{ ...coyote, confidence: 87 }]);
    expect(await identifyPhoto()).toMatch(/answer couldn’t be read/);
  });

  it('fails on the HTML page of a captive portal', async () => {
    mockHttp.onPost().reply(200, '<html>Sign in</html>');
    expect(await identifyPhoto()).toMatch(/sign-in/);
  });

  it.each([
    [429, 'rate_limited', /a lot of scans.*Try again in 7 seconds/],
    [503, 'overloaded', /busy.*Try again in 7 seconds/],
  ])(
    'explains status %d with its Retry-After delay',
    async (status, code, expectedMessage) => {
      mockHttp
        .onPost()
        .reply(status, { code, message: '' }, { 'retry-after': '7' });
      expect(await identifyPhoto()).toMatch(expectedMessage);
    },
  );

  it('times out after 20 seconds', async () => {
    jest.useFakeTimers();
    mockHttp
      .onPost()
      .reply(
        ({ signal }) =>
          new Promise((_resolve, reject) =>
            signal.addEventListener('abort', reject),
          ),
      );
    const resultPromise = identifyPhoto();
    await jest.advanceTimersByTimeAsync(20000);
    expect(await resultPromise).toMatch(/within 20 seconds/);
  });
});
