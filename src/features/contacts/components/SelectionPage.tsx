import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { SelectionDraft } from "features/contacts/hooks/use-selection-draft";
import { Page } from "shared/components/layout/Page";
import { StackHeader } from "shared/components/layout/StackHeader";
import { ContactSelector } from "./ContactSelector";
import { SelectionFooter } from "./SelectionFooter";

interface SelectionPageProps {
  title: string;
  draft: SelectionDraft;
  isSaving: boolean;
  progress: number;
  onDone(): unknown;
  /** Renders a row above the address book. */
  renderAction?(query: string): ReactNode;
}

/** The page on which the numbers of a group or of one send are ticked. */
export function SelectionPage({
  title,
  draft,
  renderAction,
  ...footerProps
}: SelectionPageProps) {
  const [query, setQuery] = useState("");
  return (
    <Page
      header={<StackHeader title={title} leading="close" />}
      footer={
        <SelectionFooter
          {...footerProps}
          contactCount={draft.contactCount}
          numberCount={draft.numberCount}
        />
      }
    >
      <View style={[styles.content, footerProps.isSaving && styles.locked]}>
        {renderAction?.(query)}
        <ContactSelector
          selection={draft.selection}
          onChange={draft.updateSelection}
          query={query}
          onChangeQuery={setQuery}
        />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  locked: { pointerEvents: "none" }
});
