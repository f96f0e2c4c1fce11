export function watchConnection(onChange: (isConnected: boolean) => void): () => void {
  const listening = new AbortController();
  const report = () => onChange(navigator.onLine);
  window.addEventListener("online", report, listening);
  window.addEventListener("offline", report, listening);
  report();
  return () => listening.abort();
}
