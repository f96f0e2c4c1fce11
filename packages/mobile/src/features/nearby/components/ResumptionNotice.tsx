import Moon from "lucide-react-native/icons/moon";

import { Notice } from "@/components/ui/Notice";
import { useLocale } from "@/i18n/localeContext";
import { departurePhrase } from "@/i18n/timePhrases";

export function ResumptionNotice({ at, nowMs }: { at: string; nowMs: number }) {
  const { t } = useLocale();
  return (
    <Notice
      glyph={Moon}
      title={t("nearby.serviceResumes", { when: departurePhrase(t, at, nowMs) })}
      detail={t("nearby.nothingRuns")}
    />
  );
}
