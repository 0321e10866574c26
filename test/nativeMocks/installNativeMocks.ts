/** Replaces every native library with its mock. Import this before any adapter. */
import { resetMockPhone } from './mockPhone';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fileSystemMock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  '@bam.tech/react-native-image-resizer',
  () => require('./mediaMocks').imageResizerMock,
);
jest.mock(
  '@react-native-community/datetimepicker',
  () => require('./systemUiMocks').DateTimePickerMock,
);
jest.mock(
  '@react-native-community/geolocation',
  () => require('./sensorMocks').geolocationMock,
);
jest.mock(
  '@react-native-community/netinfo',
  () => require('./sensorMocks').netInfoMock,
);
jest.mock(
  '@react-native-documents/picker',
  () => require('./systemUiMocks').documentPickerMock,
);
jest.mock('@rnmapbox/maps', () => require('./mediaMocks').mapboxMock);
jest.mock(
  'react-native-image-picker',
  () => require('./systemUiMocks').imagePickerMock,
);
jest.mock(
  'react-native-nitro-image',
  () => require('./mediaMocks').nitroImageMock,
);
jest.mock('react-native-pdf', () => require('./mediaMocks').PdfMock);
jest.mock('react-native-sensors', () => require('./sensorMocks').sensorsMock);
jest.mock('react-native-share', () => require('./systemUiMocks').shareMock);
jest.mock('react-native-sound', () => require('./mediaMocks').SoundMock);
jest.mock(
  'react-native-vision-camera',
  () => require('./sensorMocks').visionCameraMock,
);
jest.mock(
  'react-native-youtube-iframe',
  () => require('./mediaMocks').YoutubePlayerMock,
);

beforeEach(resetMockPhone);
