import { useFakeState } from "../components/use-fake-state";
import type { Session } from "../session/session";
import { AddressBookEditor } from "./AddressBookEditor";
import { Choice, Toggle } from "./controls";

const ANDROID_ACCESS_VALUES = ["undetermined", "granted", "denied"] as const;
const IOS_ACCESS_VALUES = [...ANDROID_ACCESS_VALUES, "limited"] as const;

export function ContactsPanel({ session }: { session: Session }) {
  const { contacts } = session.device;
  const state = useFakeState(contacts);
  const isIos = session.options.platform === "ios";

  return (
    <>
      <Choice
        label="Contacts permission"
        values={isIos ? IOS_ACCESS_VALUES : ANDROID_ACCESS_VALUES}
        value={state.access}
        onChange={(access) => contacts.setState({ access })}
      />
      {isIos && (
        <Choice
          label="Sort order in the system settings"
          values={["firstName", "lastName"]}
          value={state.systemSortOrder}
          onChange={(systemSortOrder) => contacts.setState({ systemSortOrder })}
        />
      )}
      <Toggle
        label="Reads fail"
        value={state.isReadFailing}
        onChange={(isReadFailing) => contacts.setState({ isReadFailing })}
      />
      <Toggle
        label="Reads wait"
        value={state.isReadPaused}
        onChange={(isReadPaused) => contacts.setState({ isReadPaused })}
      />
      <AddressBookEditor device={session.device} />
    </>
  );
}
