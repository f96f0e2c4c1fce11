import { useQueryClient } from "@tanstack/react-query";
import { type ComponentProps, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/i18n/localeContext";
import { forgetSearchAnswers } from "@/queries/answerCache";
import { clearSearchHistory } from "@/store/history";
import { space } from "@/theme/tokens";

/** Asks in a sheet first, since a browser shows no native alert. */
export function ClearHistoryButton(button: Omit<ComponentProps<typeof Button>, "onPress">) {
  const { t } = useLocale();
  const client = useQueryClient();
  const [isAsking, setAsking] = useState(false);
  const close = () => setAsking(false);
  return (
    <>
      <Button {...button} onPress={() => setAsking(true)} />
      {isAsking && (
        <Sheet title={t("search.clearQuestion")} onClose={close}>
          <Text color="secondaryText" style={{ paddingHorizontal: space.xs }}>
            {t("search.clearDetail")}
          </Text>
          <Button
            tone="danger"
            label={t("search.clear")}
            onPress={() => {
              close();
              clearSearchHistory();
              forgetSearchAnswers(client);
            }}
          />
          <Button tone="tinted" label={t("common.cancel")} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
