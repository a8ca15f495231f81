/** What a user does. Controls are found by role and name, as a screen reader finds them. */
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

type Name = string | RegExp;

const PRESSABLE = /^(button|radio|checkbox)$/;
const OFTEN = { interval: 20 };

export async function eventually<Result>(check: () => Result | Promise<Result>): Promise<Result> {
  return await waitFor(async () => check(), OFTEN);
}

export async function tap(name: Name): Promise<void> {
  fireEvent.press(await screen.findByRole(PRESSABLE, { name, disabled: false }, OFTEN));
}

export async function longPress(name: Name): Promise<void> {
  fireEvent(await screen.findByRole('button', { name }, OFTEN), 'longPress');
}

/** A tab's name ends in its unread count, if it has one. */
export async function openTab(title: string): Promise<void> {
  const name = new RegExp(`^${title}(,|$)`);
  fireEvent.press(await screen.findByRole(/^(tab|button)$/, { name }, OFTEN));
}

export async function typeInto(label: Name, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label, {}, OFTEN), text);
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
export async function shown(text: Name): Promise<ReactTestInstance | undefined> {
  const [first] = await screen.findAllByText(text, {}, OFTEN);
  return first;
}

/** Waits until nothing on screen has this text. Make sure first that something did. */
export function gone(text: Name): Promise<void> {
  return eventually(() => {
    if (screen.queryAllByText(text).length > 0) throw new Error(`Still on screen: ${String(text)}`);
  });
}
