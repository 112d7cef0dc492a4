import { normalizeEncoding } from '@exodus/bytes/encoding.js';
import { Parser } from 'htmlparser2';
import type { Task } from '../../tasks';
import { ImportError } from '../ImportError';
import { decodeText } from '../sourceFile';

const CHUNK_LENGTH = 16 * 1024;
const MAX_DEPTH = 200;
const MAX_DECLARATION_LENGTH = 200;

export interface XmlElement {
  /** In lower case, without a namespace prefix. */
  name: string;
  /** Keyed by lower-case name. */
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  text: string;
}

/** Returns the encoding that an XML declaration at the start of `bytes` names. */
export function readDeclaredEncoding(bytes: Uint8Array): string | null {
  const label = /^\s*<\?xml[^>]*encoding\s*=\s*["']([^"']+)/.exec(
    decodeText(bytes.subarray(0, MAX_DECLARATION_LENGTH)),
  )?.[1];
  // Real UTF-16 is identified by its byte order mark; .NET also puts this label on UTF-8 files.
  return label && !/^utf-?16/i.test(label) ? normalizeEncoding(label) : null;
}

/** Returns the root element. Entities that a DTD defines are not expanded. */
export function* parseXmlTree(text: string): Task<XmlElement> {
  const document: XmlElement = {
    name: '',
    attributes: {},
    children: [],
    text: '',
  };
  const ancestors: XmlElement[] = [];
  let current = document;
  let isAtEnd = false;
  const createError = (name: string): ImportError =>
    new ImportError(
      'invalidXml',
      { name },
      { rowNumber: text.slice(0, parser.endIndex).split(/\r\n?|\n/).length },
    );
  const parser: Parser = new Parser(
    {
      onopentag(name, attributes) {
        const element = {
          name: name.slice(name.indexOf(':') + 1),
          attributes,
          children: [],
          text: '',
        };
        current.children.push(element);
        if (ancestors.push(current) > MAX_DEPTH) {
          throw createError(name);
        }
        current = element;
      },
      ontext(data) {
        if (current.children.length === 0) {
          current.text += data;
        }
      },
      onclosetag(name, isImplied) {
        // The parser also implies an end tag for an element that was left open, as in a truncated file.
        if (
          isImplied &&
          (isAtEnd || text[text.lastIndexOf('<', parser.endIndex) + 1] === '/')
        ) {
          throw createError(name);
        }
        current = ancestors.pop() ?? document;
      },
    },
    { xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true },
  );
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    parser.write(text.slice(offset, offset + CHUNK_LENGTH));
    yield offset / text.length;
  }
  isAtEnd = true;
  parser.end();
  if (document.children.length !== 1) {
    throw new ImportError('damagedFile');
  }
  return document.children[0];
}

export function findChildren(element: XmlElement, name: string): XmlElement[] {
  return element.children.filter(child => child.name === name);
}

/** Returns the outermost descendants of `element` that have `name`. */
export function findDescendants(
  element: XmlElement,
  name: string,
): XmlElement[] {
  return element.children.flatMap(child =>
    child.name === name ? [child] : findDescendants(child, name),
  );
}

export function getChildText(element: XmlElement, name: string): string {
  return element.children.find(child => child.name === name)?.text.trim() ?? '';
}
