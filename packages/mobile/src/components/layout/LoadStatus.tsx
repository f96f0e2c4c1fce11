import CircleAlert from "lucide-react-native/icons/circle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Spinner } from "@/components/ui/Spinner";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/i18n/localeContext";
import { agePhrase } from "@/i18n/timePhrases";
import { useNow } from "@/lib/useNow";
import { useIsOffline } from "@/queries/answerCache";
import type { LoadState } from "@/queries/loadState";

export function LoadFailure({ onRetry }: { onRetry: () => void }) {
  const { t } = useLocale();
  return (
    <Notice tone="error" glyph={CircleAlert} title={t("common.loadFailed")}>
      <Button tone="plain" label={t("common.retry")} onPress={onRetry} />
    </Notice>
  );
}

function SavedAge({ savedAtMs }: { savedAtMs: number }) {
  const { t } = useLocale();
  return (
    <Text variant="caption" color="secondaryText" centered>
      {t("common.savedAge", { age: agePhrase(t, useNow() - savedAtMs) })}
    </Text>
  );
}

/** Says that an answer is loading, failed, or is a saved one and how old. Nothing when all is well. */
export function LoadStatus({ state: { savedAtMs, failed, reload } }: { state: LoadState }) {
  const { t } = useLocale();
  const isOffline = useIsOffline();
  const age = savedAtMs === undefined ? null : <SavedAge savedAtMs={savedAtMs} />;
  if (isOffline) return age ?? <Notice glyph={WifiOff} title={t("common.notSaved")} />;
  if (!failed) return age ? null : <Spinner />;
  return (
    <>
      <LoadFailure onRetry={reload} />
      {age}
    </>
  );
}
