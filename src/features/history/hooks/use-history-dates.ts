import { DateTime } from "luxon";
import { useMemo } from "react";
import { useTranslation } from "core/i18n/use-translation";
import { useServices } from "hooks/use-services";

const DAY_FORMAT = { month: "long", day: "numeric" } as const;

export function useHistoryDates() {
  const { t, formatLocale } = useTranslation();
  const { locale } = useServices();

  return useMemo(() => {
    const toDateTime = (time: number) =>
      DateTime.fromMillis(time, { locale: formatLocale });
    const uses24HourClock = locale.uses24HourClock();
    const clockFormat = uses24HourClock ? "h23" : "h12";
    const hourCycle = uses24HourClock === null ? undefined : clockFormat;

    function formatDay(time: number) {
      const date = toDateTime(time);
      const today = DateTime.now();
      if (date.hasSame(today, "day")) return t("history.today");
      if (date.hasSame(today.minus({ days: 1 }), "day"))
        return t("history.yesterday");
      return date.toLocaleString(
        date.hasSame(today, "year") ? DAY_FORMAT : DateTime.DATE_FULL
      );
    }

    function formatTime(time: number) {
      return toDateTime(time).toLocaleString({
        ...DateTime.TIME_SIMPLE,
        hourCycle
      });
    }

    return { formatDay, formatTime };
  }, [formatLocale, locale, t]);
}
