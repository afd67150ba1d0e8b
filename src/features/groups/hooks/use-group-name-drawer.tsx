import { useRef } from "react";
import type { Group } from "core/database/schema";
import { GroupNameForm } from "features/groups/components/GroupNameForm";
import { useShowDrawer } from "shared/components/drawer/use-drawer";

/**
 * Returns the function that renames `group`, or creates a group without it, and
 * resolves to the saved group's id. A dismissed drawer reopens with its text.
 */
export function useGroupNameDrawer(group?: Group) {
  const showDrawer = useShowDrawer();
  const unsavedName = useRef("");

  return async function showGroupNameDrawer() {
    const initialName = unsavedName.current || (group?.name ?? "");
    const groupId = await showDrawer<string>((close) => (
      <GroupNameForm
        groupId={group?.id}
        initialName={initialName}
        onChangeName={(name) => (unsavedName.current = name)}
        onSaved={close}
      />
    ));
    if (groupId) unsavedName.current = "";
    return groupId;
  };
}
