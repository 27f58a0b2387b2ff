import { act, renderHook } from '@testing-library/react-native';

import { useSheetPresentation } from './useSheetPresentation';

async function renderOpeningSheet() {
  const sheetRef = { current: { present: jest.fn(), dismiss: jest.fn() } };
  const onClose = jest.fn();
  const { result, rerender } = await renderHook(
    (isOpen) => useSheetPresentation(sheetRef, isOpen, onClose),
    { initialProps: true },
  );
  return {
    ...sheetRef.current,
    onClose,
    setIsOpen: rerender,
    finishOpening: () => act(() => result.current.onChange(0)),
    finishClosing: () => act(() => result.current.onDismiss()),
  };
}

test('defers a dismissal until the sheet has opened', async () => {
  const sheet = await renderOpeningSheet();

  await sheet.setIsOpen(false);
  expect(sheet.dismiss).not.toHaveBeenCalled();
  await sheet.finishOpening();

  expect(sheet.dismiss).toHaveBeenCalledTimes(1);
});

test('reopens a sheet that is requested while it closes', async () => {
  const sheet = await renderOpeningSheet();
  await sheet.finishOpening();
  await sheet.setIsOpen(false);

  await sheet.setIsOpen(true);
  await sheet.finishClosing();

  expect(sheet.present).toHaveBeenCalledTimes(2);
  expect(sheet.onClose).not.toHaveBeenCalled();
});

test('calls onClose when the user dismisses the sheet', async () => {
  const sheet = await renderOpeningSheet();
  await sheet.finishOpening();

  await sheet.finishClosing();

  expect(sheet.onClose).toHaveBeenCalledTimes(1);
  expect(sheet.present).toHaveBeenCalledTimes(1);
});
