import { QueryClientProvider } from "@tanstack/react-query";
import { SplashScreen } from "expo-router";
import { useEffect, useState } from "react";

import { createAnswerCache } from "@/queries/answerCache";
import { keepAnswersSaved, restoreAnswers } from "@/queries/savedAnswers";
import { loadDeviceData } from "@/store/deviceData";
import { ColorProvider } from "@/theme/colorContext";

import { AppStack } from "./AppStack";

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until what the device has saved is in, so that the first frame is in the right language. */
export function AppRoot() {
  const [client] = useState(createAnswerCache);
  const [isRestored, setRestored] = useState(false);

  useEffect(() => {
    void Promise.all([loadDeviceData(), restoreAnswers(client)]).then(() => {
      setRestored(true);
      SplashScreen.hide();
    });
    return keepAnswersSaved(client);
  }, [client]);

  return (
    <QueryClientProvider client={client}>
      <ColorProvider>{isRestored && <AppStack />}</ColorProvider>
    </QueryClientProvider>
  );
}
