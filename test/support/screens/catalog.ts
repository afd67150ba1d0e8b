import { COMPOSE_SCREENS } from "./catalog/compose";
import { CONTACT_SCREENS } from "./catalog/contacts";
import { GROUP_SCREENS } from "./catalog/groups";
import { SEND_SCREENS } from "./catalog/sends";
import { SETTINGS_SCREENS } from "./catalog/settings";
import { TEMPLATE_SCREENS } from "./catalog/templates";
import { UPGRADE_SCREENS } from "./catalog/upgrade";
import type { Screen } from "./screen";

/** Every screen and state of the app. */
export const SCREENS: Screen[] = [
  ...GROUP_SCREENS,
  ...CONTACT_SCREENS,
  ...COMPOSE_SCREENS,
  ...SEND_SCREENS,
  ...TEMPLATE_SCREENS,
  ...UPGRADE_SCREENS,
  ...SETTINGS_SCREENS
];

export function getScreen(name: string): Screen {
  const screen = SCREENS.find((candidate) => candidate.name === name);
  if (!screen) throw new Error(`No screen has name "${name}"`);
  return screen;
}
