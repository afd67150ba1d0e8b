import { useTranslation } from "core/i18n/use-translation";
import type { Action, BannerProps } from "shared/components/Banner";
import {
  extendContactsAccess,
  refreshContacts,
  requestContactsAccess
} from "store/contacts/thunks";
import { useAction } from "./use-action";
import { useServices } from "./use-services";
import { useAppDispatch, useAppSelector } from "./use-store";

/** The banner for a problem with the contacts, or undefined if there is none. */
export function useContactsNotice(): BannerProps | undefined {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const access = useAppSelector((state) => state.contacts.access);
  const status = useAppSelector((state) => state.contacts.status);
  const hasSyncFailed = useAppSelector((state) => state.groups.hasSyncFailed);
  const allowAction = useAllowContactsAction();
  const [shareMore] = useAction(
    () => dispatch(extendContactsAccess()),
    "errors.open"
  );

  if (status === "failed" || hasSyncFailed) {
    return {
      tone: "error",
      icon: "alert",
      message: t(
        status === "failed" ? "contacts.readFailed" : "contacts.syncFailed"
      ),
      action: {
        label: t("common.retry"),
        onPress: () => dispatch(refreshContacts())
      }
    };
  }
  if (access === "limited") {
    return {
      tone: "accent",
      icon: "info",
      message: t("contacts.limited"),
      action: { label: t("contacts.shareMore"), onPress: shareMore }
    };
  }
  if (access === "granted") return undefined;
  return {
    tone: "warning",
    icon: "lock",
    message: t("contacts.denied"),
    action: allowAction
  };
}

/** Opens the system settings, or the prompt if the system can still show it. */
export function useAllowContactsAction(): Action {
  const { t } = useTranslation();
  const { host } = useServices();
  const dispatch = useAppDispatch();
  const canPrompt = useAppSelector(
    (state) => state.contacts.access === "undetermined"
  );
  const [onPress] = useAction(
    () => (canPrompt ? dispatch(requestContactsAccess()) : host.openSettings()),
    "errors.open"
  );
  return {
    label: t(canPrompt ? "onboarding.continue" : "contacts.openSettings"),
    onPress
  };
}
