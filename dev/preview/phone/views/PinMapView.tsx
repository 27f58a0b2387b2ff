import { View } from 'react-native';

import type { PinMapViewProps } from '@app/services/NativeViews';

import { StreetMap } from './StreetMap.tsx';

/** Pins keep their relative positions; the streets under them are a drawing. */
export function PinMapView({ pins, style }: PinMapViewProps) {
  const latitudes = pins.map((pin) => pin.lat);
  const longitudes = pins.map((pin) => pin.lng);

  return (
    <View style={style} testID="pin-map-view">
      <div className="view-content map" aria-hidden>
        <StreetMap />
        {pins.map((pin, index) => (
          <svg
            key={index}
            className={index === 0 ? 'map-pin newest' : 'map-pin'}
            data-testid="map-pin"
            viewBox="-40 -40 80 80"
            style={{
              left: `${20 + 60 * normalizeValue(pin.lng, longitudes)}%`,
              top: `${80 - 42 * normalizeValue(pin.lat, latitudes)}%`,
            }}
          >
            {index === 0 && <circle r="24" fill="#1d5fdb26" stroke="#1d5fdb66" />}
            <path
              d="M0 0C-6-9-14-16-14-25a14 14 0 0 1 28 0C14-16 6-9 0 0Z"
              fill="#c62d22"
              stroke="#fff"
              strokeWidth="2"
            />
            <circle cy="-25" r="5" fill="#fff" />
          </svg>
        ))}
      </div>
    </View>
  );
}

/** Returns the position of `value` in the range of `values`, from 0 to 1. */
function normalizeValue(value: number, values: number[]): number {
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum;
  return range === 0 ? 0.5 : (value - minimum) / range;
}
