import { createSelector } from "@reduxjs/toolkit";
import type { Template } from "core/database/schema";
import { createSearchIndex } from "shared/utils/search";
import { selectLimits } from "store/premium/selectors";
import type { RootState } from "store/root-reducer";
import { selectLanguage } from "store/settings/selectors";

const NO_TEMPLATES: Record<string, Template> = {};

/** The free plan keeps stored templates, but cannot read them. */
function selectTemplatesById(state: RootState) {
  return selectLimits(state).hasTemplates
    ? state.templates.templatesById
    : NO_TEMPLATES;
}

export function selectTemplate(state: RootState, templateId: string | null) {
  return templateId === null
    ? undefined
    : selectTemplatesById(state)[templateId];
}

export const selectTemplates = createSelector(
  [selectTemplatesById, selectLanguage],
  (templatesById, language) => {
    const collator = new Intl.Collator(language, { numeric: true });
    return Object.values(templatesById).sort((first, second) =>
      collator.compare(first.title, second.title)
    );
  }
);

export const selectTemplateSearchIndex = createSelector(
  [selectTemplates],
  (templates) =>
    createSearchIndex(templates, {
      getText: ({ title, body }) => `${title} ${body}`
    })
);
