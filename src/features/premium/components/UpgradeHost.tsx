import { useEffect } from "react";
import { useAppDispatch, useAppSelector } from "hooks/use-store";
import { useShowDrawer } from "shared/components/drawer/use-drawer";
import { upgradeClosed } from "store/premium/slice";
import { UpgradeDrawer } from "./UpgradeDrawer";

/** Opens the Upgrade drawer over the current page when the store requests it. */
export function UpgradeHost() {
  const dispatch = useAppDispatch();
  const showDrawer = useShowDrawer();
  const reason = useAppSelector((state) => state.premium.upgradeReason);

  useEffect(() => {
    if (!reason) return;
    void showDrawer((close) => (
      <UpgradeDrawer reason={reason} onClose={close} />
    )).then(() => dispatch(upgradeClosed()));
  }, [dispatch, reason, showDrawer]);

  return null;
}
