import { DevButton } from "../components/DevButton";
import { useFakeState } from "../components/use-fake-state";
import type { Session } from "../session/session";
import { Choice, Field, Toggle } from "./controls";

const PRICES = ["$4.99", "5,49 €", "￥700", "Rp 79.000,00"];

export function StorePanel({ session }: { session: Session }) {
  const { billing } = session.device;
  const state = useFakeState(billing);

  return (
    <>
      <Toggle
        label="Store is reachable"
        value={state.isReachable}
        onChange={(isReachable) => billing.setState({ isReachable })}
      />
      <Toggle
        label="Requests wait"
        value={state.isPaused}
        onChange={(isPaused) => billing.setState({ isPaused })}
      />
      <Toggle
        label="Price request fails"
        value={state.isPriceFailing}
        onChange={(isPriceFailing) => billing.setState({ isPriceFailing })}
      />
      <Choice
        label="Price"
        values={PRICES}
        value={state.price}
        onChange={(price) => billing.setState({ price })}
      />
      <Choice
        label="Outcome of Buy"
        values={["success", "cancel", "failure", "pending"]}
        value={state.purchaseOutcome}
        onChange={(purchaseOutcome) => billing.setState({ purchaseOutcome })}
      />
      <Choice
        label="The account's purchase (the app is not notified)"
        values={["none", "pending", "restorable", "owned"]}
        value={state.ownership}
        onChange={(ownership) => billing.setState({ ownership })}
      />
      <Field label="Store events">
        <DevButton
          label="Complete pending purchase"
          disabled={state.ownership !== "pending"}
          onPress={billing.completePendingPurchase}
        />
        <DevButton
          label="Refund"
          disabled={state.ownership !== "owned"}
          onPress={billing.refundPurchase}
        />
      </Field>
    </>
  );
}
