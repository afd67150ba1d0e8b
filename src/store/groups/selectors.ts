import { createSelector } from "@reduxjs/toolkit";
import type { GroupMember } from "core/database/schema";
import { createSearchIndex } from "shared/utils/search";
import { selectDirectory, selectRegion } from "store/contacts/selectors";
import type { RootState } from "store/root-reducer";
import { selectLanguage } from "store/settings/selectors";
import { isGroupNew } from "./rules";

const NO_MEMBERS: GroupMember[] = [];

export function selectGroup(state: RootState, groupId: string | null) {
  return groupId === null ? undefined : state.groups.groupsById[groupId];
}

export function selectAreMembersLoaded(state: RootState) {
  return state.groups.membersByGroupId !== null;
}

export function selectMembers(state: RootState, groupId: string) {
  return state.groups.membersByGroupId?.[groupId] ?? NO_MEMBERS;
}

/** In the device's order. Members that it does not list come last. */
export const selectSortedMembers = createSelector(
  [selectMembers, selectDirectory],
  (members, directory) =>
    members
      .map((member) => ({
        member,
        index: directory.getContactIndex(member.contactId)
      }))
      .sort((first, second) => first.index - second.index)
      .map(({ member }) => member)
);

/** New groups first, newest at the top, then the rest by name. */
export const selectGroups = createSelector(
  [
    (state: RootState) => state.groups.groupsById,
    (state: RootState) => state.app.activatedAt,
    selectLanguage
  ],
  (groupsById, now, language) => {
    const collator = new Intl.Collator(language, { numeric: true });
    const groups = Object.values(groupsById);
    const newGroups = groups
      .filter((group) => isGroupNew(group, now))
      .sort((first, second) => second.createdAt - first.createdAt);
    const otherGroups = groups
      .filter((group) => !isGroupNew(group, now))
      .sort((first, second) => collator.compare(first.name, second.name));
    return [...newGroups, ...otherGroups];
  }
);

const selectGroupSearchIndex = createSelector([selectGroups], (groups) =>
  createSearchIndex(groups, { getText: (group) => group.name })
);

const selectMemberSearchIndex = createSelector(
  [(state: RootState) => state.groups.membersByGroupId, selectRegion],
  (membersByGroupId, region) =>
    createSearchIndex(Object.values(membersByGroupId ?? {}).flat(), {
      getText: (member) => member.displayName,
      getPhoneNumbers: (member) => [member.phoneNumber],
      region
    })
);

/** The groups that match `query`, each with its first matching member. */
export const selectGroupMatches = createSelector(
  [
    selectGroups,
    selectGroupSearchIndex,
    (state: RootState, query: string) =>
      query.trim() ? selectMemberSearchIndex(state) : null,
    (_state: RootState, query: string) => query
  ],
  (groups, groupIndex, memberIndex, query) => {
    const groupsMatchedByName = new Set(groupIndex.search(query));
    const memberNames = new Map<string, string>();
    for (const member of memberIndex?.search(query) ?? []) {
      if (!memberNames.has(member.groupId)) {
        memberNames.set(member.groupId, member.displayName);
      }
    }
    return groups.flatMap((group) => {
      if (groupsMatchedByName.has(group)) return { group, memberName: "" };
      const memberName = memberNames.get(group.id);
      return memberName === undefined ? [] : { group, memberName };
    });
  }
);
