import { requireNativeModule } from 'expo';
import { Accuracy } from 'expo-location';
import { Platform } from 'react-native';
import {
  readCoarsePosition,
  readExactPosition,
  readLocationAccess,
  requestLocationAccess,
} from '../location';

const native = requireNativeModule('ExpoLocation');

function buildFix(overrides = {}) {
  return { coords: { latitude: 40.681234, longitude: -73.976543, accuracy: 12, ...overrides } };
}

beforeEach(() => {
  native.hasServicesEnabledAsync = async () => true;
  native.getForegroundPermissionsAsync = async () => ({ status: 'granted' });
  native.requestForegroundPermissionsAsync = jest.fn(async () => ({ status: 'denied' }));
  native.getLastKnownPositionAsync = async () => null;
  native.getCurrentPositionAsync = jest.fn(async () => buildFix());
});
afterEach(() => jest.useRealTimers());

describe('access', () => {
  it.each([
    ['undetermined', 'undecided'],
    ['granted', 'granted'],
    ['denied', 'denied'],
  ])('reads %s as %s', async (status, access) => {
    native.getForegroundPermissionsAsync = async () => ({ status });

    expect(await readLocationAccess()).toBe(access);
  });

  it('is read without a prompt', async () => {
    native.getForegroundPermissionsAsync = async () => ({ status: 'undetermined' });

    await readLocationAccess();

    expect(native.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('is what the user answers to the prompt', async () => {
    native.getForegroundPermissionsAsync = async () => ({ status: 'undetermined' });

    expect(await requestLocationAccess()).toBe('denied');
  });

  it('is not requested again once granted', async () => {
    await requestLocationAccess();

    expect(native.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('a coarse position', () => {
  it('is rounded to about 100 m', async () => {
    expect(await readCoarsePosition()).toEqual({ lat: 40.681, lng: -73.977 });
  });

  it('comes from a recent fix if there is one', async () => {
    native.getLastKnownPositionAsync = async () => buildFix({ latitude: 51.50012 });

    expect(await readCoarsePosition()).toMatchObject({ lat: 51.5 });
  });
});

describe('an exact position', () => {
  it('is a fresh reading, not rounded', async () => {
    native.getLastKnownPositionAsync = async () => buildFix({ latitude: 51.5 });

    expect(await readExactPosition()).toEqual({ lat: 40.681234, lng: -73.976543, accuracyM: 12 });
  });

  it('is asked for with high accuracy', async () => {
    await readExactPosition();

    expect(native.getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
  });

  it('keeps a null accuracy null', async () => {
    native.getCurrentPositionAsync = async () => buildFix({ accuracy: null });

    expect(await readExactPosition()).toMatchObject({ accuracyM: null });
  });

  it('explains Precise Location when the permission is only approximate', async () => {
    const accuracy = Platform.select({ ios: 'reduced', android: 'coarse' });
    native.getForegroundPermissionsAsync = async () => ({
      status: 'granted',
      [Platform.OS]: { accuracy },
    });

    await expect(readExactPosition()).rejects.toMatchObject({
      reason: 'approximate',
      message: expect.stringContaining('Precise Location'),
    });
  });
});

describe.each([
  ['a coarse reading', readCoarsePosition],
  ['an exact reading', readExactPosition],
])('%s', (_name, read) => {
  it('says when location services are off', async () => {
    native.hasServicesEnabledAsync = async () => false;

    await expect(read()).rejects.toMatchObject({ reason: 'services_off' });
  });

  it('gives up when no fix comes', async () => {
    jest.useFakeTimers();
    native.getCurrentPositionAsync = () => new Promise(() => {});
    const failure = read().catch((error) => error);

    await jest.advanceTimersByTimeAsync(15_000);

    expect(await failure).toMatchObject({ reason: 'no_fix' });
  });
});
