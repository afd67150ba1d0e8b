import { useTranslation } from "core/i18n/use-translation";
import { useForm } from "hooks/use-form";
import { useAppDispatch, useAppSelector } from "hooks/use-store";
import { Button } from "shared/components/Button";
import { TextField } from "shared/components/TextField";
import { DrawerBody } from "shared/components/drawer/DrawerBody";
import {
  getGroupNameError,
  MAX_GROUP_NAME_LENGTH
} from "store/groups/group-name";
import { selectGroups } from "store/groups/selectors";
import { createGroup, renameGroup } from "store/groups/thunks";

const ERROR_KEYS = {
  empty: "groups.nameEmpty",
  tooLong: "errors.tooLong",
  duplicate: "groups.nameDuplicate"
} as const;

interface GroupNameFormProps {
  /** The group to rename. Without it, the form creates a group. */
  groupId?: string;
  initialName: string;
  onChangeName(name: string): void;
  onSaved(groupId: string): void;
}

export function GroupNameForm({
  groupId,
  initialName,
  onChangeName,
  onSaved
}: GroupNameFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const groups = useAppSelector(selectGroups);

  const form = useForm({
    initialValues: { name: initialName },
    getErrors({ name }) {
      const error = getGroupNameError(name, groups, groupId);
      return {
        name: error && t(ERROR_KEYS[error], { max: MAX_GROUP_NAME_LENGTH })
      };
    },
    async onSubmit({ name }) {
      if (groupId === undefined) {
        onSaved((await dispatch(createGroup(name))).id);
      } else {
        await dispatch(renameGroup(groupId, name));
        onSaved(groupId);
      }
    }
  });
  const nameField = form.getFieldProps("name");

  return (
    <DrawerBody title={t(groupId ? "groups.renameTitle" : "groups.newTitle")}>
      <TextField
        label={t("groups.nameLabel")}
        placeholder={t("groups.namePlaceholder")}
        value={nameField.value}
        error={nameField.error}
        maxCharacterCount={MAX_GROUP_NAME_LENGTH}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={(name) => {
          onChangeName(name);
          nameField.onChangeText(name);
        }}
        onSubmitEditing={() => form.submit()}
      />
      <Button
        label={t(groupId ? "common.save" : "groups.createAction")}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </DrawerBody>
  );
}
