import { vi } from "vitest";

/** A phone's storage, which outlives each launch of the app and fails on request. */
export function createDevice(stored: Record<string, string> = {}) {
  const disk = new Map(Object.entries(stored));
  const faults = { canRead: true, canWrite: (_key: string) => true };
  const storage = {
    async getItem(key: string) {
      if (!faults.canRead) throw new Error("The database is locked");
      return disk.get(key) ?? null;
    },
    async setItem(key: string, text: string) {
      if (!faults.canWrite(key)) throw new Error("The disk is full");
      disk.set(key, text);
    },
  };

  /** Fresh copies of the stores, with nothing read yet. */
  async function start() {
    vi.resetModules();
    vi.doMock("@react-native-async-storage/async-storage", () => ({ default: storage }));
    vi.doMock("expo-crypto", () => ({
      getRandomBytes: (count: number) => crypto.getRandomValues(new Uint8Array(count)),
    }));
    return {
      ...(await import("../deviceData")),
      ...(await import("../favorites")),
      ...(await import("../history")),
      ...(await import("../settings")),
    };
  }

  async function launch() {
    const app = await start();
    await app.loadDeviceData();
    return app;
  }

  const keptAside = () => [...disk].filter(([key]) => key.includes(".unreadable.")).map(([, text]) => text);

  return { disk, faults, start, launch, keptAside };
}

export function heldBy<Value>(store: { useStore: { getState: () => { value: Value } } }): Value {
  return store.useStore.getState().value;
}

/** The stand-in storage answers in microtasks, so one turn of the event loop ends every queued write. */
export function writesDone(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
