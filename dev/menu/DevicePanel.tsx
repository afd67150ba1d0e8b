import { useFakeState } from "../components/use-fake-state";
import { DATABASE_FAULTS } from "../session/database-faults";
import type { Session } from "../session/session";
import { Choice, Toggle } from "./controls";

export function DevicePanel({ session }: { session: Session }) {
  const { billing, clock, connectivity, database, sms } = session.device;
  const { isOnline } = useFakeState(connectivity);
  const { fault } = useFakeState(database);
  const clockState = useFakeState(clock);
  const smsState = useFakeState(sms);

  function setOnline(value: boolean) {
    billing.setState({ isReachable: value });
    connectivity.setOnline(value);
  }

  return (
    <>
      <Toggle label="Online" value={isOnline} onChange={setOnline} />
      <Toggle
        label="Can send texts"
        value={smsState.isAvailable}
        onChange={(isAvailable) => sms.setState({ isAvailable })}
      />
      <Toggle
        label="Composer fails to open"
        value={smsState.isOpenFailing}
        onChange={(isOpenFailing) => sms.setState({ isOpenFailing })}
      />
      <Choice
        label="Action in the composer"
        values={["manual", "send", "cancel", "fail"]}
        value={smsState.action}
        onChange={(action) => sms.setState({ action })}
      />
      <Choice
        label="Database fault (the last two apply after a restart)"
        values={DATABASE_FAULTS}
        value={fault}
        onChange={(value) => database.setState({ fault: value })}
      />
      <Toggle
        label="History fails to render"
        value={clockState.isFailing}
        onChange={(isFailing) => clock.setState({ isFailing })}
      />
    </>
  );
}
