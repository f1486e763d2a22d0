import { readFileSync, statSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { type Document, type ErrorCode, isMap, isNode, isScalar, isSeq } from 'yaml';
import { LineCounter, parseDocument, visit } from 'yaml';
import type { z } from 'zod';
import { configSchema, type GatewayConfig } from './config-schema.js';
import { type ConfigIssue, findInconsistencies } from './consistency-rules.js';
import { formatPath } from './points.js';

const MAX_FILE_BYTES = 256 * 1024;
const MAX_SYNTAX_ERROR_COUNT = 3;
/** Shorter than a secret, so that a secret typed in the position of a key is never printed. */
const MAX_PRINTED_KEY_LENGTH = 24;

// The parser's own messages can quote the source, which holds the secret.
const SYNTAX_MESSAGES: Partial<Record<ErrorCode, string>> = {
  TAB_AS_INDENT: 'Indent with spaces, not tabs',
  DUPLICATE_KEY: 'This key appears twice',
  MULTIPLE_DOCS: 'Expected one document; remove the "---" line',
  BLOCK_AS_IMPLICIT_KEY: 'Check the indentation of the next line, and quote a text that has ": "',
};
const DEFAULT_SYNTAX_MESSAGE =
  'Invalid YAML. Check the indentation (spaces, not tabs), brackets and quotes, and that each key ends in ": " (ASCII colon, space)';
const TYPE_NAMES: Record<string, string> = { array: 'a list', string: 'a single value' };

/** Throws an error with one `FILE:LINE: key: cause` line per problem. It never quotes a value. */
export function loadConfig(filePath: string): GatewayConfig {
  const lineCounter = new LineCounter();
  // Text copied from a web page or a PDF has no-break spaces, which YAML does not treat as spaces.
  const text = readText(filePath).replaceAll('\u00A0', ' ').replace(/\r\n?/g, '\n');
  const document = parseDocument(text, {
    schema: 'failsafe',
    merge: true,
    logLevel: 'error',
    lineCounter,
  });
  const formatLine = (offset: number, message: string) =>
    `${filePath}:${lineCounter.linePos(offset).line}: ${message}`;

  if (document.errors.length > 0) {
    const lines = document.errors.map(({ pos, code }) =>
      formatLine(pos[0], SYNTAX_MESSAGES[code] ?? DEFAULT_SYNTAX_MESSAGE),
    );
    throw new Error([...new Set(lines)].slice(0, MAX_SYNTAX_ERROR_COUNT).join('\n'));
  }

  visit(document, {
    Alias(_, alias) {
      if (alias.resolve(document)) return;
      throw new Error(formatLine(alias.range?.[0] ?? 0, 'Quote a value that starts with "*"'));
    },
  });

  const { data, error } = configSchema.safeParse(document.toJS() ?? {}, { error: describeIssue });
  const issues = data ? findInconsistencies(data) : error.issues.flatMap(splitIssue);
  if (!data || issues.length > 0) {
    const lines = issues.map(({ path, message }) =>
      formatLine(findOffset(document, path), `${formatPath(path.map(redactKey))}: ${message}`),
    );
    throw new Error(lines.join('\n'));
  }
  return { ...data, dataDirectory: resolve(dirname(filePath), data.dataDirectory) };
}

function readText(filePath: string): string {
  if (statSync(filePath).size > MAX_FILE_BYTES) {
    throw new Error(`${filePath}: The file exceeds ${MAX_FILE_BYTES} bytes`);
  }
  const bytes = readFileSync(filePath);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error(`${filePath}: The file is not UTF-8. Save it with the encoding UTF-8.`);
  }
}

function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === undefined) return 'This key is required';
  if (issue.code === 'invalid_value') return `Expected one of: ${issue.values.join(', ')}`;
  if (issue.code === 'invalid_key') return issue.issues[0]?.message;
  if (issue.code !== 'invalid_type') return undefined;
  return `Expected ${TYPE_NAMES[issue.expected] ?? 'keys with values, each as "key: value"'}`;
}

function splitIssue(issue: z.core.$ZodIssue): ConfigIssue[] {
  if (issue.code !== 'unrecognized_keys') return [issue];
  return issue.keys.map(key => ({
    path: [...issue.path, key],
    // Between braces, "scale: 0,1" parses as "scale: 0" and a key "1".
    message: /^\d+$/.test(key) ? 'Unknown key. Write numbers without a comma' : 'Unknown key',
  }));
}

function redactKey(key: PropertyKey): PropertyKey {
  return String(key).length > MAX_PRINTED_KEY_LENGTH ? '…' : key;
}

/** Returns the source offset of the deepest part of `path` that is written in the file. */
function findOffset(document: Document, path: PropertyKey[]): number {
  let node: unknown = document.contents;
  let offset = 0;
  for (const key of path) {
    const pair = isMap(node)
      ? node.items.find(item => isScalar(item.key) && item.key.value === key)
      : undefined;
    node = isSeq(node) ? node.items[Number(key)] : pair?.value;
    const marker = pair?.key ?? node;
    if (!isNode(marker)) break;
    offset = marker.range?.[0] ?? offset;
  }
  return offset;
}
