import { onlineManager, QueryClient } from "@tanstack/react-query";
import { afterEach, expect, test } from "vitest";

import { answerNow } from "./answerNow";

const question = { queryKey: ["stop"], queryFn: () => Promise.reject(new Error("Refused")) };

function clientHolding(saved) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  client.setQueryData(question.queryKey, saved);
  return client;
}

afterEach(() => onlineManager.setOnline(true));

test("offline with nothing saved, a search fails at once", async () => {
  onlineManager.setOnline(false);
  await expect(answerNow(clientHolding(undefined), question)).rejects.toThrow("No connection");
});

test.each([true, false])(
  "a saved answer stands in for one that cannot be had (online: %s)",
  async (isOnline) => {
    onlineManager.setOnline(isOnline);
    await expect(answerNow(clientHolding("Herzl"), question)).resolves.toBe("Herzl");
  },
);

test("an old 'no such stop' does not hide a failure", async () => {
  await expect(answerNow(clientHolding(null), question)).rejects.toThrow("Refused");
});
