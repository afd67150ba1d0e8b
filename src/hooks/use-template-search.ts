import { useEffect, useMemo, useState } from "react";
import { selectTemplateSearchIndex } from "store/templates/selectors";
import { loadTemplates } from "store/templates/thunks";
import { useAppDispatch, useAppSelector } from "./use-store";

/** Loads the templates and filters them by `query`. */
export function useTemplateSearch() {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.templates.status);
  const searchIndex = useAppSelector(selectTemplateSearchIndex);
  const [query, setQuery] = useState("");
  const templates = useMemo(
    () => searchIndex.search(query),
    [searchIndex, query]
  );

  useEffect(() => {
    void dispatch(loadTemplates());
  }, [dispatch]);

  return {
    status,
    query,
    setQuery,
    templates,
    hasTemplates: searchIndex.search("").length > 0,
    reload: () => dispatch(loadTemplates())
  };
}
