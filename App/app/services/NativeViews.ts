import type { ComponentType, Ref } from 'react';
import type { ImageProps, StyleProp, ViewStyle } from 'react-native';

import type { Pin } from '@tapsake/data/scans/pin';

import type { LocalFile } from './FileService';

export interface RemoteSource {
  uri: string;
  headers?: Record<string, string>;
}

export type CameraStatus = 'starting' | 'ready' | 'denied' | 'unavailable';

export interface CameraHandle {
  capturePhoto: () => Promise<LocalFile>;
}

/** The viewfinder. It requests the permission on mount; the screen draws the controls. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  onStatusChange: (status: CameraStatus) => void;
  style?: StyleProp<ViewStyle>;
}

/** Open while mounted: an inline calendar on iOS, a dialog on Android. Dates are `YYYY-MM-DD`. */
export interface DatePickerViewProps {
  value: string;
  onChange: (date: string) => void;
  onDismiss: () => void;
}

export interface PdfViewProps {
  source: Pick<LocalFile, 'uri'>;
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A map whose viewport fits every pin. `pins[0]` is the newest. */
export interface PinMapViewProps {
  pins: Pin[];
  isInteractive: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An image whose request carries headers. */
export interface RemoteImageViewProps extends Pick<
  ImageProps,
  'style' | 'resizeMode' | 'accessibilityLabel'
> {
  source: RemoteSource;
  onError?: () => void;
}

export interface WebPageViewProps {
  url: string;
  /** Called before each navigation; returning false cancels it. */
  shouldLoadUrl: (url: string) => boolean;
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface NativeViews {
  CameraView: ComponentType<CameraViewProps>;
  DatePickerView: ComponentType<DatePickerViewProps>;
  PdfView: ComponentType<PdfViewProps>;
  PinMapView: ComponentType<PinMapViewProps>;
  RemoteImageView: ComponentType<RemoteImageViewProps>;
  WebPageView: ComponentType<WebPageViewProps>;
}
