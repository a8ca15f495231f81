/** What a user does. Controls are found by role and name, as a screen reader finds them. */
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

type Name = string | RegExp;

const PRESSABLE = /^(button|radio|checkbox)$/;

export async function eventually<Result>(check: () => Result | Promise<Result>): Promise<Result> {
  return await waitFor(async () => check(), { interval: 20 });
}

export async function tap(name: Name): Promise<void> {
  fireEvent.press(await eventually(() => screen.getByRole(PRESSABLE, { name, disabled: false })));
}

export async function longPress(name: Name): Promise<void> {
  fireEvent(await eventually(() => screen.getByRole('button', { name })), 'longPress');
}

export async function openTab(name: string): Promise<void> {
  fireEvent.press(await eventually(() => screen.getByRole('tab', { name })));
}

export async function typeInto(label: Name, text: string): Promise<void> {
  fireEvent.changeText(await eventually(() => screen.getByLabelText(label)), text);
}

/** The testing library does not know Android's switch, which has props of its own. */
export function switchState(name: Name): { isOn: boolean; isEnabled: boolean } {
  const { on, value, enabled, disabled } = screen.getByLabelText(name).props;
  return { isOn: Boolean(on ?? value), isEnabled: Boolean(enabled ?? !disabled) };
}

export async function setSwitch(name: Name, isOn: boolean): Promise<void> {
  await eventually(() => expect(switchState(name)).toEqual({ isOn: !isOn, isEnabled: true }));
  fireEvent(screen.getByLabelText(name), 'valueChange', isOn);
}

export async function chooseSegment(value: string): Promise<void> {
  if (Platform.OS === 'android') return tap(value);

  // On iOS the segments are drawn by the system, out of a test's sight.
  const control = await eventually(() =>
    screen.root.find(
      (node) =>
        String(node.type) === 'RNCSegmentedControl' &&
        (node.props.values as string[]).includes(value),
    ),
  );
  fireEvent(control, 'change', { nativeEvent: { value } });
}

/** The first thing on screen with this text, once there is one. */
export function shown(text: Name): Promise<ReactTestInstance | undefined> {
  return eventually(() => screen.getAllByText(text)[0]);
}

/** Waits until nothing on screen has this text. Make sure first that something did. */
export function gone(text: Name): Promise<void> {
  return eventually(() => {
    if (screen.queryAllByText(text).length > 0) throw new Error(`Still on screen: ${String(text)}`);
  });
}
