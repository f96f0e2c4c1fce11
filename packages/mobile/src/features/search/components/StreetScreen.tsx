import { useQuery } from "@tanstack/react-query";
import { Redirect, useLocalSearchParams } from "expo-router";
import { View } from "react-native";

import { LoadStatus } from "@/components/layout/LoadStatus";
import { Screen } from "@/components/layout/Screen";
import { loadStateOf } from "@/queries/loadState";
import { useAsk } from "@/queries/questions";
import { scrollContent } from "@/theme/tokens";

import { AddressStops } from "./AddressStops";
import { NothingFound } from "./NothingFound";

function Address({ street, city }: { street: string; city: string }) {
  const place = useQuery(useAsk()("geocode", street, city));
  return (
    <Screen isPushed title={street} caption={city}>
      {place.data ? (
        <AddressStops address={place.data} />
      ) : (
        <View style={scrollContent}>
          {place.data === null ? (
            <NothingFound search={{ mode: "street", query: { street, city } }} />
          ) : (
            <LoadStatus state={loadStateOf(place)} />
          )}
        </View>
      )}
    </Screen>
  );
}

export function StreetScreen() {
  const { street, city } = useLocalSearchParams<{ street?: string; city?: string }>();
  return street && city ? <Address street={street} city={city} /> : <Redirect href="/search" />;
}
