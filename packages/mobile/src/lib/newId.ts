import { getRandomBytes } from "expo-crypto";
import { v4 } from "uuid";

// Not randomUUID, which a browser withholds from a plain http address.
export function newId(): string {
  return v4({ random: getRandomBytes(16) });
}
