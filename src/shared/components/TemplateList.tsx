import type { ReactElement } from "react";
import type { Template } from "core/database/schema";
import { useTranslation } from "core/i18n/use-translation";
import { EmptyState, LoadErrorState, NoMatchState } from "./EmptyState";
import { List } from "./List";
import { SearchField } from "./SearchField";
import { SkeletonList } from "./SkeletonList";

interface TemplateListProps {
  status: "loading" | "loaded" | "failed";
  hasTemplates: boolean;
  /** The templates that match `query`. */
  templates: readonly Template[];
  query: string;
  setQuery(query: string): void;
  reload(): unknown;
  onCreate(): unknown;
  renderRow(template: Template): ReactElement;
}

/** The searchable list, in all its states, of the tab and of the picker. */
export function TemplateList(props: TemplateListProps) {
  const { t } = useTranslation();
  const { status, templates, query } = props;
  if (status === "loading") return <SkeletonList />;
  if (status === "failed") return <LoadErrorState onRetry={props.reload} />;
  if (!props.hasTemplates) {
    return (
      <EmptyState
        image="template"
        title={t("templates.emptyTitle")}
        description={t("templates.emptyDescription")}
        action={{
          label: t("templates.create"),
          icon: "plus",
          onPress: props.onCreate
        }}
      />
    );
  }
  return (
    <>
      <SearchField
        placeholder={t("templates.search")}
        value={query}
        onChange={props.setQuery}
      />
      {templates.length === 0 ? (
        <NoMatchState query={query} />
      ) : (
        <List
          data={templates}
          scrollResetKey={query}
          keyExtractor={(template) => template.id}
          renderItem={({ item }) => props.renderRow(item)}
        />
      )}
    </>
  );
}
