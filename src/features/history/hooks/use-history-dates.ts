import { DateTime } from "luxon";
import { useMemo, useState } from "react";
import { useTranslation } from "core/i18n/use-translation";
import { useServices } from "hooks/use-services";
import { useAppSelector } from "hooks/use-store";

const DAY_FORMAT = { month: "long", day: "numeric" } as const;

export function useHistoryDates() {
  const { t, formatLocale } = useTranslation();
  const { locale } = useServices();
  const [openedAt] = useState(Date.now);
  const activatedAt = useAppSelector((state) => state.app.activatedAt);

  return useMemo(() => {
    const toDateTime = (time: number) =>
      DateTime.fromMillis(time, { locale: formatLocale });
    const uses24HourClock = locale.uses24HourClock();
    const clockFormat = uses24HourClock ? "h23" : "h12";
    const hourCycle = uses24HourClock === null ? undefined : clockFormat;

    // A return to the foreground can be on a later day than the page opened.
    const today = toDateTime(Math.max(openedAt, activatedAt));
    const relativeDayNames = new Map([
      [today.toISODate(), t("history.today")],
      [today.minus({ days: 1 }).toISODate(), t("history.yesterday")]
    ]);

    function formatDay(time: number) {
      const date = toDateTime(time);
      const format = date.year === today.year ? DAY_FORMAT : DateTime.DATE_FULL;
      return (
        relativeDayNames.get(date.toISODate()) ?? date.toLocaleString(format)
      );
    }

    function formatTime(time: number) {
      return toDateTime(time).toLocaleString({
        ...DateTime.TIME_SIMPLE,
        hourCycle
      });
    }

    return { formatDay, formatTime };
  }, [activatedAt, formatLocale, locale, openedAt, t]);
}
