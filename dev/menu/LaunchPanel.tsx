import { LANGUAGES, resolveLanguage } from "core/i18n/languages";
import { DevButton } from "../components/DevButton";
import { PLATFORMS, SCENARIO_NAMES } from "../runtime/launch-options";
import type { Session } from "../session/session";
import { Choice, Field } from "./controls";

export function LaunchPanel({ session }: { session: Session }) {
  const { options, relaunch, reset } = session;

  return (
    <>
      <Choice
        label="Scenario"
        values={SCENARIO_NAMES}
        value={options.scenario}
        onChange={(scenario) => relaunch({ scenario })}
      />
      <Choice
        label="Platform"
        values={PLATFORMS}
        value={options.platform}
        onChange={(platform) => relaunch({ platform })}
      />
      <Choice
        label="Device language"
        values={LANGUAGES}
        value={resolveLanguage([options.locale])}
        onChange={(locale) => relaunch({ locale })}
      />
      <Field label="Restart keeps this scenario's data. Reset erases it.">
        <DevButton label="Restart" onPress={() => relaunch()} />
        <DevButton label="Reset" onPress={reset} />
      </Field>
    </>
  );
}
