import { z } from 'zod';

import { FormatError, truncateQuotedValue } from './formatError';

const headerSchema = z.object({ format: z.string(), version: z.unknown().optional() });

/** The two keys with which every Warpline JSON file identifies itself. */
export interface FileHeader {
  readonly format: string;
  readonly version: number;
}

export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new FormatError({ type: 'invalidEncoding' });
  }
}

function parseJson(text: string): unknown {
  const trimmedText = text.trim();
  if (trimmedText === '') throw new FormatError({ type: 'empty' });
  try {
    return JSON.parse(trimmedText);
  } catch {
    throw new FormatError({ type: trimmedText.includes('{') ? 'invalidJson' : 'unknownFileType' });
  }
}

/** Throws a `FormatError` unless `text` is JSON that has `expectedHeader` and matches `schema`. */
export function parseVersionedJson<Contents>(
  text: string,
  expectedHeader: FileHeader,
  schema: z.ZodType<Contents>,
): Contents {
  const json = parseJson(text);

  const header = headerSchema.safeParse(json).data;
  if (!header) throw new FormatError({ type: 'unknownFileType' });
  if (header.format !== expectedHeader.format) {
    throw new FormatError({ type: 'wrongFormat', formatName: truncateQuotedValue(header.format) });
  }
  if (typeof header.version === 'number' && header.version > expectedHeader.version) {
    throw new FormatError({ type: 'newerVersion', version: header.version });
  }
  if (header.version !== expectedHeader.version) {
    throw new FormatError({ type: 'invalidField', fieldPath: 'version' });
  }

  const result = schema.safeParse(json);
  if (!result.success) {
    throw new FormatError({ type: 'invalidField', fieldPath: result.error.issues[0].path.join('.') });
  }
  return result.data;
}
