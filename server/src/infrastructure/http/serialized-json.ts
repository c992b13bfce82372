/** A response body that is already the JSON of a `TValue`, in UTF-8. It is sent as it is. */
export class SerializedJson<TValue> {
  /** Never set; it carries `TValue` for the check against the route's response schema. */
  declare readonly valueType: Readonly<TValue>;
  readonly bytes: Buffer;

  constructor(bytes: Buffer) {
    this.bytes = bytes;
  }
}
