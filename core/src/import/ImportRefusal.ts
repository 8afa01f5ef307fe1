/** A file that can't be imported. The message is for the keeper. */
export class ImportRefusal extends Error {
  override name = 'ImportRefusal';
}
