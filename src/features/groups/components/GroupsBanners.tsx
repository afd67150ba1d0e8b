import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import type { SendRecord } from "core/database/schema";
import { useTranslation } from "core/i18n/use-translation";
import type { StackNavigation } from "core/routes";
import { PAGE_GUTTER, spacing } from "core/theme/metrics";
import { useAction } from "hooks/use-action";
import { useContactsNotice } from "hooks/use-contacts-notice";
import { useGroupImport } from "hooks/use-group-import";
import { useAppDispatch, useAppSelector } from "hooks/use-store";
import { Banner } from "shared/components/Banner";
import { usePrompts } from "shared/components/drawer/use-prompts";
import { importNoticeDismissed } from "store/groups/slice";
import { FREE_GROUP_LIMIT } from "store/premium/limits";
import { selectIsPremium } from "store/premium/selectors";
import { upgradeRequested } from "store/premium/slice";
import { selectLatestUnfinishedRecord } from "store/sends/selectors";
import { skipPendingBatches } from "store/sends/thunks";

export function GroupsBanners() {
  const contactsNotice = useContactsNotice();
  const unfinishedRecord = useAppSelector(selectLatestUnfinishedRecord);
  const skippedCount = useAppSelector(
    (state) => state.groups.skippedGroupCount
  );
  return (
    <>
      {contactsNotice && <Banner {...contactsNotice} style={styles.banner} />}
      {unfinishedRecord && <UnfinishedSendBanner record={unfinishedRecord} />}
      {skippedCount > 0 && <SkippedGroupsBanner count={skippedCount} />}
    </>
  );
}

function UnfinishedSendBanner({ record }: { record: SendRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const dispatch = useAppDispatch();
  const { showMenu } = usePrompts();
  const [skipRest] = useAction(() => dispatch(skipPendingBatches(record.id)));
  const resume = () =>
    navigation.navigate("SendProgress", { sendId: record.id });

  async function showOptions() {
    const choose = await showMenu({
      title: record.groupName,
      options: [
        { value: resume, icon: "send", label: t("progress.resume") },
        { value: skipRest, icon: "close", label: t("progress.skipRest") }
      ]
    });
    void choose?.();
  }

  return (
    <Banner
      tone="accent"
      icon="pause"
      message={t("groups.unfinishedSend", { name: record.groupName })}
      action={{ label: t("progress.resume"), onPress: resume }}
      onDismiss={showOptions}
      style={styles.banner}
    />
  );
}

function SkippedGroupsBanner({ count }: { count: number }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPremium = useAppSelector(selectIsPremium);
  const [importGroups] = useGroupImport();
  const upgrade = () => dispatch(upgradeRequested("groups"));
  return (
    <Banner
      tone="accent"
      icon="info"
      message={t("import.skipped", { count, max: FREE_GROUP_LIMIT })}
      action={
        isPremium
          ? { label: t("import.action"), onPress: importGroups }
          : { label: t("common.upgrade"), onPress: upgrade }
      }
      onDismiss={() => dispatch(importNoticeDismissed())}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: PAGE_GUTTER,
    marginTop: spacing.xs,
    marginBottom: spacing.md
  }
});
