import type { Template } from "core/database/schema";
import {
  deleteTemplateRow,
  readTemplates,
  writeTemplate
} from "core/database/template-repository";
import { PremiumRequiredError } from "store/premium/limits";
import { selectLimits } from "store/premium/selectors";
import type { RootState } from "store/root-reducer";
import type { AppThunk } from "store/types";
import { templateSchema } from "./rules";
import type { TemplateValues } from "./rules";
import { selectTemplate } from "./selectors";
import {
  templateDeleted,
  templateSaved,
  templatesLoaded,
  templatesLoadFailed
} from "./slice";

/** Loads once. Never rejects: a failure sets `status`. */
export function loadTemplates(): AppThunk {
  return async (dispatch, getState, { database }) => {
    if (getState().templates.status === "loaded") return;
    try {
      dispatch(templatesLoaded(await database.read(readTemplates)));
    } catch {
      dispatch(templatesLoadFailed());
    }
  };
}

/** Creates a template if `templateId` is null. */
export function saveTemplate(
  templateId: string | null,
  values: TemplateValues
): AppThunk<Promise<Template>> {
  return async (dispatch, getState, { createId }) => {
    const now = Date.now();
    const template = {
      ...templateSchema.parse(values),
      id: templateId ?? createId(),
      createdAt: selectTemplate(getState(), templateId)?.createdAt ?? now,
      updatedAt: now
    };
    await dispatch(commitTemplate(template));
    return template;
  };
}

/** Stores `template` as it is, which also undoes `deleteTemplate`. */
export function commitTemplate(template: Template): AppThunk {
  return async (dispatch, getState, { database }) => {
    assertHasTemplates(getState());
    await database.write((queries) => writeTemplate(queries, template));
    dispatch(templateSaved(template));
  };
}

export function deleteTemplate(templateId: string): AppThunk {
  return async (dispatch, getState, { database }) => {
    assertHasTemplates(getState());
    await database.write((queries) => deleteTemplateRow(queries, templateId));
    dispatch(templateDeleted(templateId));
  };
}

function assertHasTemplates(state: RootState) {
  if (!selectLimits(state).hasTemplates) {
    throw new PremiumRequiredError("templates");
  }
}
