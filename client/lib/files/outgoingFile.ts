export interface OutgoingFile {
  /** With its extension. It may hold a keeper's text, such as a tank's name. */
  name: string;
  mimeType: string;
  /** Text is written as UTF-8. */
  content: string | Uint8Array;
}

/**
 * A name that can't leave its folder and that every file system accepts. On
 * Android it must also pass `java.net.URI`, which refuses square brackets.
 */
export const safeFileName = (name: string) =>
  name.replace(/[\u0000-\u001f/\\:*?"<>|#%[\]^]+/g, '-').replace(/^[.\s]+/, '');
