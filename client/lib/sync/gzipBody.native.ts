/**
 * React Native compresses a text body itself when it sees the header. Given
 * bytes, Android removes the header and iOS compresses them a second time.
 */
export const gzipBody = async (text: string) => text;
