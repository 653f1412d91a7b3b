import { act, fireEvent, isHiddenFromAccessibility, screen, waitFor } from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits until the control is visible and enabled, then presses it. */
export async function pressControl(role: 'button' | 'tab' | 'switch' | 'radio' | 'checkbox', name: Name) {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export async function pressButtons(...names: Name[]) {
  for (const name of names) {
    await pressButton(name);
  }
}

export function selectTab(name: Name) {
  return pressControl('tab', name);
}

export async function enterText(label: Name, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(name: Name, value: boolean) {
  await fireEvent(await screen.findByLabelText(name), 'valueChange', value);
}

export function findHeading(name: Name) {
  return screen.findByRole('heading', { name });
}

export function waitForRemoval(text: Name) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Pulls to refresh on the visible screen. */
export async function pullToRefresh() {
  const scrollViews = screen.container.queryAll(
    (node) => Boolean(node.props.refreshControl) && !isHiddenFromAccessibility(node),
  );
  await act(() => scrollViews.at(-1)!.props.refreshControl.props.onRefresh());
}
