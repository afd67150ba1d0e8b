import { resolveLanguage } from "core/i18n/languages";
import type { RootState } from "store/root-reducer";

export function selectLanguage(state: RootState) {
  return state.settings.locale ?? resolveLanguage(state.app.languageTags);
}
