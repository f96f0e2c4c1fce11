import AsyncStorage from "@react-native-async-storage/async-storage";
import * as v from "valibot";
import { create } from "zustand";

const FORMAT_VERSION = 1;

const envelopeSchema = v.object({ version: v.literal(FORMAT_VERSION), data: v.unknown() });

/** What could be read of a stored value, and whether that was all of it. */
export type Reading<Value> = { value: Value; isWhole: boolean };

type Change<Value> = (value: Value) => Value;

type DeviceState<Value> = { value: Value; saveFailed: boolean };

/** Reads a list entry by entry, so that a damaged one costs only itself. */
export function readList<Entry>(schema: v.GenericSchema<unknown, Entry>, data: unknown): Reading<Entry[]> {
  if (!Array.isArray(data)) return { value: [], isWhole: false };
  const value = data.flatMap((entry) => {
    const result = v.safeParse(schema, entry);
    return result.success ? [result.output] : [];
  });
  return { value, isWhole: value.length === data.length };
}

/** A value kept under one storage key. Nothing is written there until what it held has been read or set aside. */
export function createDeviceStore<Value>(
  key: string,
  initial: Value,
  read: (data: unknown) => Reading<Value>,
) {
  const useStore = create<DeviceState<Value>>(() => ({ value: initial, saveFailed: false }));
  let earlyChanges: Change<Value>[] | null = [];
  let unreadable: string | null = null;
  let queue = Promise.resolve();

  async function readStored(): Promise<void> {
    if (!earlyChanges) return;
    const text = await AsyncStorage.getItem(key);
    const envelope = v.safeParse(v.pipe(v.string(), v.parseJson(), envelopeSchema), text);
    const stored = envelope.success ? read(envelope.output.data) : { value: initial, isWhole: text === null };
    unreadable = stored.isWhole ? null : text;
    const value = earlyChanges.reduce((current, change) => change(current), stored.value);
    earlyChanges = null;
    useStore.setState({ value });
  }

  async function write(): Promise<void> {
    await readStored();
    if (unreadable !== null) await AsyncStorage.setItem(`${key}.unreadable.${Date.now()}`, unreadable);
    unreadable = null;
    await AsyncStorage.setItem(
      key,
      JSON.stringify({ version: FORMAT_VERSION, data: useStore.getState().value }),
    );
  }

  function load(): Promise<void> {
    earlyChanges ??= [];
    // After a failed read the app runs on the initial value, and each save tries the read again first.
    queue = queue.then(readStored).catch(() => {});
    return queue;
  }

  function save(): Promise<void> {
    queue = queue.then(write).then(
      () => useStore.setState({ saveFailed: false }),
      () => useStore.setState({ saveFailed: true }),
    );
    return queue;
  }

  function update(change: Change<Value>): void {
    earlyChanges?.push(change);
    useStore.setState(({ value }) => ({ value: change(value) }));
    void save();
  }

  return { useStore, load, save, update };
}
