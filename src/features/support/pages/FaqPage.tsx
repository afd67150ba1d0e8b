import { Fragment, useMemo, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useTranslation } from "core/i18n/use-translation";
import type { PageProps } from "core/routes";
import { spacing } from "core/theme/metrics";
import { FaqRow } from "features/support/components/FaqRow";
import { FAQ_SECTIONS } from "features/support/utils/faq-sections";
import { Button } from "shared/components/Button";
import { NoMatchState } from "shared/components/EmptyState";
import { SearchField } from "shared/components/SearchField";
import { SectionTitle } from "shared/components/SectionTitle";
import { Text } from "shared/components/Text";
import { Page } from "shared/components/layout/Page";
import { StackHeader } from "shared/components/layout/StackHeader";
import { createSearchIndex } from "shared/utils/search";

const ALL_TOPICS = FAQ_SECTIONS.flatMap(({ topics }) => topics);

export function FaqPage({ navigation, route }: PageProps<"Faq">) {
  const linkedTopic = route.params?.topic;
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const searchIndex = useMemo(
    () =>
      createSearchIndex(ALL_TOPICS, {
        getText: (topic) =>
          `${t(`faq.topics.${topic}.question`)}\n${t(`faq.topics.${topic}.answer`)}`
      }),
    [t]
  );
  const matches = searchIndex.search(query);
  const sections = FAQ_SECTIONS.map(({ section, topics }) => ({
    section,
    topics: topics.filter((topic) => matches.includes(topic))
  })).filter(({ topics }) => topics.length > 0);

  function scrollToLinkedTopic(offset: number) {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    scrollRef.current?.scrollTo({ y: offset, animated: false });
  }

  const footer = (
    <>
      <Text size="sm" emphasis="tertiary" isCentered>
        {t("faq.contact")}
      </Text>
      <Button
        variant="outline"
        icon="support"
        label={t("report.title")}
        onPress={() => navigation.navigate("ReportProblem")}
      />
    </>
  );
  return (
    <Page header={<StackHeader title={t("faq.title")} />} footer={footer}>
      <View style={styles.search}>
        <SearchField
          placeholder={t("faq.search")}
          value={query}
          onChange={setQuery}
        />
      </View>
      {sections.length === 0 ? (
        <NoMatchState query={query} />
      ) : (
        <ScrollView
          ref={scrollRef}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        >
          {sections.map(({ section, topics }) => (
            <Fragment key={section}>
              <SectionTitle title={t(`faq.sections.${section}`)} />
              {topics.map((topic) => (
                <FaqRow
                  key={topic}
                  topic={topic}
                  isInitiallyExpanded={topic === (linkedTopic ?? ALL_TOPICS[0])}
                  onLayout={
                    topic === linkedTopic ? scrollToLinkedTopic : undefined
                  }
                />
              ))}
            </Fragment>
          ))}
        </ScrollView>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { marginTop: spacing.md, marginBottom: -spacing.md }
});
