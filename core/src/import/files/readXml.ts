// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- saxen has no types
/// <reference path="./saxen.d.ts" />
import { Parser } from 'saxen';

const SLICE = 64 * 1024;
/** The parser scans an unfinished element again with each slice. */
const MOST_SLICES_IN_AN_ELEMENT = 32;

export interface XmlElement {
  /** Without any namespace prefix. */
  name: string;
  attributes: Record<string, string | undefined>;
  text: string;
  parent?: XmlElement;
}

/** Visits each element as it closes, and awaits `onRead` after each slice. */
export async function readXml(
  xml: string,
  visit: (element: XmlElement) => void,
  onRead: (characters: number) => Promise<void> | void,
) {
  let open: XmlElement = { name: '', attributes: {}, text: '' };
  let idleSlices = 0;
  const parser = new Parser()
    .on('openTag', (tag, attributesOf, decode) => {
      const attributes = attributesOf();
      for (const key in attributes) attributes[key] = decode(attributes[key]!);
      const name = tag.slice(tag.indexOf(':') + 1);
      open = { name, attributes, text: '', parent: open };
    })
    .on('text', (text, decode) => (open.text += decode(text)))
    .on('cdata', (text) => (open.text += text))
    .on('closeTag', () => {
      visit(open);
      open = open.parent!;
      idleSlices = 0;
    });
  for (let at = 0; at < xml.length; at += SLICE) {
    if (idleSlices++ > MOST_SLICES_IN_AN_ELEMENT) throw new Error('No end');
    parser.write(xml.slice(at, at + SLICE));
    await onRead(Math.min(SLICE, xml.length - at));
  }
  parser.end();
}
