import { useEffect, useState } from "react";
import { useServices } from "hooks/use-services";

type PriceState =
  | { status: "loading" }
  | { status: "failed" }
  | { status: "loaded"; price: string };

export function usePrice() {
  const { billing } = useServices();
  const [state, setState] = useState<PriceState>({ status: "loading" });

  useEffect(() => {
    if (state.status !== "loading") return;
    billing.getPrice().then(
      (price) => setState({ status: "loaded", price }),
      () => setState({ status: "failed" })
    );
  }, [billing, state.status]);

  return { ...state, reload: () => setState({ status: "loading" }) };
}
