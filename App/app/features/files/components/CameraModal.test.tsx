import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, waitFor } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';

import { buildLocalFile } from '@tapsake/dev/fakes/devices/FakeFileService';

import { ServicesContext } from '@app/services/ServicesContext';

import { pressButton } from '../../../../testing/interactions';
import { CameraModal } from './CameraModal';

const PHOTO = buildLocalFile('Photo.jpg', 'image/jpeg');

/** Presses "Take photo". The capture stays pending until `finishCapture` is called. */
async function startCapture() {
  const capture = Promise.withResolvers();
  const onCapture = jest.fn();
  const queryClient = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });

  function CameraView({ ref, onStatusChange }) {
    useImperativeHandle(ref, () => ({ capturePhoto: () => capture.promise }));
    useEffect(() => onStatusChange('ready'), [onStatusChange]);
    return null;
  }

  async function finishCapture() {
    capture.resolve(PHOTO);
    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  }

  const view = await render(
    <ServicesContext value={{ views: { CameraView } }}>
      <QueryClientProvider client={queryClient}>
        <CameraModal onCapture={onCapture} onClose={jest.fn()} />
      </QueryClientProvider>
    </ServicesContext>,
  );
  await pressButton('Take photo');
  return { view, onCapture, finishCapture };
}

test('passes the photo to onCapture', async () => {
  const { onCapture, finishCapture } = await startCapture();

  await finishCapture();

  expect(onCapture).toHaveBeenCalledWith(PHOTO);
});

test('discards a photo whose capture finishes after the modal has closed', async () => {
  const { view, onCapture, finishCapture } = await startCapture();
  await view.unmount();

  await finishCapture();

  expect(onCapture).not.toHaveBeenCalled();
});
