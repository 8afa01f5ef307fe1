/** The body for a request that says `Content-Encoding: gzip`. */
export const gzipBody = (text: string): Promise<ArrayBuffer | string> =>
  new Response(
    new Blob([text]).stream().pipeThrough(new CompressionStream('gzip')),
  ).arrayBuffer();
