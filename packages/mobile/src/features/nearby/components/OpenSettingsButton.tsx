import { type ComponentProps, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/i18n/localeContext";
import { locator } from "@/services/location/locator";
import type { LocationAccess } from "@/services/location/types";

type Props = { access: LocationAccess; tone: ComponentProps<typeof Button>["tone"] };

/** Opens the system's settings, or says how to where an app cannot. */
export function OpenSettingsButton({ access, tone }: Props) {
  const { t } = useLocale();
  const [isExplaining, setExplaining] = useState(false);
  return (
    <>
      <Button
        tone={tone}
        label={t("location.openSettings")}
        onPress={() => void locator.openSettings(access).then((opened) => setExplaining(!opened))}
      />
      {isExplaining && (
        <Sheet title={t("location.browserTitle")} onClose={() => setExplaining(false)}>
          <Text>{t("location.browserHelp")}</Text>
        </Sheet>
      )}
    </>
  );
}
