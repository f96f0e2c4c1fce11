import {
  type FetchQueryOptions,
  onlineManager,
  type QueryClient,
  type QueryKey,
} from "@tanstack/react-query";

/** The answer, else a saved one, else a rejection. A plain `fetchQuery` would wait for the connection to return. */
export async function answerNow<Answer, Key extends QueryKey>(
  client: QueryClient,
  question: FetchQueryOptions<Answer, Error, Answer, Key>,
): Promise<Answer> {
  try {
    if (!onlineManager.isOnline()) throw new Error("No connection");
    return await client.fetchQuery(question);
  } catch (failure) {
    const saved = client.getQueryData<Answer>(question.queryKey);
    if (saved === undefined || saved === null) throw failure;
    return saved;
  }
}
