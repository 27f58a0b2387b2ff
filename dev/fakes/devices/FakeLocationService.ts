import type { LocationResult, LocationService } from '@app/services/LocationService';

export const DEVICE_PIN = { lat: 51.52437, lng: -0.07671, accuracyM: 12 };

export class FakeLocationService implements LocationService {
  result: LocationResult = { status: 'granted', pin: DEVICE_PIN };

  requestPin = () => Promise.resolve(this.result);
}
