import { ownCvEndpoints } from '@onhand/core/contract/own-cv';
import { MINUTE_MS } from '@onhand/core/durations';
import { screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import { api } from '../support/in-memory-api';
import { InMemoryUpload } from '../support/in-memory-upload';
import { setOwnCvHandlers } from '../support/own-cv';
import { advanceTime, fillField, pressControl, renderApp } from '../support/render-app';
import { seeker } from '../support/users';

const PICKED_PHOTO = { canceled: false, assets: [{ uri: 'file:///picked.heic' }] };

const mockImage = {
  width: 4000,
  height: 3000,
  saveAsync: jest.fn(async () => ({ uri: 'file:///prepared.jpg' })),
};
const mockContext = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  renderAsync: async () => mockImage,
};

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  CameraType: { front: 'front' },
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  File: class {
    arrayBuffer = async () => new ArrayBuffer(1000);
  },
}));

function setCameraPermission(granted: boolean) {
  (ImagePicker.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
}

async function openIdentityForm(initialFields = {}) {
  const server = setOwnCvHandlers(initialFields);
  await renderApp({ url: '/edit/identity', user: seeker });
  return server;
}

beforeEach(() => {
  Object.assign(globalThis, { XMLHttpRequest: InMemoryUpload });
  (ImagePicker.getPendingResultAsync as jest.Mock).mockResolvedValue(null);
  (ImagePicker.launchCameraAsync as jest.Mock).mockResolvedValue(PICKED_PHOTO);
  (ImagePicker.launchImageLibraryAsync as jest.Mock).mockResolvedValue(PICKED_PHOTO);
  setCameraPermission(false);
});

test('a library photo needs no permission, and is converted to a small square JPEG', async () => {
  await openIdentityForm();
  await pressControl('Library');
  expect(mockContext.crop).toHaveBeenCalledWith({
    originX: 500,
    originY: 0,
    width: 3000,
    height: 3000,
  });
  expect(mockContext.resize).toHaveBeenCalledWith({ width: 800 });
  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('a camera photo is uploaded and earns XP', async () => {
  setCameraPermission(true);
  await openIdentityForm();
  await pressControl('Camera');
  expect(await screen.findByText('+20 XP, now #4')).toBeOnTheScreen();
});

describe('a stalled upload', () => {
  beforeEach(async () => {
    await openIdentityForm();
    await screen.findByText('Library');
    api.connection = 'unresponsive';
    await pressControl('Library');
  });
  afterEach(() => advanceTime(MINUTE_MS));

  test('shows the share of bytes sent', () => {
    const progressBar = screen.getByRole('progressbar', { name: 'Sending your photo…' });
    expect(progressBar).toHaveAccessibilityValue({ now: 25 });
  });

  test('fails at its timeout', async () => {
    await advanceTime(MINUTE_MS);
    expect(screen.getByText(/We can’t reach the server/)).toBeOnTheScreen();
  });
});

test('a denied camera permission offers the Settings link', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openIdentityForm();
  await pressControl('Camera');
  await pressControl('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('the CV still saves after a denied permission', async () => {
  const server = await openIdentityForm();
  await pressControl('Camera');
  await fillField('First name', 'Inès');
  await pressControl('Save');
  expect(server.getCv()).toMatchObject({ first_name: 'Inès', photo_url: null });
});

test('a failed upload shows an error and keeps the old photo', async () => {
  await openIdentityForm({ photo_url: '/photos/old' });
  await screen.findByText('Library');
  api.connection = 'unreachable';
  await pressControl('Library');
  expect(await screen.findByText(/We can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove the photo' })).toBeEnabled();
});

test('a photo picked while Android had ended the app is uploaded at the next launch', async () => {
  (ImagePicker.getPendingResultAsync as jest.Mock).mockResolvedValueOnce(PICKED_PHOTO);
  setOwnCvHandlers();
  await renderApp({ user: seeker });
  await screen.findByRole('switch');
  expect(api.getRequests(ownCvEndpoints.uploadPhoto)).toHaveLength(1);
});
