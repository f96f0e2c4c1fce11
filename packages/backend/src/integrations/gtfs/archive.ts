import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { basename, posix } from "node:path";
import { pipeline, type Readable } from "node:stream";
import { crc32, createInflateRaw } from "node:zlib";

import { type Entry, openPromise, type ZipFile } from "yauzl";

import { FeedError } from "./FeedError.ts";
import { FEED_LIMITS } from "./limits.ts";

export type Member = {
  /** Lower case, without its folder. */
  name: string;
  /** Unpacked, in bytes. */
  size: number;
  chunks(): AsyncGenerator<Buffer>;
};

const STORED = 0;
const DEFLATED = 8;

// Large chunks, read ahead, keep the thread pool inflating while this thread parses.
const READ_BYTES = 1 << 20;
const INFLATE_OPTIONS = { chunkSize: 1 << 20, readableHighWaterMark: 1 << 23 };

const megabytes = (bytes: number) => `${Math.round(bytes / 1e6).toLocaleString("en")} MB`;
const reasonOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

/** The tables in a zip, by name, in whatever folder they are. */
export async function listMembers(path: string): Promise<Map<string, Member>> {
  const file = await stat(path).catch((error: unknown) => {
    throw new FeedError(`Cannot read the feed: ${reasonOf(error)}`);
  });
  if (!file.isFile()) throw new FeedError(`${basename(path)} is not a file. A feed is one zip file.`);
  if (file.size > FEED_LIMITS.zipBytes) {
    throw new FeedError(
      `${basename(path)} is ${megabytes(file.size)}; the limit is ${megabytes(FEED_LIMITS.zipBytes)}.`,
    );
  }

  let zip: ZipFile | undefined;
  try {
    zip = await openPromise(path, { autoClose: false });
    return await readDirectory(path, zip);
  } catch (error) {
    if (error instanceof FeedError) throw error;
    throw new FeedError(`${basename(path)} is not a zip file, or is cut short (${reasonOf(error)})`);
  } finally {
    zip?.close();
  }
}

async function readDirectory(path: string, zip: ZipFile): Promise<Map<string, Member>> {
  if (zip.entryCount > FEED_LIMITS.members) {
    throw new FeedError(`The zip has ${zip.entryCount} members; the limit is ${FEED_LIMITS.members}.`);
  }
  const members = new Map<string, Member>();
  for await (const entry of zip.eachEntry()) {
    const name = posix.basename(entry.fileName).toLowerCase();
    if (!name.endsWith(".txt") || name.startsWith(".")) continue;
    if (members.has(name)) throw new FeedError(`The zip holds ${name} twice. Give it one feed.`);
    if (entry.uncompressedSize > FEED_LIMITS.memberBytes) {
      throw new FeedError(
        `${name} unpacks to ${megabytes(entry.uncompressedSize)}; the limit is ${megabytes(FEED_LIMITS.memberBytes)}.`,
      );
    }
    if (entry.isEncrypted() || ![STORED, DEFLATED].includes(entry.compressionMethod)) {
      throw new FeedError(`${name} is encrypted, or packed by a method other than deflate.`);
    }
    const { fileDataStart } = await zip.readLocalFileHeaderPromise(entry, { minimal: true });
    members.set(name, {
      name,
      size: entry.uncompressedSize,
      chunks: () => unpack(path, name, entry, fileDataStart),
    });
  }
  return members;
}

/** yauzl's own stream inflates 16 KB at a time, and checks no checksum. */
async function* unpack(path: string, name: string, entry: Entry, start: number): AsyncGenerator<Buffer> {
  if (entry.compressedSize === 0) return;
  const packed = createReadStream(path, {
    start,
    end: start + entry.compressedSize - 1,
    highWaterMark: READ_BYTES,
  });
  // A failure on either side destroys the inflater, and so reaches the loop below.
  const unpacked: Readable =
    entry.compressionMethod === STORED
      ? packed
      : pipeline(packed, createInflateRaw(INFLATE_OPTIONS), () => {});

  let size = 0;
  let checksum = 0;
  try {
    for await (const chunk of unpacked as AsyncIterable<Buffer>) {
      size += chunk.length;
      if (size > entry.uncompressedSize) throw new Error("it is larger than the zip says");
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
    if (checksum !== entry.crc32) throw new Error("its checksum is wrong");
  } catch (error) {
    throw new FeedError(`${name} is damaged: ${reasonOf(error)}.`);
  }
}
