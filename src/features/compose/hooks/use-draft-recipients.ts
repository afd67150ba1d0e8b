import { useCallback, useLayoutEffect, useMemo, useRef } from "react";
import type { Recipient } from "core/database/schema";
import type { PageProps } from "core/routes";
import { useFollowedRecipients } from "hooks/use-followed-recipients";
import { useServices } from "hooks/use-services";
import { useAppSelector } from "hooks/use-store";
import { getSendableRecipients } from "store/contacts/recipients";
import { selectSortedMembers } from "store/groups/selectors";

/**
 * The recipients of the message: the group's members until the user changes
 * them. Changes live in the route, where the picker page also returns them.
 */
export function useDraftRecipients({
  navigation,
  route
}: PageProps<"Compose">) {
  const { host } = useServices();
  const { groupId, recipients: chosenRecipients } = route.params;
  const allRecipients = useFollowedRecipients(
    useAppSelector(
      (state) => chosenRecipients ?? selectSortedMembers(state, groupId ?? "")
    )
  );
  const recipients = useMemo(
    () => getSendableRecipients(allRecipients),
    [allRecipients]
  );
  const unavailableCount = useMemo(
    () => allRecipients.filter((recipient) => recipient.isUnavailable).length,
    [allRecipients]
  );

  // An open drawer keeps the first `removeRecipient`, which must see later lists.
  const latestRecipients = useRef(allRecipients);
  useLayoutEffect(() => {
    latestRecipients.current = allRecipients;
  });

  const removeRecipient = useCallback(
    ({ phoneNumber }: Recipient) => {
      host.playHaptic("removal");
      navigation.setParams({
        recipients: latestRecipients.current.filter(
          (recipient) => recipient.phoneNumber !== phoneNumber
        )
      });
    },
    [host, navigation]
  );

  const openPicker = useCallback(
    () =>
      navigation.navigate("RecipientPicker", {
        groupId,
        recipients: latestRecipients.current
      }),
    [groupId, navigation]
  );

  return { recipients, unavailableCount, removeRecipient, openPicker };
}
