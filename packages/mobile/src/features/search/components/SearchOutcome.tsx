import WifiOff from "lucide-react-native/icons/wifi-off";

import { LoadFailure } from "@/components/layout/LoadStatus";
import { Notice } from "@/components/ui/Notice";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Spinner } from "@/components/ui/Spinner";
import { useLocale } from "@/i18n/localeContext";
import { useIsOffline } from "@/queries/answerCache";

import type { SearchRun } from "../hooks/useSearch";
import { LineResult } from "./LineResult";
import { NothingFound } from "./NothingFound";

export function SearchOutcome({ run: { status, search, finding, start } }: { run: SearchRun }) {
  const { t } = useLocale();
  const isOffline = useIsOffline();
  if (!search) return null;
  if (status === "pending") return <Spinner label={t("search.searching")} />;
  if (status === "error") {
    return isOffline ? (
      <Notice tone="warning" glyph={WifiOff} title={t("search.needsConnection")} />
    ) : (
      <LoadFailure onRetry={() => start(search)} />
    );
  }
  if (!finding) return <NothingFound search={search} />;
  if (!finding.lines) return null;
  return (
    <>
      <SectionHeading title={t("search.matchingLines")} />
      {finding.lines.map((line) => (
        <LineResult key={line.id} line={line} />
      ))}
    </>
  );
}
