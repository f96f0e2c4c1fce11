/** The feed cannot be used. The message names the cause, for the operator to read. */
export class FeedError extends Error {
  override name = "FeedError";
}
