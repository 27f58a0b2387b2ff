import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ActionSheetIOS, Alert, Platform } from 'react-native';

// iOS draws alerts, action sheets and the search bar natively, so tests reach them through spies.

export function spyOnIosDialogs(): void {
  jest.spyOn(Alert, 'alert').mockReset().mockReturnValue();
  jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockReset().mockReturnValue();
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Presses a button of the open confirmation. */
export async function pressDialogButton(label: string): Promise<void> {
  if (Platform.OS !== 'ios') {
    const dialog = within(await screen.findByTestId('confirmation-dialog'));
    await fireEvent.press(dialog.getByRole('button', { name: label }));
    return;
  }
  const alertSpy = jest.spyOn(Alert, 'alert');
  const findButton = () => alertSpy.mock.lastCall?.[2]?.find(({ text }) => text === label);
  await waitFor(() => expect(findButton()).toBeDefined());
  await act(() => void findButton()?.onPress?.());
}

/** Chooses an option of the open menu. */
export async function chooseMenuOption(label: string): Promise<void> {
  if (Platform.OS !== 'ios') {
    // The menu renders after the screen, which can have a button with the same label.
    const option = (await screen.findAllByRole('button', { name: label })).at(-1);
    if (option) await fireEvent.press(option);
    return;
  }
  const [menu, selectIndex] =
    jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mock.lastCall ?? [];
  expect(menu?.options).toContain(label);
  await act(() => selectIndex?.(menu?.options.indexOf(label) ?? -1));
}

/** Types into the search field of the screen's header. */
export async function enterHeaderSearch(placeholder: string, text: string): Promise<void> {
  if (Platform.OS !== 'ios') {
    await fireEvent.changeText(await screen.findByPlaceholderText(placeholder), text);
    return;
  }
  const [searchBar] = screen.container.queryAll(
    (element) => element.props.placeholder === placeholder,
  );
  if (!searchBar) throw new Error(`No search bar has the placeholder "${placeholder}"`);
  await fireEvent(searchBar, 'changeText', { nativeEvent: { text } });
}
