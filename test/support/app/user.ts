// What a user does. Each action resolves once the app has finished reacting.
import {
  act,
  fireEvent,
  screen,
  userEvent
} from "@testing-library/react-native";
import { DeviceEventEmitter, StyleSheet } from "react-native";
import type { ReactTestInstance } from "react-test-renderer";

/** React commits only when `act` ends, so time advances in several steps. */
const STEP_MS = 100;
/** Covers one drawer closing and the next opening, but no auto-advance. */
export const SETTLE_DURATION_MS = 600;

export type Name = string | RegExp;

export async function waitForDuration(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(STEP_MS));
  }
}

/** Runs `trigger`, then the timers, promises and renders that follow it. */
export async function runAndSettle(trigger: () => unknown) {
  await act(async () => void trigger());
  await waitForDuration(SETTLE_DURATION_MS);
}

export function getButton(name: Name) {
  return screen.getByRole("button", { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole("button", { name });
}

export function getCheckbox(name: Name) {
  return screen.getByRole("checkbox", { name });
}

export function getHeading(name: Name) {
  return screen.getByRole("heading", { name });
}

export function getRadio(name: Name) {
  return screen.getByRole("radio", { name });
}

export function getText(text: Name) {
  return screen.getByText(text);
}

export function queryText(text: Name) {
  return screen.queryByText(text);
}

export function getField(label: Name) {
  return screen.getByLabelText(label);
}

/** The labels that match `label`, from the top of the screen. */
export function getButtonLabels(label: RegExp): string[] {
  return sortByOffset(screen.queryAllByRole("button", { name: label })).map(
    ({ props }) => props.accessibilityLabel
  );
}

/** The texts that match `text`, from the top of the screen. */
export function getTexts(text: RegExp): string[] {
  return sortByOffset(screen.queryAllByText(text)).map(
    ({ props }) => props.children
  );
}

/** A list recycles its cells, so their order in the tree is arbitrary. */
function sortByOffset(elements: ReactTestInstance[]) {
  return elements.sort((first, second) => getOffset(first) - getOffset(second));
}

function getOffset(element: ReactTestInstance | null): number {
  if (!element) return 0;
  const { top } = StyleSheet.flatten(element.props.style) ?? {};
  return typeof top === "number" ? top : getOffset(element.parent);
}

export async function press(element: ReactTestInstance) {
  await userEvent.press(element);
  await waitForDuration(SETTLE_DURATION_MS);
}

/** Presses the buttons one after another. */
export async function pressButton(...names: Name[]) {
  for (const name of names) await press(getButton(name));
}

export function pressCheckbox(name: Name) {
  return press(getCheckbox(name));
}

export function pressRadio(name: Name) {
  return press(getRadio(name));
}

export function pressTab(name: Name) {
  return press(screen.getByRole("tab", { name }));
}

/** Both presses arrive before the next render can disable the button. */
export function doublePressButton(name: Name) {
  const button = getButton(name);
  return runAndSettle(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Replaces the text of the field labelled `label`. */
export async function enterText(label: Name, text: string) {
  await userEvent.paste(getField(label), text);
  await waitForDuration(STEP_MS);
}

/** Jest runs no gesture recognizer, so this starts at the swipe's release. */
export function swipeRow(name: Name) {
  const row = getButton(name);
  return runAndSettle(() => fireEvent(row, "swipeableWillOpen"));
}

/** Chooses `label` in a screen reader's list of the row's actions. */
export function runAccessibilityAction(rowName: Name, label: string) {
  const row = getButton(rowName);
  const actions: { name: string; label: string }[] =
    row.props.accessibilityActions;
  const action = actions.find((candidate) => candidate.label === label);
  if (!action) throw new Error(`"${rowName}" has no action "${label}"`);
  return runAndSettle(() =>
    fireEvent(row, "accessibilityAction", {
      nativeEvent: { actionName: action.name }
    })
  );
}

export function pressHardwareBack() {
  return runAndSettle(() => DeviceEventEmitter.emit("hardwareBackPress"));
}

/** Scrolls the list that holds `element` to `offset`. */
export function scrollList(element: ReactTestInstance, offset: number) {
  const size = { width: 390, height: 844 };
  return runAndSettle(() =>
    fireEvent.scroll(element, {
      nativeEvent: {
        contentOffset: { x: 0, y: offset },
        contentSize: { ...size, height: offset + size.height },
        layoutMeasurement: size
      }
    })
  );
}

/** Uses a screen reader's escape gesture. */
export function dismissDrawer() {
  const drawer = screen.UNSAFE_getByProps({ role: "dialog" });
  return runAndSettle(() => fireEvent(drawer, "accessibilityEscape"));
}
