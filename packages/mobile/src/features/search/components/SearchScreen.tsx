import { type ComponentRef, useRef, useState } from "react";
import { Keyboard, ScrollView } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { Screen } from "@/components/layout/Screen";
import { useLocale } from "@/i18n/localeContext";
import type { Search } from "@/store/history";
import { scrollContent } from "@/theme/tokens";

import { useSearch } from "../hooks/useSearch";
import { type Draft, draftOf, EMPTY_DRAFT } from "../lib/draft";
import { History } from "./History";
import { SearchForm } from "./SearchForm";
import { SearchOutcome } from "./SearchOutcome";

export function SearchScreen() {
  const { t } = useLocale();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const run = useSearch();

  function edit(edited: Draft): void {
    setDraft(edited);
    run.reset();
  }

  function submit(search: Search): void {
    Keyboard.dismiss();
    run.start(search);
  }

  function repeat(search: Search): void {
    setDraft(draftOf(search));
    scroller.current?.scrollTo({ y: 0 });
    submit(search);
  }

  return (
    <Screen title={t("search.tab")}>
      <GestureHandlerRootView>
        <ScrollView
          ref={scroller}
          contentContainerStyle={scrollContent}
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
        >
          <SearchForm draft={draft} onChange={edit} onSearch={submit} />
          <SearchOutcome run={run} />
          <History onRepeat={repeat} />
        </ScrollView>
      </GestureHandlerRootView>
    </Screen>
  );
}
